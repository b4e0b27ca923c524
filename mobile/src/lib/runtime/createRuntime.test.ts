import { MINUTE_MS } from '@hoofway/core';
import { FAKE_PUSH_TOKEN } from '../../../../dev/fakes/createFakeDevice';
import { UNDETERMINED_PERMISSIONS } from '../../../../dev/fakes/permissions';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { selectPermissions } from '../../store/deviceSlice';
import { selectProfile } from '../../store/profileSlice';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { launchOnboardedPhone, launchPhone, STABLE, TOM } from './testing/testPhone';

describe('launch', () => {
  it('keeps the profile, the settings and the device id', async () => {
    const phone = await launchOnboardedPhone();
    phone.runtime.store.dispatch(updateSettings({ units: 'mi' }));
    const profile = phone.select(selectProfile);
    await phone.runtime.api.sendTestMessage(TOM);

    await phone.relaunch();
    await phone.runtime.api.sendTestMessage(TOM);

    expect(phone.select(selectProfile)).toEqual(profile);
    expect(phone.select(selectSettings).units).toBe('mi');
    const [first, second] = phone.backend.requests.map(({ deviceId }) => deviceId);
    expect(first).toMatch(/^[\w-]{24}$/);
    expect(second).toBe(first);
  });

  it('writes nothing when nothing has changed', async () => {
    const phone = await launchOnboardedPhone();
    const writtenKeys: string[] = [];
    phone.device.disk.intercept(({ store, type, subject }) => {
      if (store === 'storage' && type === 'write') writtenKeys.push(subject);
    });

    await phone.relaunch();

    expect(writtenKeys).toEqual([]);
  });

  it('passes the push token to the server with the ride', async () => {
    const phone = await launchOnboardedPhone();

    const { shareToken } = await phone.startRide();

    expect(phone.backend.getRide(shareToken)!.lastRideRequest!.deviceToken).toBe(FAKE_PUSH_TOKEN);
  });
});

describe('device status', () => {
  it('shows the answer to a permission request', async () => {
    const phone = await launchPhone({ permissions: UNDETERMINED_PERMISSIONS });

    await phone.runtime.requestPermission('foregroundLocation');

    expect(phone.select(selectPermissions)?.foregroundLocation).toBe('granted');
  });

  it('warns once when the battery becomes low during a ride', async () => {
    const phone = await launchOnboardedPhone();
    await phone.startRide();

    phone.device.battery.setStatus({ levelPct: 15 });
    await phone.clock.advance(3 * MINUTE_MS);

    expect(phone.device.outputs.getSpokenTexts()).toEqual([
      expect.stringContaining('Your battery is low'),
    ]);
  });
});

describe('api', () => {
  const request = { start: STABLE, end: STABLE };

  it('rejects with the code and the point of a planning error', async () => {
    const phone = await launchPhone();
    const error = { code: 'no_nearby_way', message: 'No way is near point 1.', pointIndex: 1 };
    phone.backend.setHandler('POST /routes', () => ({ status: 422, body: { error } }));

    await expect(phone.runtime.api.planRoute(request)).rejects.toMatchObject({
      ...error,
      status: 422,
      isUnreachable: false,
    });
  });

  it.each([
    ['absent', 'network'],
    ['refusing', 'unavailable'],
    ['slow', 'timeout'],
  ] as const)('reports a server that is %s as unreachable', async (mode, code) => {
    const phone = await launchPhone();
    phone.backend.setMode(mode);

    const result = phone.runtime.api.getRegions().catch((error) => error);
    await phone.clock.advance(0);
    await phone.clock.advance(10_000);

    expect(await result).toMatchObject({ code, isUnreachable: true });
  });

  it('tells an aborted request from a failed one', async () => {
    const phone = await launchPhone();
    const controller = new AbortController();

    const result = phone.runtime.api.planRoute(request, controller.signal);
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'aborted', isUnreachable: false });
  });

  it('rejects a test message to an unsubscribed address and marks the contact', async () => {
    const phone = await launchOnboardedPhone();
    phone.backend.unsubscribedAddresses.add(TOM.email);

    await expect(phone.runtime.api.sendTestMessage(TOM)).rejects.toMatchObject({
      code: 'unsubscribed',
    });

    expect(phone.select(selectAlarmContacts)).toEqual([]);
  });
});
