import type { LatLon } from '@hoofway/core';
import type { router } from 'expo-router';
import type { Permissions } from '../../mobile/src/types/adapters';
import type { Runtime } from '../../mobile/src/types/runtime';
import type { SeedData } from '../demo/seedData';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { Simulator } from './simulator';

export interface PhoneModel {
  width: number;
  height: number;
  insetTop: number;
  insetBottom: number;
}

export const PHONE_MODELS = {
  small: { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  regular: { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
} satisfies Record<string, PhoneModel>;

export interface PhoneOptions {
  serverUrl: string;
  /** The archive in the app's binary. Its URL must change with its content. */
  regionArchiveUrl: string | null;
  model: PhoneModel;
  /** The system's text size setting: 1 is the default, 2 is 200%. */
  fontScale: number;
  /** Simulated seconds per real second. At 0, only `simulator.advance` moves the clock. */
  clockSpeed: number;
  /** Applies when the phone has no saved state. */
  firstLaunch: {
    timeMs: number;
    /** Null: the GPS has no fix. */
    position: LatLon | null;
    permissions: Permissions;
    seedData: SeedData | null;
  };
}

/** What the phone's window offers to the panel and to tests. */
export interface PhoneHandle {
  device: FakeDevice;
  runtime: Runtime;
  simulator: Simulator;
  router: typeof router;
  pressBackButton(): void;
  killApp(): void;
  saveState(): Promise<void>;
  /** Kills the app and deletes the saved state, so that the next page load is a first launch. */
  eraseState(): Promise<void>;
}

declare global {
  interface Window {
    phoneOptions?: PhoneOptions;
    /** Set once the app has rendered. */
    phone?: PhoneHandle;
  }
}
