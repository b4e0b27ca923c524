import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, inject } from 'vitest';
import { createDemoContact } from '../../dev/demo/demoData';
import type { SeedData } from '../../dev/demo/seedData';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import type { Assets } from './buildAssets';
import { startEnvironment, type Environment } from './environment';
import { openPhone, type PhoneSetup } from './openPhone';
import type { PhoneDriver } from './phoneDriver';

interface Fixtures {
  assets: Assets;
  environment: Environment;
  server: Environment['server'];
  /** Gets links and alarms at an address that no other test uses. */
  contact: SeedData['contacts'][number];
  /** Anna after onboarding, with the sample region's stable and `contact`. */
  seedData: SeedData;
  /** `setup.seedData` defaults to the `seedData` fixture. An uncaught app error fails the test. */
  launchApp: (setup?: Partial<PhoneSetup>) => Promise<PhoneDriver>;
  /** The app on Home, launched with `seedData`. */
  phone: PhoneDriver;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<Fixtures>({
  assets: [({}, use) => use(inject('assets')), { scope: 'worker' }],
  environment: [
    async ({ assets }, use) => {
      const environment = await startEnvironment(assets);
      await use(environment);
      await environment.close();
    },
    { scope: 'worker' },
  ],
  server: ({ environment }, use) => use(environment.server),
  contact: ({}, use) =>
    use({ ...createDemoContact('Jonas', 0), email: `jonas-${randomUUID()}@example.org` }),
  seedData({ contact }, use) {
    const { lat, lon } = SAMPLE_LANDMARKS.stable;
    const stable = { lat, lon };
    return use({ riderName: 'Anna', stable, contacts: [contact], routes: [], rides: [] });
  },
  async launchApp({ environment, seedData }, use) {
    const phones: PhoneDriver[] = [];
    await use(async (setup) => {
      const phone = await openPhone(environment, { seedData, ...setup });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },
  phone: async ({ launchApp }, use) => use(await launchApp()),
});
