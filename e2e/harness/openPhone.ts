import type { LatLon } from '@hoofway/core';
import type { SeedData } from '../../dev/demo/seedData';
import { GRANTED_PERMISSIONS, UNDETERMINED_PERMISSIONS } from '../../dev/fakes/permissions';
import { PHONE_MODELS, type PhoneModel, type PhoneOptions } from '../../dev/preview/types';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import type { Permissions } from '../../mobile/src/types/adapters';
import type { Environment } from './environment';
import { PhoneDriver } from './phoneDriver';

const ACTION_TIMEOUT_MS = 30_000;
const SAMPLE_TIME_ZONE = 'Europe/Dublin';

export interface PhoneSetup {
  /** Null is a fresh install, on which no permission has been requested. */
  seedData: SeedData | null;
  /** Defaults to the sample region's stable. Null: the GPS has no fix. */
  position?: LatLon | null;
  permissions?: Partial<Permissions>;
  /** Default true. */
  hasBundledRegion?: boolean;
  model?: PhoneModel;
  fontScale?: number;
  deviceScaleFactor?: number;
}

function createPhoneOptions(environment: Environment, setup: PhoneSetup): PhoneOptions {
  const { seedData, position = SAMPLE_LANDMARKS.stable, hasBundledRegion = true } = setup;
  const permissions = seedData ? GRANTED_PERMISSIONS : UNDETERMINED_PERMISSIONS;
  return {
    serverUrl: environment.server.url,
    regionArchiveUrl: hasBundledRegion ? environment.regionArchiveUrl : null,
    model: setup.model ?? PHONE_MODELS.regular,
    fontScale: setup.fontScale ?? 1,
    clockSpeed: 0,
    firstLaunch: {
      timeMs: environment.server.clock.now(),
      position,
      permissions: { ...permissions, ...setup.permissions },
      seedData,
    },
  };
}

/** The server's threads compile their sources first, which can outlast the app's request timeout. */
async function waitForPlanningThreads(serverUrl: string) {
  await Promise.all([
    fetch(`${serverUrl}/places?q=`),
    fetch(`${serverUrl}/routes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(SAMPLE_LANDMARKS.leftTurn),
    }),
  ]);
}

/** Launches the app in a new browser context, with a clock that moves only on command. */
export async function openPhone(environment: Environment, setup: PhoneSetup) {
  const options = createPhoneOptions(environment, setup);
  const context = await environment.browser.newContext({
    baseURL: environment.previewUrl,
    viewport: { width: options.model.width, height: options.model.height },
    deviceScaleFactor: setup.deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: SAMPLE_TIME_ZONE,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in `__name`, also those that `evaluate` sends to the page.
  await context.addInitScript('window.__name = (target) => target');
  await context.addInitScript(`window.phoneOptions = ${JSON.stringify(options)}`);

  const phone = new PhoneDriver(await context.newPage());
  await Promise.all([phone.launch(), waitForPlanningThreads(options.serverUrl)]);
  return phone;
}
