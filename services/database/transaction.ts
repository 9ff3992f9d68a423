import type { Connection } from './connection';

export async function inTransaction<T>(
  connection: Connection,
  work: () => PromiseLike<T>,
): Promise<T> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const outcome = await work();
    await connection.execute('COMMIT');
    return outcome;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and refuses to do so again.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
