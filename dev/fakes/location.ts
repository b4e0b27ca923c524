import type { LatLon } from '@hoofway/core';
import type { LocationAdapter } from '../../mobile/src/types/adapters';
import type { Fix } from '../../mobile/src/types/models';
import type { AppProcess } from './appProcess';

const DEFAULT_ACCURACY_M = 5;

interface LocationConditions {
  getTimeMs(): number;
  isForeground(): boolean;
  /** False without the permission that the app's current state requires. */
  isLocationAllowed(): boolean;
}

export function createFakeLocation(conditions: LocationConditions) {
  const trackingHandlers = new Set<(fixes: Fix[]) => Promise<void>>();
  const positionListeners = new Set<(fix: Fix) => void>();
  // The system keeps a registered task across launches.
  let isTracking = false;
  let lastFix: Fix | undefined;

  /** Delivers one batch. Resolves when the task handler has settled. */
  async function emitFixes(fixes: Fix[]) {
    lastFix = fixes.at(-1) ?? lastFix;
    if (!conditions.isLocationAllowed()) return;
    if (conditions.isForeground()) {
      fixes.forEach((fix) => positionListeners.forEach((listener) => listener(fix)));
    }
    if (isTracking) await Promise.all([...trackingHandlers].map((handler) => handler(fixes)));
  }

  return {
    isTracking: () => isTracking,
    emitFixes,
    /** Delivers one fix that defaults to the clock's time and an accuracy of 5 m. */
    emitPosition: (position: LatLon & Partial<Fix>) =>
      emitFixes([
        {
          timestampMs: conditions.getTimeMs(),
          acc: DEFAULT_ACCURACY_M,
          headingDeg: null,
          speedMps: null,
          ...position,
        },
      ]),
    createAdapter: (process: AppProcess): LocationAdapter => ({
      startTracking: process.guardAsync(() => {
        if (!conditions.isForeground()) {
          throw new Error('startTracking was called in the background, which Android refuses.');
        }
        if (!conditions.isLocationAllowed()) {
          throw new Error('startTracking requires the location permission and location services.');
        }
        isTracking = true;
      }),
      stopTracking: process.guardAsync(() => {
        isTracking = false;
      }),
      subscribeToTracking: (handler) => process.addSubscription(trackingHandlers, handler),
      watchPosition(listener) {
        if (lastFix && conditions.isLocationAllowed()) listener(lastFix);
        return process.addSubscription(positionListeners, listener);
      },
    }),
  };
}
