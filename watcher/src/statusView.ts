import { formatShortDistance, getDistanceQuantity, type LiveRide } from '@hoofway/core';
import { getElement, setText, setVisible } from './dom';
import { formatTimeOfDay } from './format';
import { describeSafetyAlarm, type RideStatus } from './rideStatus';

export function renderStatus({ tone, badge, headline, detail }: RideStatus): void {
  getElement('page').dataset.tone = tone;
  setText('badge', badge);
  setText('headline', headline);
  setText('detail', detail);
  document.title = `${headline} · Hoofway`;
}

function describeAccuracy({ t, acc, units }: LiveRide): string {
  if (t === null || acc === null) return '';
  return `Position from ${formatTimeOfDay(t)}, accurate to ${formatShortDistance(acc, units)}.`;
}

export function renderDetails(ride: LiveRide): void {
  const distance = getDistanceQuantity(ride.distanceM, ride.units);
  const isFinished = ride.endedAt !== null;
  setVisible('details', true);
  setText('started', formatTimeOfDay(ride.startedAt));
  setText('distance', distance.value);
  setText('distance-unit', distance.unit);
  setVisible('battery-figure', ride.batteryPct !== null && !isFinished);
  setText('battery', String(Math.round(ride.batteryPct ?? 0)));
  setVisible('safety', !ride.alarm && !isFinished);
  setText('safety-text', describeSafetyAlarm(ride));
  setText('accuracy', describeAccuracy(ride));
}
