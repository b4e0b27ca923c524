import {
  MINUTE_MS,
  offsetPoint,
  SECOND_MS,
  type AlarmRequest,
  type PointBatch,
} from '@hoofway/core';
import { simulateRide } from '../../../../dev/simulation/simulateFixes';
import { setIsOnline } from '../../store/deviceSlice';
import {
  selectAlarmStatus,
  selectAreContactsUnnotified,
  selectHasUnconfirmedCancel,
} from '../../store/rideSelectors';
import { updateSettings } from '../../store/settingsSlice';
import { launchOnboardedPhone, STABLE, TOM, type TestPhone } from '../runtime/testing/testPhone';

const INACTIVITY_MS = 5 * MINUTE_MS;
const COUNTDOWN_MS = 30 * SECOND_MS;

let phone: TestPhone;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
  phone.runtime.store.dispatch(updateSettings({ inactivityMin: 5, countdownSec: 30 }));
});

const getStage = () => phone.select(selectAlarmStatus)?.stage;

async function raiseManualAlarm() {
  await phone.runtime.ride.raiseManualAlarm();
  await phone.clock.advance(0);
}

function dropRequests(pathSuffix: string) {
  phone.backend.setInterceptor(async ({ path }, forward) => {
    if (path.endsWith(pathSuffix)) throw new Error('Connection reset');
    return forward();
  });
}

describe('alarm', () => {
  it('reaches the contacts after a ride started offline, a fall and a kill', async () => {
    await phone.setOnline(false);
    await phone.startRide();
    await phone.rideNorth(10);
    await phone.clock.advance(INACTIVITY_MS + COUNTDOWN_MS + MINUTE_MS);
    await phone.relaunch();
    expect(getStage()).toBe('waitingForSignal');

    await phone.setOnline(true);

    expect(getStage()).toBe('sent');
    expect(phone.backend.requests[0].body).toMatchObject({
      reason: 'inactivity',
      lastLat: expect.closeTo(phone.getPosition().lat, 5),
      contacts: [TOM],
    });
  });

  it('is retried every 30 s', async () => {
    await phone.startRide();
    phone.backend.setMode('refusing');
    await raiseManualAlarm();

    await phone.clock.advance(89 * SECOND_MS);

    expect(phone.getRequests('/alarm')).toHaveLength(3);
  });

  it('is sent although the network state claims to be offline', async () => {
    await phone.startRide();
    phone.runtime.store.dispatch(setIsOnline(false));

    await raiseManualAlarm();

    expect(getStage()).toBe('sent');
  });

  it('goes before a backlog of 1,800 points, followed by the newest position', async () => {
    await phone.setOnline(false);
    await phone.startRide();
    const end = offsetPoint(STABLE, 0, 1_799 * 4 - 0.5);
    const startMs = phone.clock.getTimeMs();
    phone.clock.setTimeMs(startMs + 1_800 * SECOND_MS);
    await phone.device.location.emitFixes(simulateRide([STABLE, end], { startMs, speedMps: 4 }));
    await raiseManualAlarm();

    await phone.setOnline(true);

    const batches = phone.getRequests('/points').map(({ body }) => body as PointBatch);
    expect(phone.backend.requests[0].path).toMatch(/\/alarm$/);
    expect(batches[0].latestFix!.lat).toBeCloseTo(end.lat, 5);
    expect(batches.map(({ points }) => points.length)).toEqual([100, 200, 400, 800, 300]);
  });

  it('is reported in a batch as an expired countdown while its own request fails', async () => {
    const { shareToken } = await phone.startRide();
    dropRequests('/alarm');

    await raiseManualAlarm();

    const { alarmId } = phone.getRequests('/alarm')[0].body as AlarmRequest;
    const { countdown } = phone.backend.getRide(shareToken)!.lastBatch!;
    expect(countdown).toEqual({ alarmId, remainingSec: 0 });
  });

  it('keeps the location callback of a background launch pending during its request', async () => {
    await phone.startRide();
    phone.backend.setMode('slow');
    await raiseManualAlarm();
    phone.device.appState.setForeground(false);
    const onCallbackEnd = jest.fn();

    phone.beginRelaunch();
    void phone.device.location.emitPosition(STABLE).then(onCallbackEnd);
    await phone.clock.advance(3 * SECOND_MS);

    expect(phone.getRequests('/alarm')).toHaveLength(2);
    expect(onCallbackEnd).not.toHaveBeenCalled();
  });

  it('does not wait for an upload that hangs', async () => {
    phone.backend.setInterceptor(({ path }, forward) =>
      path.endsWith('/alarm') ? forward() : new Promise(() => {}),
    );
    await phone.startRide();

    await raiseManualAlarm();

    expect(getStage()).toBe('sent');
  });

  it('does not wait for a storage write that hangs', async () => {
    await phone.startRide();
    phone.device.disk.intercept(() => new Promise(() => {}));

    void phone.runtime.ride.raiseManualAlarm();
    await phone.clock.advance(SECOND_MS);

    expect(getStage()).toBe('sent');
  });

  it('has a null position if there never was a fix', async () => {
    await phone.startRide();

    await raiseManualAlarm();

    const { lastLat, lastLon } = phone.getRequests('/alarm')[0].body as AlarmRequest;
    expect([lastLat, lastLon]).toEqual([null, null]);
  });

  it('does not count the page of a captive portal as an answer', async () => {
    await phone.startRide();
    phone.backend.setInterceptor(async () => ({ status: 200, body: '<html>Sign in</html>' }));

    await raiseManualAlarm();

    expect(getStage()).toBe('waitingForSignal');
  });

  it('takes a new token when the server has purged the ride', async () => {
    const { shareToken } = await phone.startRide();
    phone.backend.getRide(shareToken)!.isDeleted = true;

    await raiseManualAlarm();

    expect(getStage()).toBe('sent');
  });

  it('makes End unavailable', async () => {
    await phone.startRide();
    await raiseManualAlarm();

    await expect(phone.runtime.ride.endRide()).rejects.toThrow('phase alarm');
  });
});

describe('deliveries', () => {
  it('shows "not delivered" until one delivery is sent', async () => {
    await phone.startRide();
    phone.backend.setInterceptor(async ({ path }, forward) => {
      if (!path.endsWith('/alarm')) return forward();
      await forward();
      phone.backend.setDeliveryStatus(TOM.id, 'queued');
      return forward();
    });
    await raiseManualAlarm();
    expect(getStage()).toBe('notDelivered');

    phone.backend.setDeliveryStatus(TOM.id, 'sent');
    await phone.clock.advance(5 * SECOND_MS);

    expect(getStage()).toBe('sent');
  });

  it('says once that a contact is on the way, also with the voice off', async () => {
    phone.runtime.store.dispatch(updateSettings({ voice: false }));
    await phone.startRide();
    await raiseManualAlarm();

    phone.backend.setDeliveryStatus(TOM.id, 'acknowledged');
    await phone.clock.advance(15 * SECOND_MS);
    await phone.relaunch();
    await phone.clock.advance(30 * SECOND_MS);

    const texts = phone.device.outputs.getSpokenTexts();
    expect(texts.filter((text) => text === 'Tom is on the way.')).toHaveLength(1);
  });

  it('reports that nobody can be reached when every delivery has failed', async () => {
    await phone.startRide();
    await raiseManualAlarm();

    phone.backend.setDeliveryStatus(TOM.id, 'failed');
    await phone.clock.advance(15 * SECOND_MS);

    expect(getStage()).toBe('noRecipient');
  });

  it('reports that nobody can be reached when every contact has unsubscribed', async () => {
    await phone.startRide();
    phone.backend.unsubscribedAddresses.add(TOM.email);

    await raiseManualAlarm();

    expect(getStage()).toBe('noRecipient');
  });
});

describe('cancel', () => {
  it('reaches the contacts when the response to the alarm was lost', async () => {
    await phone.startRide();
    phone.backend.setInterceptor(async ({ path }, forward) => {
      const response = await forward();
      if (path.endsWith('/alarm')) throw new Error('Connection reset');
      return response;
    });
    await raiseManualAlarm();

    await phone.runtime.ride.cancelAlarm();
    await phone.clock.advance(0);

    expect(phone.getMessageTypes()).toEqual(['link', 'alarm', 'cancel']);
  });

  it('replaces an alarm that never left the phone', async () => {
    await phone.startRide();
    await phone.setOnline(false);
    await raiseManualAlarm();
    await phone.runtime.ride.cancelAlarm();

    await phone.setOnline(true);

    expect(phone.getMessageTypes()).toEqual(['link']);
  });

  it('is retried every 15 s', async () => {
    await phone.startRide();
    await raiseManualAlarm();
    dropRequests('/cancel');
    await phone.runtime.ride.cancelAlarm();

    await phone.clock.advance(44 * SECOND_MS);

    expect(phone.getRequests('/cancel')).toHaveLength(3);
  });

  it('leaves the contacts unnotified although the end of the ride is uploaded', async () => {
    const { rideId } = await phone.startRide();
    await raiseManualAlarm();
    dropRequests('/cancel');
    await phone.runtime.ride.cancelAlarm();

    await phone.runtime.ride.endRide();
    await phone.clock.advance(SECOND_MS);

    expect(phone.select(selectAreContactsUnnotified, rideId)).toBe(true);
  });

  it('stays unconfirmed through End and a kill until the server has it', async () => {
    await phone.startRide();
    await raiseManualAlarm();
    await phone.setOnline(false);
    await phone.runtime.ride.cancelAlarm();
    await phone.runtime.ride.endRide();
    await phone.relaunch();
    expect(phone.select(selectHasUnconfirmedCancel)).toBe(true);

    await phone.setOnline(true);

    expect(phone.select(selectHasUnconfirmedCancel)).toBe(false);
    expect(phone.getMessageTypes()).toEqual(['link', 'alarm', 'cancel']);
  });
});
