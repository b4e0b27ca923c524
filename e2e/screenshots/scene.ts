import type { Page } from 'playwright-core';
import type { SeedData } from '../../dev/demo/seedData';
import type { Environment } from '../harness/environment';
import type { PhoneSetup } from '../harness/openPhone';
import type { PhoneDriver } from '../harness/phoneDriver';

export interface SceneContext {
  phone: PhoneDriver;
  /** The demo data of this variant, with ordinary or longest names. */
  demoData: SeedData;
  server: Environment['server'];
}

/** One state of one screen. Every `*.scenes.ts` file in this directory exports `scenes`. */
export interface Scene extends Pick<PhoneSetup, 'position' | 'permissions' | 'hasBundledRegion'> {
  /** Kebab case, starting with the screen: `planner-loop-alternatives`. */
  name: string;
  /** Replaces parts of the demo data. Null is a fresh install. */
  seedData?: Partial<SeedData> | null;
  /** The route to open before `run`. */
  url?: string;
  /** Reaches the state and waits until it shows. May return another page to capture. */
  run?: (context: SceneContext) => Promise<Page | void>;
}
