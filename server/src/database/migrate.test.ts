import { readdir, readFile } from 'node:fs/promises';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, queryDatabase } from '../../../dev/server/database';
import { MIGRATION_DIRECTORY } from '../paths';
import { createContact, createPoints } from '../testing/testRide';
import { setUpTestServer } from '../testing/testServer';
import { migrateDatabase } from './migrate';

it('applies each migration once when several processes start together', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database.url)));

  const appliedMigrations = await queryDatabase(database.url, 'select name from kysely_migration');
  expect(appliedMigrations).toHaveLength((await readdir(MIGRATION_DIRECTORY)).length);
});

// The dump holds a ride whose alarm was queued during an SMTP outage, a deleted ride and an
// unsubscribed address. It is never edited: later migrations must carry it forward.
describe('a dump made by version 0.1.0', () => {
  const deviceId = 'device-of-the-dump-0001';
  const token = 'ride-in-alarm-000000001';

  let database;
  afterAll(() => database.drop());
  const server = setUpTestServer(async () => {
    database = await createTemporaryDatabase();
    const dump = await readFile(new URL('./testing/dump-0.1.0.sql', import.meta.url), 'utf8');
    await queryDatabase(database.url, dump);
    return { databaseUrl: database.url };
  });

  it('has its queued alarm delivered', async () => {
    expect(await server.readMessages('maria@example.org')).toMatchObject([
      { messageType: 'alarm', text: expect.stringContaining('48.61234, 8.85678') },
    ]);
  });

  it('shows its ride to a watcher', async () => {
    const live = await server.createRide({ token }).getLive();
    expect(live).toMatchObject({ riderName: 'Anna', state: 'alarm', lat: 48.61234 });
  });

  it('lets the phone continue its track', async () => {
    const ride = server.createRide({ token, deviceId });
    await ride.postBatch({ points: createPoints(3, 1), lastSyncedIndex: 2 });
    expect((await ride.get('track')).body.points).toEqual(createPoints(0, 4));
  });

  it('keeps its tombstone', async () => {
    const ride = server.createRide({ token: 'deleted-ride-0000000001', deviceId });
    expect((await ride.put()).status).toBe(410);
  });

  it('keeps its unsubscription', async () => {
    const ride = server.createRide({ contacts: [createContact({ email: 'tom@example.org' })] });
    expect((await ride.put()).body.unsubscribedContactIds).toHaveLength(1);
  });
});
