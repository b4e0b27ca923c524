import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { MIGRATION_DIRECTORY } from '../paths';
import { createDatabaseStartupError } from '../startupError';
import { openDatabase } from './database';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. An advisory lock serialises concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, { max: 1, query_timeout: undefined });
  const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw createDatabaseStartupError(databaseUrl, error);
}
