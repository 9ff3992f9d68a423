import { AppError } from '@/lib/errors/app-error';

import type { Connection } from './connection';
import generated from './migrations/migrations';
import { inTransaction } from './transaction';

/** The generated scripts, oldest first. A database's `user_version` counts those it has had. */
export const MIGRATIONS: readonly string[] = Object.values(generated.migrations);

async function applyMigration(connection: Connection, script: string, version: number) {
  // A table is rebuilt by dropping it, which would cascade to its children. The pragma does
  // nothing inside a transaction, so the one in the generated script is not enough.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await inTransaction(connection, async () => {
    await connection.execute(script);
    const orphans = await connection.query('PRAGMA foreign_key_check', []);
    if (orphans.length > 0) throw new Error(`Migration ${version} would orphan rows`);
    await connection.execute(`PRAGMA user_version = ${version}`);
  });
}

/** Brings the database up to date, and leaves foreign keys on. */
export async function migrate(connection: Connection, scripts = MIGRATIONS): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const applied = Number(row?.[0]);
  if (applied > scripts.length) throw new AppError('common.errors.newerNotebook');

  for (const [index, script] of scripts.entries()) {
    if (index >= applied) await applyMigration(connection, script, index + 1);
  }
  await connection.execute('PRAGMA foreign_keys = ON');
}
