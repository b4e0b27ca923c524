import { MINUTE_MS, SECOND_MS } from '@hoofway/core';
import {
  markStoreLoaded,
  selectAreaStatus,
  selectIsOnline,
  selectIsStoreLoaded,
  selectStorageStatus,
  setIsOnline,
} from '../../store/deviceSlice';
import { addRideSummary } from '../../store/historySlice';
import { PERSISTED_KEYS } from '../../store/persistConfig';
import { createProfile, selectProfile, setDeviceToken } from '../../store/profileSlice';
import {
  selectActiveRide,
  selectActiveRideId,
  selectPendingSummaries,
} from '../../store/rideSelectors';
import { selectReportedAlarms } from '../../store/serverAlarmsSlice';
import { setResumePromptPending, setSyncStatus } from '../../store/sessionSlice';
import { subscribeToChanges } from '../../store/subscribeToChanges';
import type { NotificationResponse } from '../../types/adapters';
import type { Fix } from '../../types/models';
import type { RideEvent } from '../ride/events';
import { createIntervalSchedule } from '../sync/intervalSchedule';
import type { SyncQueues } from '../sync/syncQueues';
import { refreshDeviceStatus } from './deviceStatus';
import type { RideController } from './rideController';
import { createSensors } from './sensors';
import type { Services } from './services';
import { runIgnoringErrors } from './signals';

const READ_RETRY_INTERVAL_MS = 15 * SECOND_MS;
const DEVICE_STATUS_INTERVAL_MS = MINUTE_MS;

/** Gives the profile its id and push token, on a first launch and after all data is deleted. */
export function initializeProfile({ adapters, store }: Services): void {
  if (selectProfile(store.getState()).id === '') {
    const createdAt = new Date(adapters.clock.getTimeMs()).toISOString();
    store.dispatch(createProfile({ id: adapters.random.createUuid(), createdAt }));
  }
  void runIgnoringErrors(async () =>
    store.dispatch(setDeviceToken(await adapters.push.register())),
  );
}

export type Lifecycle = ReturnType<typeof startLifecycle>;

/** Loads the stored state, then drives the controller from every source of events on the phone. */
export function startLifecycle(
  services: Services,
  syncQueues: SyncQueues,
  controller: RideController,
) {
  const { adapters, store, persistence, database, deviceIdStore, rideStorage } = services;
  const sensors = createSensors(services);
  const schedule = createIntervalSchedule(adapters.clock);
  /** True from restoring a ride until the rider first has the app on screen. */
  let isAwaitingRider = false;
  let isDisposed = false;

  function handleRiderLaunch(): void {
    if (!isAwaitingRider || !adapters.appState.isForeground()) return;
    isAwaitingRider = false;
    const phase = selectActiveRide(store.getState())?.phase;
    store.dispatch(setResumePromptPending(phase === 'recording' || phase === 'paused'));
    controller.handleEvent({ type: 'appLaunched' });
  }

  /** Completes whatever the previous process left between two writes. */
  async function resumeFromStoredState(): Promise<void> {
    for (const summary of selectPendingSummaries(store.getState())) {
      store.dispatch(addRideSummary(summary));
    }
    initializeProfile(services);
    if (await controller.restoreEngine()) isAwaitingRider = true;
    if (isDisposed) return;
    handleRiderLaunch();
    void rideStorage.saveChanges();
    void sensors.updateSensors();
  }

  async function loadState(): Promise<void> {
    void runIgnoringErrors(() => adapters.audio.configureSession());
    await Promise.all([persistence.loaded, database.checkStatus(), refreshDeviceStatus(services)]);
    await resumeFromStoredState();
    store.dispatch(markStoreLoaded());
    // In the background the first location callback starts the requests and waits for them:
    // Android destroys a headless app 2 s after its last callback, which aborts its requests.
    if (!isDisposed && adapters.appState.isForeground()) void syncQueues.sendDueRequests();
  }

  async function repeatFailedReads(): Promise<void> {
    const state = store.getState();
    if (selectStorageStatus(state) !== 'readFailed') return;
    await Promise.all([
      ...PERSISTED_KEYS.map(persistence.reloadKey),
      selectAreaStatus(state, 'database') === 'readFailed' && database.checkStatus(),
      selectAreaStatus(state, 'deviceId') === 'readFailed' && deviceIdStore.reloadDeviceId(),
    ]);
    await resumeFromStoredState();
  }

  const ready = loadState();
  let lastRead = ready;

  function retryFailedReads(): Promise<void> {
    lastRead = lastRead.then(repeatFailedReads);
    return lastRead;
  }

  const isLoaded = () => selectIsStoreLoaded(store.getState());

  /** Android stops timers in the background, so every event also does the periodic work. */
  async function driveRide(event: RideEvent): Promise<void> {
    if (!isLoaded()) await ready;
    if (isDisposed) return;
    const state = store.getState();
    const jobs = [controller.handleEvent(event).settled, sensors.updateSensors()];
    const isRiding = selectActiveRideId(state) !== null;
    if (isRiding && schedule.claimRun('deviceStatus', DEVICE_STATUS_INTERVAL_MS)) {
      jobs.push(refreshDeviceStatus(services));
    }
    const hasFailedRead = selectStorageStatus(state) === 'readFailed';
    if (hasFailedRead && schedule.claimRun('readRetry', READ_RETRY_INTERVAL_MS)) {
      jobs.push(retryFailedReads());
    }
    await Promise.all(jobs);
  }

  function handleTick(): void {
    if (isLoaded()) void driveRide({ type: 'tick', motionSamples: sensors.takeMotionSamples() });
  }

  function handleAppState(isForeground: boolean): void {
    if (!isForeground || !isLoaded()) return;
    handleRiderLaunch();
    sensors.invalidateTracking();
    void refreshDeviceStatus(services);
    handleTick();
  }

  function handleNetworkState(isOnline: boolean): void {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(setIsOnline(isOnline));
    if (isOnline) {
      syncQueues.makeAllDue();
      if (isLoaded()) void syncQueues.sendDueRequests();
    } else if (selectActiveRideId(store.getState()) !== null) {
      store.dispatch(setSyncStatus('offline'));
    }
  }

  const handleFixes = (fixes: Fix[]) => driveRide({ type: 'fixes', fixes });

  async function handleNotificationResponse({ action, alarmId }: NotificationResponse) {
    await driveRide(action === 'confirmOk' ? { type: 'confirmOk', alarmId } : { type: 'tick' });
    // A tick or the response's other delivery may have started the cancel; neither keeps the
    // app running.
    await syncQueues.waitForAlarmRequests();
  }

  const subscriptions = [
    adapters.location.subscribeToTracking(handleFixes),
    adapters.notifications.subscribeToResponses(handleNotificationResponse),
    adapters.clock.startInterval(handleTick, SECOND_MS),
    adapters.appState.subscribe(handleAppState),
    adapters.network.subscribe(handleNetworkState),
    subscribeToChanges(store, [selectReportedAlarms], controller.restoreOrphanedAlarm),
    sensors.stopMotion,
  ];

  return {
    ready,
    retryFailedReads,
    updateSensors: sensors.updateSensors,
    dispose(): void {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
