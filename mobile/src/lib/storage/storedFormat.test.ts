import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@hoofway/core';
import { createFakeClock } from '../../../../dev/fakes/clock';
import { DEFAULT_START_TIME_MS } from '../../../../dev/fakes/createFakeDevice';
import { selectContacts } from '../../store/contactsSlice';
import { selectStorageStatus } from '../../store/deviceSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { selectProfile, selectStable } from '../../store/profileSlice';
import { selectActiveRideId, selectAlarmStatus } from '../../store/rideSelectors';
import { selectRouteSummaries } from '../../store/routesSlice';
import { selectSettings } from '../../store/settingsSlice';
import { launchPhone, STABLE, TOM, type TestPhone } from '../runtime/testing/testPhone';
import { createCornerRoute } from '../runtime/testing/testRoutes';
import { DATABASE_NAME } from './database';

function readStoredData(directoryName: string) {
  const directory = path.join(__dirname, 'testing', directoryName);
  return {
    ...JSON.parse(readFileSync(path.join(directory, 'entries.json'), 'utf8')),
    sqlite: { [DATABASE_NAME]: new Uint8Array(readFileSync(path.join(directory, DATABASE_NAME))) },
  };
}

describe.each(['version1'])('a phone store of %s', (directoryName) => {
  let phone: TestPhone;
  beforeEach(async () => {
    const clock = createFakeClock(DEFAULT_START_TIME_MS + MINUTE_MS);
    phone = await launchPhone({ clock, seed: 2, storedData: readStoredData(directoryName) });
    await clock.advance(0);
  });

  it('has its profile, contacts and settings', () => {
    expect(phone.select(selectStorageStatus)).toBe('ok');
    expect(phone.select(selectProfile).name).toBe('Anna');
    expect(phone.select(selectStable)).toEqual(STABLE);
    expect(phone.select(selectContacts)).toMatchObject([TOM]);
    expect(phone.select(selectSettings).inactivityMin).toBe(15);
  });

  it('has its saved route', async () => {
    const [{ id, name }] = phone.select(selectRouteSummaries);

    expect(name).toBe('Old mill');
    expect(await phone.runtime.routes.loadRoute(id)).toEqual(createCornerRoute());
  });

  it('has the tracks of its rides', async () => {
    const summaries = phone.select(selectRideSummaries);

    const tracks = await Promise.all(
      summaries.map(({ id }) => phone.runtime.history.loadTrack(id)),
    );

    expect(tracks.map((track) => track.length)).toEqual([10, 5]);
  });

  it('uploads the ride that ended offline', () => {
    const [{ shareToken }] = phone.select(selectRideSummaries);

    expect(phone.backend.getRide(shareToken)).toMatchObject({
      isFinished: true,
      points: { length: 10 },
    });
  });

  it('sends its queued alarm', () => {
    expect(phone.select(selectAlarmStatus)?.stage).toBe('sent');
  });

  it('continues to record and guide its active ride', async () => {
    const loadTrack = () => phone.runtime.history.loadTrack(phone.select(selectActiveRideId)!);
    const { lat, lon } = (await loadTrack())[19];
    phone.setPosition({ lat, lon });
    await phone.runtime.ride.cancelAlarm();

    await phone.rideNorth(65);

    expect(await loadTrack()).toHaveLength(20 + 65);
    expect(phone.device.outputs.getVibrationCues()).toEqual(['right']);
  });
});

it('refuses a database of a newer version and leaves it unchanged', async () => {
  const phone = await launchPhone({ storedData: readStoredData('version1') });
  const database = await phone.device.adapters.sqlite.openDatabase(DATABASE_NAME);
  await database.execute('PRAGMA user_version = 99');
  const { sqlite } = phone.device.disk.exportStoredData();

  await phone.relaunch();

  expect(phone.select(selectStorageStatus)).toBe('readFailed');
  expect(phone.device.disk.exportStoredData().sqlite).toEqual(sqlite);
});
