import type { SqlDatabase } from '../../types/adapters';

/** Element `i` migrates `user_version` `i` to `i + 1`. Append only: installed apps ran the rest. */
const MIGRATIONS = [
  `CREATE TABLE tracks (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     ride_id TEXT NOT NULL UNIQUE
   );
   CREATE TABLE track_points (
     track_id INTEGER NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
     point_index INTEGER NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     time_ms INTEGER NOT NULL,
     acc REAL NOT NULL,
     PRIMARY KEY (track_id, point_index)
   ) WITHOUT ROWID;
   CREATE TABLE saved_routes (
     id TEXT PRIMARY KEY,
     outline_json TEXT NOT NULL,
     route_json TEXT NOT NULL
   );
   CREATE TABLE ride_routes (
     id TEXT PRIMARY KEY,
     route_json TEXT NOT NULL
   );`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: storedVersion }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version is ${storedVersion}; expected at most ${MIGRATIONS.length}.`);
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    try {
      await database.execute(
        `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
      );
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as it may on a full disk.
      await database.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
