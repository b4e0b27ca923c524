import { MINUTE_MS, SECOND_MS, type PointBatch } from '@hoofway/core';
import { createErrorResponse } from '../../../../dev/fakeBackend/rideEndpoints';
import { saveContact, selectAlarmContacts } from '../../store/contactsSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { selectOutbox } from '../../store/outboxSlice';
import {
  selectActiveUpload,
  selectAreContactsUnnotified,
  selectShareLink,
  selectSyncStatus,
} from '../../store/rideSelectors';
import { launchOnboardedPhone, TOM, type TestPhone } from '../runtime/testing/testPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
});

const getBatches = () => phone.getRequests('/points').map(({ body }) => body as PointBatch);

async function expectServerTrackToMatch(rideId: string, shareToken: string, pointCount: number) {
  const points = await phone.runtime.history.loadTrack(rideId);
  expect(points).toHaveLength(pointCount);
  expect(phone.backend.getRide(shareToken)!.points).toEqual(points);
}

describe('uploads', () => {
  it('sends the new points every 15 s', async () => {
    await phone.startRide();
    await phone.rideNorth(45);

    expect(getBatches().map(({ points }) => points.length)).toEqual([0, 14, 15, 15]);
  });

  it('sends heartbeats with the newest fix and the battery level while paused', async () => {
    await phone.startRide();
    await phone.runtime.ride.pauseRide();
    await phone.rideNorth(16);

    expect(getBatches().at(-1)).toMatchObject({
      state: 'paused',
      points: [],
      batteryPct: 82,
      latestFix: { lat: expect.closeTo(phone.getPosition().lat, 3) },
    });
  });

  it.each(['slow', 'refusing', 'absent'] as const)(
    'keeps recording while the server is %s, then sends the backlog',
    async (mode) => {
      const { rideId, shareToken } = await phone.startRide();
      phone.backend.setMode(mode);
      await phone.rideNorth(60);
      expect(phone.select(selectSyncStatus)).toBe('offline');

      phone.backend.setMode('online');
      await phone.standStill(30);

      expect(phone.select(selectSyncStatus)).toBe('live');
      await expectServerTrackToMatch(rideId, shareToken, 60);
    },
  );

  it('keeps its interval when the clock steps back', async () => {
    await phone.startRide();
    phone.clock.setTimeMs(phone.clock.getTimeMs() - 60 * MINUTE_MS);

    await phone.clock.advance(16 * SECOND_MS);

    expect(getBatches()).toHaveLength(3);
  });

  it('resends from the index of the server after index_gap', async () => {
    const { rideId, shareToken } = await phone.startRide();
    await phone.rideNorth(30);
    phone.backend.getRide(shareToken)!.points.length = 5;

    await phone.standStill(15);

    await expectServerTrackToMatch(rideId, shareToken, 30);
  });

  it('uploads from index 0 under a new token when the server has ended the active ride', async () => {
    const { rideId, shareToken } = await phone.startRide();
    await phone.rideNorth(20);
    phone.backend.getRide(shareToken)!.isFinished = true;

    await phone.standStill(15);

    const newToken = phone.select(selectActiveUpload)!.shareToken;
    expect(newToken).not.toBe(shareToken);
    await expectServerTrackToMatch(rideId, newToken, 20);
  });

  it('still sends positions when the ride request is refused', async () => {
    phone.backend.setInterceptor(async ({ method }, forward) =>
      method === 'PUT' ? createErrorResponse(429, 'rate_limited') : forward(),
    );
    const { rideId, shareToken } = await phone.startRide();
    await phone.rideNorth(5);
    await phone.standStill(10);

    await expectServerTrackToMatch(rideId, shareToken, 5);
    expect(phone.select(selectSyncStatus)).toBe('offline');
  });
});

describe('ride request', () => {
  it('reveals the share link only once the server has bound the token', async () => {
    await phone.setOnline(false);
    const { shareToken } = await phone.startRide();
    expect(phone.select(selectShareLink)).toBeNull();

    await phone.setOnline(true);

    expect(phone.select(selectShareLink)).toBe(`https://hoofway.test/watch/${shareToken}`);
  });

  it('sends the link to a contact who is added during the ride', async () => {
    await phone.startRide();

    phone.runtime.store.dispatch(saveContact({ ...TOM, id: 'eva', email: 'eva@example.org' }));
    await phone.clock.advance(SECOND_MS);

    expect(phone.backend.messages.map(({ email }) => email)).toEqual([
      TOM.email,
      'eva@example.org',
    ]);
  });

  it('counts the return time from the moment of sending', async () => {
    await phone.setOnline(false);
    const { shareToken } = await phone.startRide();
    await phone.runtime.ride.setExpectedReturn(phone.clock.getTimeMs() + 60 * MINUTE_MS);
    await phone.clock.advance(MINUTE_MS);

    await phone.setOnline(true);

    expect(phone.backend.getRide(shareToken)!.lastRideRequest!.expectedReturnInSec).toBe(59 * 60);
  });

  it('tells the rider of an unsubscribed contact, who stops counting as an alarm contact', async () => {
    phone.backend.unsubscribedAddresses.add(TOM.email);

    await phone.startRide();

    expect(phone.select(selectAlarmContacts)).toEqual([]);
    expect(phone.device.notifications.getPresented()).toMatchObject([
      { title: 'Tom has unsubscribed' },
    ]);
  });

  it('does not apply an earlier unsubscription to the new address of a contact', async () => {
    phone.backend.unsubscribedAddresses.add(TOM.email);
    await phone.startRide();

    phone.runtime.store.dispatch(saveContact({ ...TOM, email: 'tom@example.com' }));
    await phone.clock.advance(MINUTE_MS);

    expect(phone.select(selectAlarmContacts)).toHaveLength(1);
  });
});

describe('End', () => {
  it('reaches the server with the full path after an outage and a kill', async () => {
    const { rideId, shareToken } = await phone.startRide();
    await phone.setOnline(false);
    await phone.rideNorth(150);
    await phone.runtime.ride.endRide();
    await phone.relaunch();
    expect(phone.select(selectRideSummaries)).toMatchObject([{ id: rideId, pointCount: 150 }]);
    expect(phone.select(selectAreContactsUnnotified, rideId)).toBe(true);

    await phone.setOnline(true);

    expect(phone.backend.getRide(shareToken)!.isFinished).toBe(true);
    expect(phone.select(selectAreContactsUnnotified, rideId)).toBe(false);
    await expectServerTrackToMatch(rideId, shareToken, 150);
  });

  it('sends no link for a ride that both started and ended offline', async () => {
    await phone.setOnline(false);
    const { shareToken } = await phone.startRide();
    await phone.runtime.ride.endRide();

    await phone.setOnline(true);

    expect(phone.backend.getRide(shareToken)!.isFinished).toBe(true);
    expect(phone.backend.messages).toEqual([]);
  });

  it('uploads an ended ride and the next one separately', async () => {
    await phone.setOnline(false);
    const first = await phone.startRide();
    await phone.rideNorth(3);
    await phone.runtime.ride.endRide();
    const second = await phone.startRide();
    await phone.rideNorth(5);

    await phone.setOnline(true);

    await expectServerTrackToMatch(first.rideId, first.shareToken, 3);
    await expectServerTrackToMatch(second.rideId, second.shareToken, 5);
  });

  it('drops the upload and keeps the points when the server answers 410', async () => {
    const { rideId, shareToken } = await phone.startRide();
    await phone.rideNorth(3);
    phone.backend.getRide(shareToken)!.isDeleted = true;

    await phone.runtime.ride.endRide();
    await phone.clock.advance(0);

    expect(phone.select(selectOutbox).uploads).toEqual([]);
    expect(await phone.runtime.history.loadTrack(rideId)).toHaveLength(3);
  });
});
