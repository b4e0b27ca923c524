import type { StorageStatus } from '../../store/deviceSlice';
import type { SqlDatabase, SqliteAdapter } from '../../types/adapters';
import { migrateDatabase } from './migrations';

export const DATABASE_NAME = 'hoofway.db';

export interface Database extends SqlDatabase {
  /** Opens the database if necessary and reports the resulting status. Never rejects. */
  checkStatus(): Promise<void>;
}

/** Opens and migrates on first use, again after a failure, and reports every failure. */
export function createDatabase(
  sqlite: SqliteAdapter,
  reportStatus: (status: StorageStatus) => void,
): Database {
  let connection: Promise<SqlDatabase> | null = null;

  async function openDatabase(): Promise<SqlDatabase> {
    const database = await sqlite.openDatabase(DATABASE_NAME);
    await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await migrateDatabase(database);
    return database;
  }

  async function getConnection(): Promise<SqlDatabase> {
    try {
      return await (connection ??= openDatabase());
    } catch (error) {
      connection = null;
      reportStatus('readFailed');
      throw error;
    }
  }

  async function runWrite(write: (database: SqlDatabase) => Promise<void>): Promise<void> {
    const database = await getConnection();
    try {
      await write(database);
      reportStatus('ok');
    } catch (error) {
      reportStatus('writeFailed');
      throw error;
    }
  }

  return {
    execute: (sql) => runWrite((database) => database.execute(sql)),
    run: (sql, parameters) => runWrite((database) => database.run(sql, parameters)),
    async query(sql, parameters) {
      const database = await getConnection();
      try {
        return await database.query(sql, parameters);
      } catch (error) {
        reportStatus('readFailed');
        throw error;
      }
    },
    async checkStatus() {
      await getConnection().then(
        () => reportStatus('ok'),
        () => undefined,
      );
    },
  };
}
