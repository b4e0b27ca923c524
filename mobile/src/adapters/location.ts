import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../constants/theme';
import type { LocationAdapter } from '../types/adapters';
import type { Fix } from '../types/models';

const TASK_NAME = 'ride-tracking';

// No distance filter and no automatic pause: either starves a stationary phone of callbacks.
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 1_000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Hoofway is recording your ride',
    notificationBody: 'Tap to open the map.',
    notificationColor: colors.accent,
    killServiceOnDestroy: false,
  },
};

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2_000,
  distanceInterval: 3,
  mayShowUserSettingsDialog: false,
};

/** iOS reports an unknown heading, speed or accuracy as a negative number. */
function toMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
    acc: toMeasurement(coords.accuracy),
    headingDeg: toMeasurement(coords.heading),
    speedMps: toMeasurement(coords.speed),
  };
}

/** Call it while the entry file loads: an event for an undefined task unregisters the task. */
export function createLocationAdapter(): LocationAdapter {
  const handlers = new Set<(fixes: Fix[]) => Promise<void>>();

  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      // An error event has no locations. Its empty batch still lets the ride check its deadlines.
      const fixes = data?.locations?.map(toFix) ?? [];
      await Promise.all([...handlers].map((handler) => handler(fixes)));
    },
  );

  return {
    // Repeated for a registered task too, which restarts a foreground service that was stopped.
    startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS),
    async stopTracking() {
      const isRegistered = await TaskManager.isTaskRegisteredAsync(TASK_NAME);
      if (isRegistered) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
    subscribeToTracking(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    watchPosition(listener) {
      // Rejects without the permission or with location switched off, which the screens explain.
      const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
        listener(toFix(location)),
      ).catch(() => null);
      return () => void subscription.then((watch) => watch?.remove());
    },
  };
}
