import type { LatLon } from '@hoofway/core';
import { addUpload, queueOrphanCancel, reviseUpload } from '../../store/outboxSlice';
import { selectStable } from '../../store/profileSlice';
import { setRideIdentity } from '../../store/recordingSlice';
import { selectActiveRide, selectActiveRideId } from '../../store/rideSelectors';
import { selectOrphanedAlarms } from '../../store/serverAlarmsSlice';
import { setResumePromptPending } from '../../store/sessionSlice';
import type { RideCommands } from '../../types/runtime';
import type { RideEvent } from '../ride/events';
import { createToken } from '../storage/token';
import { getRideDetails } from '../sync/requests';
import { ORPHANED_ALARM_NOTIFICATION_ID } from '../sync/responses';
import type { SyncQueues } from '../sync/syncQueues';
import type { Lifecycle } from './lifecycle';
import type { RideController } from './rideController';
import type { Services } from './services';

const RETURN_REMINDER_ID = 'expectedReturn';

export function createRideCommands(
  { adapters, store, rideStorage, signals }: Services,
  syncQueues: SyncQueues,
  controller: RideController,
  lifecycle: Lifecycle,
): RideCommands {
  const getActiveRideId = () => selectActiveRideId(store.getState());

  function getStable(): LatLon {
    const stable = selectStable(store.getState());
    if (!stable) throw new Error('Home to stable requires stableLat and stableLon.');
    return stable;
  }

  async function sendCommand(event: RideEvent): Promise<void> {
    await lifecycle.ready;
    await controller.handleEvent(event).stored;
  }

  return {
    async startRide({ plan, alarmEnabled }) {
      // An unread ride key may hold an unfinished ride, and would block this ride's writes.
      await lifecycle.retryFailedReads();
      if (getActiveRideId() !== null) return;
      const stable = plan.type === 'home' ? getStable() : null;
      const { route = null, routeId = null, routeName = null } = plan.type === 'route' ? plan : {};
      const identity = { id: adapters.random.createUuid(), routeId, routeName };
      const details = getRideDetails(store.getState(), {
        startedAt: new Date(adapters.clock.getTimeMs()).toISOString(),
        timeZone: adapters.locale.getTimeZone(),
        alarmEnabled,
      });
      const shareToken = createToken(adapters.random);
      store.dispatch(addUpload({ rideId: identity.id, shareToken, details }));
      store.dispatch(setRideIdentity(identity));
      const results = [controller.startEngine(identity, { alarmEnabled, route })];
      if (stable) results.push(controller.handleEvent({ type: 'navigateHome', stable }));
      await Promise.all([
        rideStorage.saveChanges(),
        lifecycle.updateSensors(),
        ...results.map(({ stored }) => stored),
      ]);
    },

    async endRide() {
      const rideId = getActiveRideId();
      if (rideId === null) throw new Error('endRide requires an active ride.');
      await sendCommand({ type: 'end' });
      if (getActiveRideId() === rideId) {
        throw new Error(
          `endRide is unavailable in phase ${selectActiveRide(store.getState())?.phase}.`,
        );
      }
      signals.cancelNotification(RETURN_REMINDER_ID);
      return rideId;
    },

    // A rider who presses "Resume ride" expects recording and the alarm, also after a pause.
    dismissResumePrompt() {
      store.dispatch(setResumePromptPending(false));
      return sendCommand({ type: 'resume' });
    },

    async setExpectedReturn(expectedReturnAtMs) {
      const rideId = getActiveRideId();
      if (rideId === null) return;
      store.dispatch(reviseUpload({ rideId, expectedReturnAtMs }));
      signals.cancelNotification(RETURN_REMINDER_ID);
      if (expectedReturnAtMs !== null) {
        signals.showReminder({
          id: RETURN_REMINDER_ID,
          title: 'You planned to be back by now',
          body: 'Change your return time or end the ride, or your contacts are told in 15 minutes.',
          triggerAtMs: expectedReturnAtMs,
        });
      }
      await rideStorage.saveChanges();
      syncQueues.makeUploadsDue();
      void syncQueues.sendDueRequests();
    },

    // Contacts are told of a cancel only when no other alarm of the ride is open.
    async cancelAlarm() {
      for (const { alarmId, shareToken } of selectOrphanedAlarms(store.getState())) {
        store.dispatch(queueOrphanCancel({ alarmId, shareToken }));
      }
      signals.cancelNotification(ORPHANED_ALARM_NOTIFICATION_ID);
      await sendCommand({ type: 'cancelAlarm' });
      await rideStorage.saveChanges();
    },

    pauseRide: () => sendCommand({ type: 'pause' }),
    resumeRide: () => sendCommand({ type: 'resume' }),
    navigateHome: async () => sendCommand({ type: 'navigateHome', stable: getStable() }),
    confirmOk: () => sendCommand({ type: 'confirmOk', alarmId: null }),
    raiseManualAlarm: () => sendCommand({ type: 'raiseManualAlarm' }),
  };
}
