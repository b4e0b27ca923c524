import { SECOND_MS } from '@hoofway/core';
import { saveContact, selectContacts } from '../../store/contactsSlice';
import { selectIsStoreLoaded, selectStorageStatus } from '../../store/deviceSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { selectProfile, setRiderName } from '../../store/profileSlice';
import {
  selectActiveRide,
  selectActiveRideId,
  selectAlarmStatus,
  selectPendingPoints,
} from '../../store/rideSelectors';
import { launchOnboardedPhone, STEP_M, TOM, type TestPhone } from '../runtime/testing/testPhone';
import { createCornerRoute } from '../runtime/testing/testRoutes';

let phone: TestPhone;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
});

afterEach(() => jest.restoreAllMocks());

const getStoredEntries = () => Object.fromEntries(phone.device.disk.storage);

function failReadsOf(storageKey: string) {
  return phone.device.disk.intercept(({ type, subject }) => {
    if (type === 'read' && subject === storageKey) throw new Error('Input/output error');
  });
}

async function expectAlarmToBeSent() {
  await phone.runtime.ride.raiseManualAlarm();
  await phone.clock.advance(SECOND_MS);
  expect(phone.select(selectAlarmStatus)?.stage).toBe('sent');
}

describe('a failed read', () => {
  it('is reported and overwrites nothing', async () => {
    await phone.startRide();
    const entries = getStoredEntries();
    phone.device.disk.failReads('storage');

    await phone.relaunch();
    phone.runtime.store.dispatch(setRiderName('Someone else'));
    await phone.rideNorth(20);

    expect(phone.select(selectStorageStatus)).toBe('readFailed');
    expect(getStoredEntries()).toEqual(entries);
  });

  it.each([
    ['truncated JSON', '{"items":"[{\\"id'],
    ['no version', '{}'],
    ['a newer version', '{"items":"[]","_persist":"{\\"version\\":99}"}'],
  ])('includes an entry with %s', async (_, value) => {
    // redux-persist logs a rejected migration.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    phone.device.disk.storage.set('hoofway:contacts', value);

    await phone.relaunch();
    phone.runtime.store.dispatch(saveContact(TOM));
    await phone.runtime.retryStorage();

    expect(phone.select(selectStorageStatus)).toBe('readFailed');
    expect(getStoredEntries()['hoofway:contacts']).toBe(value);
  });

  it('is repeated in the background, which resumes the ride', async () => {
    const { rideId } = await phone.startRide();
    phone.device.appState.setForeground(false);
    phone.clock.setTimersFrozen(true);
    const removeFault = phone.device.disk.failReads();
    await phone.relaunch();
    await phone.rideNorth(5);

    removeFault();
    await phone.rideNorth(15);

    expect(phone.select(selectStorageStatus)).toBe('ok');
    expect(phone.select(selectActiveRideId)).toBe(rideId);
  });

  it('keeps both the stored ride and one recorded while the key was unreadable', async () => {
    const stored = await phone.startRide();
    const removeFault = failReadsOf('hoofway:ride');
    await phone.relaunch();
    const later = await phone.startRide();
    removeFault();
    await phone.rideNorth(20);
    await phone.runtime.ride.endRide();

    await phone.runtime.retryStorage();
    await phone.relaunch();

    expect(phone.select(selectActiveRideId)).toBe(stored.rideId);
    expect(await phone.runtime.history.loadTrack(later.rideId)).toHaveLength(20);
  });

  it('of the history key loses neither earlier rides nor one that ends meanwhile', async () => {
    await phone.startRide();
    await phone.runtime.ride.endRide();
    const removeFault = failReadsOf('hoofway:history');
    await phone.relaunch();
    await phone.startRide();
    await phone.runtime.ride.endRide();

    removeFault();
    await phone.relaunch();

    expect(phone.select(selectRideSummaries)).toHaveLength(2);
  });

  it('of the contacts leaves the alarm to the contacts that the ride started with', async () => {
    await phone.startRide();
    failReadsOf('hoofway:contacts');

    await phone.relaunch();

    expect(phone.select(selectContacts)).toEqual([]);
    await expectAlarmToBeSent();
  });

  it('of the device id keeps the share token until the id is readable', async () => {
    const { shareToken } = await phone.startRide();
    const removeFault = phone.device.disk.failReads('secureStorage');
    await phone.relaunch();
    await phone.rideNorth(20);

    removeFault();
    await phone.standStill(30);

    expect(phone.backend.getRide(shareToken)!.points).toHaveLength(20);
  });

  it('of the device id does not stop an alarm', async () => {
    await phone.startRide();
    phone.device.disk.failReads('secureStorage');

    await phone.relaunch();

    await expectAlarmToBeSent();
  });

  it('of the device id lets an alarm raised meanwhile be cancelled later', async () => {
    await phone.startRide();
    const removeFault = phone.device.disk.failReads('secureStorage');
    await phone.relaunch();
    await expectAlarmToBeSent();
    removeFault();
    await phone.setOnline(false);
    await phone.runtime.ride.cancelAlarm();
    await phone.runtime.retryStorage();

    await phone.setOnline(true);

    expect(phone.getMessageTypes()).toContain('cancel');
  });

  it('of the database leaves the points in the ride key', async () => {
    const removeFault = phone.device.disk.failReads('sqlite');
    await phone.relaunch();
    const { rideId } = await phone.startRide();
    await phone.rideNorth(5);
    expect(phone.select(selectStorageStatus)).toBe('readFailed');

    removeFault();
    await phone.relaunch();

    expect(await phone.runtime.history.loadTrack(rideId)).toHaveLength(5);
  });
});

it('waits for a read that takes 6 s, and keeps the fixes that arrive meanwhile', async () => {
  const { rideId } = await phone.startRide();
  await phone.rideNorth(3);
  const removeFault = phone.device.disk.intercept(async ({ store, type }) => {
    if (store === 'storage' && type === 'read') await phone.backend.waitFor(6 * SECOND_MS);
  });

  // redux-persist's default timeout of 5 s would run on these timers.
  jest.useFakeTimers();
  phone.beginRelaunch();
  await phone.rideNorth(5);
  jest.advanceTimersByTime(5_500);
  jest.useRealTimers();
  expect(phone.select(selectIsStoreLoaded)).toBe(false);
  await phone.clock.advance(SECOND_MS);
  removeFault();

  expect(phone.select(selectProfile).name).toBe('Anna');
  expect(await phone.runtime.history.loadTrack(rideId)).toHaveLength(8);
});

describe('a full disk', () => {
  it('is reported and leaves guidance running', async () => {
    phone.device.disk.failWrites();

    await phone.startRide({
      type: 'route',
      route: createCornerRoute(),
      routeId: null,
      routeName: null,
    });
    await phone.rideNorth(100);

    expect(phone.select(selectStorageStatus)).toBe('writeFailed');
    expect(phone.device.outputs.getVibrationCues()).toEqual(['right']);
  });

  it('leaves uploads and the alarm running', async () => {
    phone.device.disk.failWrites();
    const { shareToken } = await phone.startRide();
    await phone.rideNorth(10);

    await expectAlarmToBeSent();
    expect(phone.backend.getRide(shareToken)!.points).toHaveLength(10);
  });

  it('loses no point if space returns before the process ends', async () => {
    const { rideId } = await phone.startRide();
    const removeFault = phone.device.disk.failWrites();
    await phone.rideNorth(10);

    removeFault();
    await phone.runtime.retryStorage();

    expect(phone.select(selectStorageStatus)).toBe('ok');
    expect(phone.select(selectPendingPoints)).toEqual([]);
    await phone.relaunch();
    expect(await phone.runtime.history.loadTrack(rideId)).toHaveLength(10);
  });

  it('counts the points that reached SQLite while the ride key was unwritable', async () => {
    await phone.startRide();
    await phone.rideNorth(5);
    const removeFault = phone.device.disk.failWrites('storage');
    await phone.rideNorth(5);

    removeFault();
    await phone.relaunch();

    expect(phone.select(selectActiveRide)!.track).toMatchObject({
      pointCount: 10,
      distanceM: expect.closeTo(9 * STEP_M, 0),
    });
  });
});
