import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../../server/src/database/database';
import { createDatabaseStartupError, StartupError } from '../../server/src/startupError';

const DEFAULT_DATABASE_URL = 'postgres://hoofway:hoofway@127.0.0.1:5432/hoofway_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}.`);
  }
  return databaseUrl;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `statements` on a connection of its own, and returns the rows of a single statement. */
export async function queryDatabase(databaseUrl: string, statements: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(statements, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  try {
    const query = 'select 1 from pg_database where datname = $1';
    if ((await queryDatabase(maintenanceUrl, query, [name])).length > 0) return;
    await queryDatabase(maintenanceUrl, `create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    throw createDatabaseStartupError(databaseUrl, error);
  }
}

/** An empty database with a random name, on the PostgreSQL server of the dev database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hoofway_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME);
      // Without FORCE, which a role that is no superuser cannot apply to an autovacuum worker.
      await queryDatabase(maintenanceUrl, `drop database ${name}`);
    },
  };
}
