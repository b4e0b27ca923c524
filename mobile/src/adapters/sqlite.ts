import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteAdapter } from '../types/adapters';

export const sqliteAdapter: SqliteAdapter = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      execute: (sql) => database.execAsync(sql),
      async run(sql, parameters) {
        await database.runAsync(sql, parameters);
      },
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
    };
  },
};
