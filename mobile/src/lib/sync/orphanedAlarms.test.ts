import { MINUTE_MS, SECOND_MS } from '@hoofway/core';
import { selectOutbox } from '../../store/outboxSlice';
import {
  selectActiveRide,
  selectAlarmStatus,
  selectHasUnconfirmedCancel,
} from '../../store/rideSelectors';
import { selectHasOrphanedAlarm } from '../../store/serverAlarmsSlice';
import { launchOnboardedPhone, type TestPhone } from '../runtime/testing/testPhone';

const INACTIVITY_MS = 10 * MINUTE_MS;
const UPLOAD_INTERVAL_MS = 15 * SECOND_MS;

let phone: TestPhone;
let rideId: string;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
  ({ rideId } = await phone.startRide());
});

const getPhase = () => phone.select(selectActiveRide)?.phase;

/** The server gets the alarm, and the app is killed before the write of the alarm completes. */
async function killAfterSos() {
  const removeFault = phone.device.disk.intercept(() => new Promise(() => {}));
  void phone.runtime.ride.raiseManualAlarm();
  await phone.clock.advance(2 * SECOND_MS);
  phone.device.killApp();
  removeFault();
  expect(phone.getMessageTypes()).toEqual(['link', 'alarm']);
}

async function relaunchOffline() {
  await phone.setOnline(false);
  await phone.relaunch();
}

async function cancelAlarm() {
  await phone.runtime.ride.cancelAlarm();
  await phone.clock.advance(0);
}

describe('orphaned alarm of the active ride', () => {
  it('returns as sent at the next launch, without a second message', async () => {
    await killAfterSos();

    await phone.relaunch();

    expect(phone.select(selectAlarmStatus)?.stage).toBe('sent');
    expect(phone.getMessageTypes()).toEqual(['link', 'alarm']);
  });

  it('can be cancelled', async () => {
    await killAfterSos();
    await phone.relaunch();

    await cancelAlarm();
    await phone.clock.advance(UPLOAD_INTERVAL_MS);

    expect(getPhase()).toBe('recording');
    expect(phone.getMessageTypes()).toEqual(['link', 'alarm', 'cancel']);
  });

  it('ends a pause', async () => {
    await phone.runtime.ride.pauseRide();
    await killAfterSos();

    await phone.relaunch();

    expect(getPhase()).toBe('alarm');
  });

  it('ends the countdown during which it was raised', async () => {
    await phone.clock.advance(INACTIVITY_MS);
    expect(getPhase()).toBe('countdown');
    await killAfterSos();

    await phone.relaunch();

    expect(getPhase()).toBe('alarm');
  });

  it('waits for the answer to a later countdown', async () => {
    await killAfterSos();
    await relaunchOffline();
    await phone.clock.advance(INACTIVITY_MS);
    await phone.setOnline(true);
    expect(getPhase()).toBe('countdown');

    await phone.runtime.ride.confirmOk();
    await phone.clock.advance(0);

    expect(getPhase()).toBe('alarm');
  });

  it('is stored within the location callback of a background launch', async () => {
    await killAfterSos();
    phone.device.appState.setForeground(false);
    phone.beginRelaunch();

    await phone.device.location.emitPosition(phone.getPosition());
    await relaunchOffline();

    expect(getPhase()).toBe('alarm');
  });

  it('is cancelled together with a second SOS', async () => {
    await killAfterSos();
    await relaunchOffline();
    await phone.runtime.ride.raiseManualAlarm();
    await phone.setOnline(true);

    await cancelAlarm();
    await phone.clock.advance(UPLOAD_INTERVAL_MS);

    expect(getPhase()).toBe('recording');
    expect(phone.getRequests('/cancel')).toHaveLength(2);
  });
});

describe('orphaned alarm of an ended ride', () => {
  const getNotifications = () =>
    phone.device.notifications.log.filter(({ title }) => title.includes('been cancelled'));

  beforeEach(async () => {
    await killAfterSos();
    await relaunchOffline();
    await phone.runtime.ride.endRide();
    await phone.setOnline(true);
  });

  it('stays open and is reported again after another kill', async () => {
    await phone.relaunch();

    expect(phone.select(selectHasOrphanedAlarm)).toBe(true);
    expect(phone.getMessageTypes()).toEqual(['link', 'alarm']);
  });

  it('causes one notification', async () => {
    await phone.relaunch();
    await phone.clock.advance(2 * UPLOAD_INTERVAL_MS);

    expect(getNotifications()).toHaveLength(1);
  });

  it('does not put the next ride into the alarm phase', async () => {
    await phone.startRide();
    await phone.clock.advance(UPLOAD_INTERVAL_MS);

    expect(getPhase()).toBe('recording');
  });

  it('can be cancelled, which completes the upload', async () => {
    await cancelAlarm();
    await phone.clock.advance(UPLOAD_INTERVAL_MS);

    expect(phone.getMessageTypes()).toEqual(['link', 'alarm', 'cancel']);
    expect(phone.select(selectOutbox).uploads).toEqual([]);
  });

  it('can be cancelled after a deletion of the ride and a kill', async () => {
    await phone.runtime.history.deleteRide(rideId);
    await phone.relaunch();

    await cancelAlarm();

    expect(phone.getMessageTypes()).toEqual(['link', 'alarm', 'cancel']);
  });

  it('keeps an offline cancel across a kill', async () => {
    await phone.setOnline(false);

    await phone.runtime.ride.cancelAlarm();
    await phone.relaunch();

    expect(phone.select(selectHasUnconfirmedCancel)).toBe(true);
  });
});

describe('cancelled alarm', () => {
  beforeEach(async () => {
    await phone.runtime.ride.raiseManualAlarm();
    await phone.clock.advance(0);
  });

  it('does not return while its cancel fails', async () => {
    phone.backend.setInterceptor(async ({ path }, forward) => {
      if (path.endsWith('/cancel')) throw new Error('Connection reset');
      return forward();
    });

    await cancelAlarm();
    await phone.relaunch();

    expect(getPhase()).toBe('recording');
  });

  it('does not return with a batch response that its cancel has overtaken', async () => {
    let releaseResponse;
    const released = new Promise((resolve) => (releaseResponse = resolve));
    phone.backend.setInterceptor(async ({ path }, forward) => {
      const response = await forward();
      if (path.endsWith('/points')) await released;
      return response;
    });
    await phone.clock.advance(UPLOAD_INTERVAL_MS);
    await cancelAlarm();

    releaseResponse();
    await phone.clock.advance(0);

    expect(getPhase()).toBe('recording');
  });
});
