import { createMemoryDatabases } from '@/dev/testing/memory-databases';
import type { Connection, SqlValue } from '@/services/database/connection';

import { installNativeModule } from './install';

/** What expo-sqlite has on disk, by path. */
export const nativeDatabases = createMemoryDatabases();

const openPaths = new Set<string>();

class NativeDatabase {
  connection!: Connection;
  constructor(readonly path: string) {}
  async initAsync() {
    // On Android the second handle works only until the first is garbage collected.
    if (openPaths.has(this.path)) throw new Error(`'${this.path}' is open already`);
    openPaths.add(this.path);
    this.connection = await nativeDatabases.open(this.path);
  }
  execAsync(script: string) {
    return this.connection.execute(script);
  }
  async prepareAsync(statement: NativeStatement, source: string) {
    statement.source = source;
  }
  closeAsync() {
    openPaths.delete(this.path);
    return this.connection.close();
  }
}

class NativeStatement {
  source = '';
  private rows: SqlValue[][] = [];
  async runAsync({ connection }: NativeDatabase, parameters: Record<string, SqlValue>) {
    this.rows = await connection.query(this.source, Object.values(parameters));
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return [];
  }
  async finalizeAsync() {}
}

installNativeModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  async deleteDatabaseAsync(path: string) {
    if (!nativeDatabases.stored.has(path)) throw new Error(`Database '${path}' not found`);
    await nativeDatabases.remove(path);
  },
});

// Outside a release build, expo-sqlite looks for a development server to report to.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
