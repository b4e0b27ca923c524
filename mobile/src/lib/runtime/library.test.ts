import { SECOND_MS } from '@hoofway/core';
import { selectContacts } from '../../store/contactsSlice';
import { selectStorageStatus } from '../../store/deviceSlice';
import { selectRideSummaries } from '../../store/historySlice';
import { selectOutbox } from '../../store/outboxSlice';
import { selectIsOnboardingComplete } from '../../store/profileSlice';
import { selectRouteSummaries } from '../../store/routesSlice';
import { launchOnboardedPhone, TOM, type TestPhone } from './testing/testPhone';
import { createCornerRoute } from './testing/testRoutes';

const route = createCornerRoute();

let phone: TestPhone;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
});

async function recordRide(durationSec: number) {
  const ride = await phone.startRide();
  await phone.rideNorth(durationSec);
  await phone.runtime.ride.endRide();
  await phone.clock.advance(0);
  return ride;
}

describe('routes', () => {
  it('keeps a saved and renamed route across a restart', async () => {
    const { id } = await phone.runtime.routes.saveRoute('Mill', route);
    await phone.runtime.routes.renameRoute(id, ' Old mill ');

    await phone.relaunch();

    expect(phone.select(selectRouteSummaries)).toMatchObject([{ id, name: 'Old mill' }]);
    expect(await phone.runtime.routes.loadRoute(id)).toEqual(route);
    expect(await phone.runtime.routes.loadOutline(id)).toEqual(route.points);
  });

  it('keeps a deleted route deleted across a restart', async () => {
    const { id } = await phone.runtime.routes.saveRoute('Mill', route);
    await phone.runtime.routes.deleteRoute(id);

    await phone.relaunch();

    expect(phone.select(selectRouteSummaries)).toEqual([]);
    await expect(phone.runtime.routes.loadRoute(id)).rejects.toThrow(id);
  });

  it.each(['storage', 'sqlite'] as const)(
    'does not list a route that %s refused',
    async (store) => {
      phone.device.disk.failWrites(store);

      await expect(phone.runtime.routes.saveRoute('Mill', route)).rejects.toThrow();

      expect(phone.select(selectRouteSummaries)).toEqual([]);
    },
  );

  it('refuses a name over 60 characters', async () => {
    await expect(phone.runtime.routes.saveRoute('x'.repeat(61), route)).rejects.toThrow(
      'length 61',
    );
  });
});

describe('history', () => {
  it('outlines a ride with 64 points that include both ends', async () => {
    const { rideId } = await recordRide(100);
    const track = await phone.runtime.history.loadTrack(rideId);

    const outline = await phone.runtime.history.loadOutline(rideId);

    expect(outline).toHaveLength(64);
    expect([track[0], track[99]]).toMatchObject([outline[0], outline[63]]);
  });

  it('purges a deleted ride on the server, also after an outage and a restart', async () => {
    const { rideId, shareToken } = await recordRide(3);
    await phone.setOnline(false);
    await phone.runtime.history.deleteRide(rideId);
    await phone.relaunch();

    await phone.setOnline(true);

    expect(phone.backend.getRide(shareToken)!.isDeleted).toBe(true);
    expect(phone.select(selectRideSummaries)).toEqual([]);
    expect(await phone.runtime.history.loadTrack(rideId)).toEqual([]);
  });

  it('never uploads a ride that was deleted before it was sent', async () => {
    await phone.setOnline(false);
    const { rideId } = await recordRide(3);
    await phone.runtime.history.deleteRide(rideId);

    await phone.setOnline(true);
    await phone.clock.advance(30 * SECOND_MS);

    expect(phone.backend.requests.map(({ method }) => method)).toEqual(['DELETE']);
  });
});

describe('deleteAllData', () => {
  it('leaves no name, address, route or track on the phone', async () => {
    await phone.runtime.routes.saveRoute('Old mill', route);
    const { rideId } = await recordRide(3);

    await phone.runtime.deleteAllData();

    const { storage, sqlite } = phone.device.disk.exportStoredData();
    const storedText = JSON.stringify(storage) + Buffer.from(sqlite['hoofway.db']).toString();
    for (const text of ['Anna', TOM.email, 'Old mill', 'Turn right', rideId]) {
      expect(storedText).not.toContain(text);
    }
  });

  it('purges recent rides on the server', async () => {
    const { shareToken } = await recordRide(3);

    await phone.runtime.deleteAllData();
    await phone.clock.advance(0);

    expect(phone.backend.getRide(shareToken)!.isDeleted).toBe(true);
    expect(phone.select(selectOutbox).purgeTokens).toEqual([]);
  });

  it('makes a corrupt store usable again', async () => {
    phone.device.disk.storage.set('hoofway:profile', '{');
    await phone.relaunch();

    await phone.runtime.deleteAllData();
    await phone.relaunch();

    expect(phone.select(selectStorageStatus)).toBe('ok');
    expect(phone.select(selectIsOnboardingComplete)).toBe(false);
  });

  it('is refused during a ride', async () => {
    await phone.startRide();

    await expect(phone.runtime.deleteAllData()).rejects.toThrow('ride is active');

    expect(phone.select(selectContacts)).toHaveLength(1);
  });
});
