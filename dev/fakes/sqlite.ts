import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlValue } from '../../mobile/src/types/adapters';

export type LoadSqlJs = () => Promise<SqlJsStatic>;

export function queryRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
export function isInTransaction(database: Database): boolean {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

/** `export` reopens the connection, which resets the `foreign_keys` pragma. */
export function exportDatabase(database: Database): Uint8Array {
  const [pragma] = queryRows<{ foreign_keys: number }>(database, 'PRAGMA foreign_keys', []);
  const bytes = database.export();
  database.exec(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
  return bytes;
}
