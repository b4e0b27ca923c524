/**
 * Usage: tsx writeStoreFixture.ts OUTPUT_DIRECTORY
 *
 * Writes the stores of a phone that holds a saved route, an uploaded ride, a ride that ended
 * offline, and a guided ride with a queued alarm. Run it once per released format version.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { updateSettings } from '../../../store/settingsSlice';
import { launchOnboardedPhone } from '../../runtime/testing/testPhone';
import { createCornerRoute } from '../../runtime/testing/testRoutes';
import { DATABASE_NAME } from '../database';

const outputDirectory = process.argv[2];
const phone = await launchOnboardedPhone();
const { store, routes, ride } = phone.runtime;
store.dispatch(updateSettings({ inactivityMin: 15 }));
const route = createCornerRoute();
const { id: routeId, name: routeName } = await routes.saveRoute('Old mill', route);

await phone.startRide();
await phone.rideNorth(5);
await ride.endRide();
await phone.clock.advance(0);

await phone.setOnline(false);
await phone.startRide();
await phone.rideNorth(10);
await ride.endRide();

await phone.startRide({ type: 'route', route, routeId, routeName });
await phone.rideNorth(20);
await ride.raiseManualAlarm();
await phone.clock.advance(0);
phone.runtime.dispose();

const { storage, secureStorage, sqlite } = phone.device.disk.exportStoredData();
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'entries.json'),
  `${JSON.stringify({ storage, secureStorage }, null, 2)}\n`,
);
writeFileSync(path.join(outputDirectory, DATABASE_NAME), sqlite[DATABASE_NAME]);
