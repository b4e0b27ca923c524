import { createSeededRandom, SECOND_MS, type TrackPoint } from '@hoofway/core';
import type { RequestInterceptor } from '../../../../dev/fakeBackend/createFakeBackend';
import { selectIsStoreLoaded } from '../../store/deviceSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { selectOutbox } from '../../store/outboxSlice';
import type { RecordingState } from '../../store/recordingSlice';
import { selectActiveRideId } from '../../store/rideSelectors';
import { launchOnboardedPhone, type TestPhone } from './testing/testPhone';

/** Schedule `n` uses seed `n`, so a failure is reproduced by running its test alone. */
const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 10);
const MAX_RIDE_SEC = 150;
const AFTER_END_SEC = 20;
const MAX_DELAY_SEC = 40;
const WRITE_DELAY_SEC = 5;

type Random = () => number;

/** Drops, repeats and delays requests, and drops responses. */
function createFaultyNetwork(phone: TestPhone, random: Random): RequestInterceptor {
  const waitRandomly = (maxSec: number) =>
    phone.backend.waitFor(Math.ceil(random() * maxSec) * SECOND_MS);
  const faultRate = random() * 0.4;
  return async (_, forward) => {
    if (random() < faultRate) void waitRandomly(MAX_DELAY_SEC).then(forward);
    if (random() < faultRate) await waitRandomly(5);
    if (random() < faultRate) throw new Error('Request dropped');
    const response = await forward();
    if (random() < faultRate) await waitRandomly(5);
    if (random() < faultRate) throw new Error('Response dropped');
    return response;
  };
}

/** Kills the app at random storage writes, most often at delayed ones, which events overlap. */
function injectDiskFaults(phone: TestPhone, random: Random) {
  const killRate = random() * 0.15;
  const delayRate = random() * 0.1;
  return phone.device.disk.intercept(async ({ type }) => {
    if (type !== 'write') return;
    const { adapters } = phone.device;
    const isDelayed = random() < delayRate;
    if (isDelayed) await phone.backend.waitFor(WRITE_DELAY_SEC * SECOND_MS);
    const isSameLaunch = phone.device.adapters === adapters;
    if (isSameLaunch && random() < (isDelayed ? 0.5 : killRate)) phone.device.killApp();
  });
}

/** Collects every point that the ride key has ever held, with the index it had there. */
function observeStoredPoints(phone: TestPhone) {
  const storedPoints: { index: number; point: TrackPoint }[] = [];
  const { storage } = phone.device.disk;
  const setEntry = storage.set.bind(storage);
  storage.set = (key, value) => {
    if (key === 'hoofway:ride') {
      const recording: RecordingState = JSON.parse(JSON.parse(value).recording);
      storedPoints.push(...recording.pendingPoints);
    }
    return setEntry(key, value);
  };
  return storedPoints;
}

/** Rides one second, then relaunches a killed app, in the background half of the time. */
async function runSecond(phone: TestPhone, random: Random) {
  await phone.rideNorth(1);
  if (phone.device.isAppAlive()) return;
  phone.device.appState.setForeground(random() < 0.5);
  phone.beginRelaunch();
  await phone.clock.advance(0);
}

/** Presses Start or End if the app does not show the intended state. */
function pressButton(phone: TestPhone, shouldBeRiding: boolean) {
  const isRiding = phone.select(selectActiveRideId) !== null;
  if (isRiding && !shouldBeRiding) void phone.runtime.ride.endRide();
  if (!isRiding && shouldBeRiding) {
    phone.device.appState.setForeground(true);
    void phone.runtime.ride.startRide({ plan: { type: 'free' }, alarmEnabled: true });
  }
}

const seeds = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

it.each(seeds)('loses and doubles no point under fault schedule %i', async (seed) => {
  const random = createSeededRandom(seed);
  const phone = await launchOnboardedPhone({ seed });
  const storedPoints = observeStoredPoints(phone);
  phone.backend.setInterceptor(createFaultyNetwork(phone, random));
  const removeDiskFaults = injectDiskFaults(phone, random);

  const rideSec = 30 + Math.floor(random() * (MAX_RIDE_SEC - 30));
  for (let second = 0; second < rideSec + AFTER_END_SEC; second++) {
    // A kill can undo Start or End before it is stored; the rider then presses it again.
    if (phone.select(selectIsStoreLoaded)) pressButton(phone, second < rideSec);
    await runSecond(phone, random);
  }
  removeDiskFaults();
  phone.backend.setInterceptor((_, forward) => forward());
  await phone.clock.advance(WRITE_DELAY_SEC * SECOND_MS);
  await phone.relaunch();
  pressButton(phone, false);
  await phone.clock.advance((MAX_DELAY_SEC + 15) * SECOND_MS);

  const summaries = phone.select(selectRideSummaries);
  expect(summaries).toHaveLength(1);
  const track = await phone.runtime.history.loadTrack(summaries[0].id);
  expect(track).toHaveLength(summaries[0].pointCount);
  expect(storedPoints.length).toBeGreaterThan(0);
  expect(storedPoints.map(({ index }) => track[index])).toEqual(
    storedPoints.map(({ point }) => point),
  );
  expect(new Set(track.map(({ t }) => t)).size).toBe(track.length);
  expect([...phone.backend.rides.values()]).toMatchObject([{ isFinished: true, points: track }]);
  expect(phone.select(selectOutbox).uploads).toEqual([]);
  phone.runtime.dispose();
  phone.device.disk.closeDatabases();
});
