import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { REPORT_TRIGGERS } from '@/services/report/count-triggers';

import type { Connection } from './connection';
import { migrate } from './migrate';
import { inTransaction } from './transaction';

export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;
export type Work<T> = (db: Db) => PromiseLike<T>;

/** One connection behind one queue. Work that waits for other work on it waits for ever. */
export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** One transaction: all of it is stored, or none. */
  write<T>(work: Work<T>): Promise<T>;
  close(): Promise<void>;
}

/**
 * Ours is the only connection, so it keeps its lock and its page cache between statements.
 * A rollback journal leaves all data in the one file, which is what system backups copy.
 */
const TUNING = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
`;

export async function prepareDatabase(connection: Connection): Promise<Database> {
  try {
    await connection.execute(TUNING);
    await migrate(connection);
    await connection.execute(REPORT_TRIGGERS);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const queue = new Mutex();
  const db = drizzle(
    async (statement, parameters, method) => {
      const rows = await connection.query(statement, parameters);
      // For `get`, drizzle takes the row itself, and undefined for none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // This driver reads the casing only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    read: (work) => queue.runExclusive(async () => work(db)),
    write: (work) => queue.runExclusive(() => inTransaction(connection, () => work(db))),
    close: () => queue.runExclusive(() => connection.close()),
  };
}
