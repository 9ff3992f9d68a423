import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseHost, SqlValue } from './connection';

/** expo-sqlite deletes only the file that it is given. The main file goes last. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

function ignoreNotFound(error: unknown) {
  if (!/not found/i.test(String(error))) throw error;
}

export const deviceDatabases: DatabaseHost = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      execute: (script) => database.execAsync(script),
      async query(source, parameters) {
        const statement = await database.prepareAsync(source);
        try {
          const cursor =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await cursor.getAllAsync();
        } finally {
          // This fails only after the statement has, and would hide the reason, such as a full disk.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
      close: () => database.closeAsync(),
    };
  },
  async remove(name) {
    for (const suffix of FILE_SUFFIXES) {
      await deleteDatabaseAsync(name + suffix).catch(ignoreNotFound);
    }
  },
  uri: async (name) => encodeURI(`file://${defaultDatabaseDirectory}/${name}`),
};
