import Sqlite from 'better-sqlite3';

import type { Connection, DatabaseHost, SqlValue } from '@/services/database/connection';

export interface MemoryDatabases extends DatabaseHost {
  /** Every database, by name. They outlive their connections, as files would. */
  stored: Map<string, Sqlite.Database>;
}

export function connectTo(database: Sqlite.Database): Connection {
  // As on a device: an unfinished transaction is lost, and foreign keys start off.
  if (database.inTransaction) database.exec('ROLLBACK');
  database.pragma('foreign_keys = OFF');
  let isOpen = true;

  function opened() {
    if (!isOpen) throw new Error('The connection is closed');
    return database;
  }

  return {
    execute: async (script) => void opened().exec(script),
    async query(source, parameters) {
      const statement = opened().prepare<SqlValue[], SqlValue[]>(source);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    close: async () => void (isOpen = false),
  };
}

export function createMemoryDatabases(): MemoryDatabases {
  const stored = new Map<string, Sqlite.Database>();
  const inUse = new Set<string>();
  return {
    stored,
    async open(name) {
      const database = stored.get(name) ?? new Sqlite(':memory:');
      stored.set(name, database);
      inUse.add(name);
      const connection = connectTo(database);
      return { ...connection, close: () => connection.close().finally(() => inUse.delete(name)) };
    },
    async remove(name) {
      if (inUse.has(name)) throw new Error('An open database cannot be deleted');
      stored.get(name)?.close();
      stored.delete(name);
    },
    uri: async (name) => `memory://databases/${name}`,
  };
}
