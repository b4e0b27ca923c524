import type { Database, SqlJsStatic } from 'sql.js';
// The asm.js build needs no WebAssembly, which `node --jitless` lacks. Later releases deprecate it.
import initSqlJs from 'sql.js/dist/sql-asm-memory-growth.js';
import type { SqlValue } from '../../mobile/src/types/adapters';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Opens an in-memory database, empty or from the bytes of a database file. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<Database> {
  sqlJs ??= initSqlJs();
  return new (await sqlJs).Database(bytes);
}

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
