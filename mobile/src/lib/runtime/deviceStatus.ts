import { selectBattery, setBattery, setPermissions } from '../../store/deviceSlice';
import { selectActiveRideId } from '../../store/rideSelectors';
import { selectSettings } from '../../store/settingsSlice';
import { isBatteryLow } from '../readiness/rideReadiness';
import type { Services } from './services';
import { runIgnoringErrors } from './signals';

function warnOfLowBattery({ store, signals }: Services): void {
  const title = 'Your battery is low';
  const body = 'The alarm and your live position stop when it runs out.';
  const { voice, volume } = selectSettings(store.getState());
  if (voice) signals.queueSpeech(`${title}. ${body}`, volume);
  signals.showReminder({ id: 'lowBattery', title, body });
}

/** Reads permissions and battery into the store. A value that cannot be read stays as it was. */
export async function refreshDeviceStatus(services: Services): Promise<void> {
  const { adapters, store } = services;
  await Promise.all([
    runIgnoringErrors(async () => {
      store.dispatch(setPermissions(await adapters.permissions.getPermissions()));
    }),
    runIgnoringErrors(async () => {
      const battery = await adapters.battery.getStatus();
      const previous = selectBattery(store.getState());
      store.dispatch(setBattery(battery));
      const hasBecomeLow = previous !== null && !isBatteryLow(previous) && isBatteryLow(battery);
      if (hasBecomeLow && selectActiveRideId(store.getState()) !== null) warnOfLowBattery(services);
    }),
  ]);
}
