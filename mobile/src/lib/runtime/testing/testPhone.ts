import { offsetPoint, SECOND_MS, type Contact, type LatLon } from '@hoofway/core';
import { createFakeBackend } from '../../../../../dev/fakeBackend/createFakeBackend';
import { createFakeClock } from '../../../../../dev/fakes/clock';
import {
  createFakeDevice,
  DEFAULT_START_TIME_MS,
  type FakeDeviceOptions,
} from '../../../../../dev/fakes/createFakeDevice';
import { saveContact } from '../../../store/contactsSlice';
import type { RootState } from '../../../store/createStore';
import { completeOnboarding, setRiderName, setStable } from '../../../store/profileSlice';
import { selectActiveRideId, selectActiveUpload } from '../../../store/rideSelectors';
import type { RidePlan } from '../../../types/runtime';
import { createRuntime } from '../createRuntime';

export const STABLE = { lat: 48.6, lon: 8.85 };
/** Far enough for every fix to be an accepted point. */
export const STEP_M = 4;

export const TOM: Contact = {
  id: 'tom',
  name: 'Tom',
  phoneE164: '+491701234567',
  email: 'tom@example.org',
  getsLiveLink: true,
  getsAlarm: true,
};

export type TestPhone = Awaited<ReturnType<typeof launchPhone>>;

/** The runtime on a fake device with a fake backend. */
export async function launchPhone(options: FakeDeviceOptions = {}) {
  const clock = options.clock ?? createFakeClock(DEFAULT_START_TIME_MS);
  const backend = createFakeBackend({ clock });
  const device = createFakeDevice({ ...options, clock, http: backend.http });
  let position = STABLE;

  /** One fix a second. A slow request keeps its callback pending, so none is awaited. */
  async function emitFixes(durationSec: number, eastM: number, northM: number) {
    for (let second = 0; second < durationSec; second++) {
      await clock.advance(SECOND_MS);
      position = offsetPoint(position, eastM, northM);
      void device.location.emitPosition(position);
      await clock.advance(0);
    }
  }

  const phone = {
    backend,
    clock,
    device,
    runtime: createRuntime(device.adapters),
    getPosition: () => position,
    setPosition(newPosition: LatLon) {
      position = newPosition;
    },
    rideNorth: (durationSec: number) => emitFixes(durationSec, 0, STEP_M),
    rideEast: (durationSec: number) => emitFixes(durationSec, STEP_M, 0),
    standStill: (durationSec: number) => emitFixes(durationSec, 0, 0),

    select<Args extends unknown[], Value>(
      selector: (state: RootState, ...args: Args) => Value,
      ...args: Args
    ): Value {
      return selector(phone.runtime.store.getState(), ...args);
    },

    /** Resolves to the ride's id and share token. */
    async startRide(plan: RidePlan = { type: 'free' }) {
      await phone.runtime.ride.startRide({ plan, alarmEnabled: true });
      await clock.advance(0);
      const { shareToken } = phone.select(selectActiveUpload)!;
      return { rideId: phone.select(selectActiveRideId)!, shareToken };
    },

    /** Kills the app and starts it again, without waiting for it to load. */
    beginRelaunch() {
      phone.runtime = createRuntime(device.relaunchApp());
    },

    async relaunch() {
      phone.beginRelaunch();
      await phone.runtime.ready;
      await clock.advance(0);
    },

    async setOnline(isOnline: boolean) {
      device.network.setOnline(isOnline);
      await clock.advance(0);
    },

    getMessageTypes: () => backend.messages.map(({ messageType }) => messageType),
    getRequests: (pathSuffix: string) =>
      backend.requests.filter(({ path }) => path.endsWith(pathSuffix)),
  };

  await phone.runtime.ready;
  return phone;
}

/** Anna's phone, with a stable and Tom as her contact. */
export async function launchOnboardedPhone(options: FakeDeviceOptions = {}) {
  const phone = await launchPhone(options);
  const actions = [setRiderName('Anna'), setStable(STABLE), saveContact(TOM), completeOnboarding()];
  actions.forEach(phone.runtime.store.dispatch);
  await phone.clock.advance(0);
  return phone;
}
