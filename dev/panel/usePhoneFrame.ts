import { useLayoutEffect, useRef, useState } from 'react';
import type { SeedData } from '../demo/seedData';
import { GRANTED_PERMISSIONS, UNDETERMINED_PERMISSIONS } from '../fakes/permissions';
import { PHONE_MODELS } from '../preview/types';
import { usePolling } from '../preview/usePolling';
import type { PanelConfig } from './types';

export interface Display {
  modelName: keyof typeof PHONE_MODELS;
  fontScale: number;
}

export type PhoneFrame = ReturnType<typeof usePhoneFrame>;

/** Launches the app in an iframe. A new `launchCount` replaces the iframe and so the process. */
export function usePhoneFrame({ serverUrl, regionArchiveUrl, startPosition }: PanelConfig) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [launchCount, setLaunchCount] = useState(0);
  const [display, setDisplay] = useState<Display>({ modelName: 'regular', fontScale: 1 });
  const [clockSpeed, setClockSpeed] = useState(1);
  const [seedData, setSeedData] = useState<SeedData | null>(null);
  usePolling();
  const phone = iframeRef.current?.contentWindow?.phone;
  const model = PHONE_MODELS[display.modelName];

  useLayoutEffect(() => {
    const permissions = seedData ? GRANTED_PERMISSIONS : UNDETERMINED_PERMISSIONS;
    const position = seedData?.stable ?? startPosition;
    window.phoneOptions = {
      serverUrl,
      regionArchiveUrl,
      model,
      fontScale: display.fontScale,
      clockSpeed,
      firstLaunch: { timeMs: Date.now(), position, permissions, seedData },
    };
  });

  async function relaunch(displayChanges?: Partial<Display>) {
    phone?.killApp();
    await phone?.saveState();
    setDisplay({ ...display, ...displayChanges });
    setLaunchCount(launchCount + 1);
  }

  return {
    iframeRef,
    launchCount,
    phone,
    model,
    display,
    clockSpeed,
    relaunch,
    async reinstall(newSeedData: SeedData | null) {
      await phone?.eraseState();
      setSeedData(newSeedData);
      setLaunchCount(launchCount + 1);
    },
    changeClockSpeed(newClockSpeed: number) {
      setClockSpeed(newClockSpeed);
      phone?.simulator.setClockSpeed(newClockSpeed);
    },
  };
}
