import { SECOND_MS } from '@hoofway/core';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './schema';

export type Database = Kysely<Tables>;

/** Also bounds the wait for a free connection of the pool. */
export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

/** Opens a connection pool. `poolConfig` overrides the timeouts, which suit short queries. */
export function openDatabase(databaseUrl: string, poolConfig: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'hoofway',
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: 10 * SECOND_MS,
    // pg keeps a connection whose query timed out, so this bounds the recovery from a failover.
    maxLifetimeSeconds: 60,
    // Releases the row locks of a host that vanished without closing its connections.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
    ...poolConfig,
  });
  // A lost connection also rejects its next query, which is where it is handled. Without these
  // listeners the `error` event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** SQLSTATE classes: connection, transaction rollback, resources, operator intervention. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;
const NETWORK_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

export function isDatabaseUnavailableError(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(code);
  return NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
