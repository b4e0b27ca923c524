import { HOUR_MS } from '@hoofway/core';
import type { Fix } from '../../mobile/src/types/models';
import { RideSession, type LoggedEffect } from '../simulation/RideSession';
import { TrackFileError } from './trackFile';

const MAX_DURATION_DAYS = 31;

export type ReplayLine =
  { type: string; elapsedMs: number } | { type: 'summary'; distanceM: number; pointCount: number };

function getEventType(effect: LoggedEffect): string | null {
  if (effect.type === 'storePoint') return 'pointAccepted';
  if (effect.type === 'cancelAlarm') return 'countdownCancelled';
  if (effect.type !== 'phaseChanged') return null;
  if (effect.phase === 'countdown') return 'countdownStarted';
  return effect.phase === 'finished' ? 'rideEnded' : null;
}

/** Rides `fixes` with default settings from the first fix's time, confirming each countdown. */
export function replayFixes(fixes: Fix[]): ReplayLine[] {
  const startMs = fixes[0].timestampMs;
  const maxDurationMs = MAX_DURATION_DAYS * 24 * HOUR_MS;
  const lateIndex = fixes.findIndex(({ timestampMs }) => timestampMs - startMs > maxDurationMs);
  if (lateIndex !== -1) {
    throw new TrackFileError(
      `Fix ${lateIndex + 1} is more than ${MAX_DURATION_DAYS} days after the first; a replay covers one ride.`,
    );
  }

  const session = new RideSession({ startMs, confirmsCountdowns: true });
  session.deliverFixes(fixes);
  session.sendEvent({ type: 'end' });

  const events = session.effects.flatMap((effect) => {
    const type = getEventType(effect);
    return type ? { type, elapsedMs: effect.elapsedMs } : [];
  });
  const { distanceM, pointCount } = session.ride.track;
  return [
    { type: 'rideStarted', elapsedMs: 0 },
    ...events,
    { type: 'summary', distanceM: Number(distanceM.toFixed(1)), pointCount },
  ];
}
