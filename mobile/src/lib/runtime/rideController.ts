import { addRideSummary } from '../../store/historySlice';
import { queueAlarm, queueCancel, reviseUpload } from '../../store/outboxSlice';
import { finishRecording, updateRecording, type RideIdentity } from '../../store/recordingSlice';
import {
  selectActiveRide,
  selectActiveUpload,
  selectRideIdentity,
} from '../../store/rideSelectors';
import { selectOrphanedAlarms } from '../../store/serverAlarmsSlice';
import { setActiveRoute } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import type { RideSummary, RouteDetails } from '../../types/models';
import { reduceRide, restoreRide, startRide } from '../ride/engine';
import type { RideContext, RideEffect, RideEvent, RideTransition } from '../ride/events';
import { getElapsedMs } from '../ride/rideView';
import type { PersistedRide, TransientState } from '../ride/state';
import type { SyncQueues } from '../sync/syncQueues';
import { findRoute } from './findRoute';
import type { Services } from './services';
import { runIgnoringErrors } from './signals';

/** Neither promise rejects. */
export interface EventResult {
  /** Resolves once the event's changes are written. */
  stored: Promise<void>;
  /** Resolves once the requests and route searches that followed have also ended. */
  settled: Promise<void>;
}

export type RideController = ReturnType<typeof createRideController>;

/** Feeds events to the ride engine, keeps its state in the store and runs its effects. */
export function createRideController(services: Services, syncQueues: SyncQueues) {
  const { adapters, store, rideStorage, routeTable, signals } = services;
  /** Null while the engine is not running: without a ride, and until a stored ride is restored. */
  let transient: TransientState | null = null;

  function getContext(): RideContext {
    return {
      nowMs: adapters.clock.getTimeMs(),
      settings: selectSettings(store.getState()),
      createAlarmId: () => adapters.random.createUuid(),
    };
  }

  function finishRide(identity: RideIdentity, ride: PersistedRide): void {
    const summary: RideSummary = {
      ...identity,
      startedAt: new Date(ride.startedAtMs).toISOString(),
      endedAt: new Date(ride.clockMs).toISOString(),
      durationMs: getElapsedMs(ride, ride.clockMs),
      distanceM: ride.track.distanceM,
      pointCount: ride.track.pointCount,
      shareToken: selectActiveUpload(store.getState())!.shareToken,
    };
    transient = null;
    // History first, so that a screen that sees the ride end also finds its summary.
    store.dispatch(addRideSummary(summary));
    store.dispatch(reviseUpload({ rideId: identity.id, summary }));
    store.dispatch(finishRecording(summary));
  }

  /** Applies the effects that change the store. They are written together with the ride. */
  function dispatchEffect(rideId: string, effect: RideEffect): void {
    switch (effect.type) {
      case 'storeRoute':
        store.dispatch(setActiveRoute(effect.route));
        store.dispatch(reviseUpload({ rideId }));
        break;
      case 'sendAlarm': {
        const { alarmId, reason, triggeredAtMs } = effect.alarm;
        const triggeredAt = new Date(triggeredAtMs).toISOString();
        store.dispatch(queueAlarm({ rideId, details: { alarmId, reason, triggeredAt } }));
        break;
      }
      case 'cancelAlarm':
        store.dispatch(queueCancel({ rideId, alarmId: effect.alarmId }));
        break;
      case 'phaseChanged':
        syncQueues.makeUploadsDue();
        break;
    }
  }

  async function storeEffects(rideId: string, effects: RideEffect[]): Promise<void> {
    if (effects.length === 0) return;
    for (const effect of effects) {
      if (effect.type !== 'storeRoute') continue;
      await runIgnoringErrors(() => routeTable.replaceRideRoute(rideId, effect.route));
    }
    await rideStorage.saveChanges();
    if (effects.some((effect) => effect.type === 'phaseChanged' && effect.phase === 'finished')) {
      await runIgnoringErrors(() => routeTable.deleteRideRoute(rideId));
    }
  }

  async function answerRouteRequests(rideId: string, effects: RideEffect[]): Promise<void> {
    for (const effect of effects) {
      if (effect.type !== 'findRoute') continue;
      const answer = await findRoute(services, rideId, effect);
      if (selectRideIdentity(store.getState())?.id === rideId) await handleEvent(answer).settled;
    }
  }

  function applyTransition(
    identity: RideIdentity,
    { state, effects }: RideTransition,
  ): EventResult {
    const rideId = identity.id;
    transient = state.transient;
    effects.forEach(signals.playEffect);
    const newPoints = effects.flatMap((effect) =>
      effect.type === 'storePoint' ? [{ rideId, index: effect.index, point: effect.point }] : [],
    );
    store.dispatch(updateRecording({ ride: state.ride, newPoints }));
    for (const effect of effects) dispatchEffect(rideId, effect);
    if (state.ride.phase === 'finished') finishRide(identity, state.ride);

    const stored = storeEffects(rideId, effects);
    const followUps = [
      stored.then(syncQueues.sendDueRequests),
      answerRouteRequests(rideId, effects),
    ];
    return { stored, settled: Promise.all(followUps).then(() => undefined) };
  }

  /** Runs the engine synchronously. Without an active ride it only sends what is due. */
  function handleEvent(event: RideEvent): EventResult {
    const identity = selectRideIdentity(store.getState());
    const ride = selectActiveRide(store.getState());
    if (!identity || !ride || !transient) {
      return { stored: Promise.resolve(), settled: syncQueues.sendDueRequests() };
    }
    return applyTransition(identity, reduceRide({ ride, transient }, event, getContext()));
  }

  return {
    handleEvent,

    /** Returns the active ride to the alarm phase if only the server holds its alarm. */
    restoreOrphanedAlarm(): void {
      const state = store.getState();
      const shareToken = selectActiveUpload(state)?.shareToken;
      const orphan = selectOrphanedAlarms(state).find((alarm) => alarm.shareToken === shareToken);
      if (!orphan) return;
      const { alarmId, reason, triggeredAt } = orphan;
      const alarm = { alarmId, reason, triggeredAtMs: Date.parse(triggeredAt) };
      handleEvent({ type: 'restoreAlarm', alarm });
    },

    /** The ride's identity and upload must be in the store. */
    startEngine(
      identity: RideIdentity,
      options: { alarmEnabled: boolean; route: RouteDetails | null },
    ): EventResult {
      return applyTransition(identity, startRide(options, getContext()));
    },

    /** Resolves to true if the store held a ride that the engine was not running. */
    async restoreEngine(): Promise<boolean> {
      const identity = selectRideIdentity(store.getState());
      const storedRide = selectActiveRide(store.getState());
      if (!identity || !storedRide || transient) return false;
      const route = await routeTable.selectRideRoute(identity.id).catch(() => null);
      const ride = await rideStorage.recoverUncountedPoints(identity.id, storedRide);
      const state = restoreRide(ride, route);
      transient = state.transient;
      store.dispatch(setActiveRoute(route));
      store.dispatch(updateRecording({ ride: state.ride, newPoints: [] }));
      return true;
    },
  };
}
