import { formatCoordinates, formatShortDistance, HOUR_MS, MINUTE_MS } from '@hoofway/core';
import type { RideContent } from './messageContent';
import type { Fact } from './messageCopy';

const TIME_OF_DAY = { hour: '2-digit', minute: '2-digit' } as const;

/** "14:05", in the rider's time zone. */
export function formatTime(timestamp: string, { timeZone }: RideContent): string {
  return new Date(timestamp).toLocaleTimeString('en-GB', { ...TIME_OF_DAY, timeZone });
}

/** "Sat 1 May, 14:05 CEST", in the rider's time zone. */
export function formatDateTime(timestamp: string, { timeZone }: RideContent): string {
  return new Date(timestamp).toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    ...TIME_OF_DAY,
    timeZone,
    timeZoneName: 'short',
  });
}

function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'less than a minute';
  const minutes = `${Math.floor((ageMs % HOUR_MS) / MINUTE_MS)} min`;
  return ageMs < HOUR_MS ? minutes : `${Math.floor(ageMs / HOUR_MS)} h ${minutes}`;
}

function getPositionFacts(content: RideContent): Fact[] {
  const { fix, locationDescription, occurredAt, type, units } = content;
  if (!fix) return [{ label: 'Last position', value: 'The phone has not found its position' }];

  // An alarm that waited for signal can carry a fix from after it was triggered.
  const ageMs = Date.parse(occurredAt) - Date.parse(fix.t);
  const age = `${formatAge(Math.abs(ageMs))} ${ageMs < 0 ? 'after' : 'before'}`;
  const event = type === 'alarm' ? 'the alarm' : 'this notice';
  const accuracy = fix.acc ? `, accurate to about ${formatShortDistance(fix.acc, units)}` : '';
  const coordinates = {
    label: 'Last position',
    value: formatCoordinates(fix),
    note: `From ${formatTime(fix.t, content)}, ${age} ${event}${accuracy}`,
  };
  if (!locationDescription) return [coordinates];
  return [coordinates, { label: 'Where that is', value: locationDescription }];
}

/** What a contact needs in order to look for the rider. */
export function getSearchFacts(content: RideContent): Fact[] {
  const facts = getPositionFacts(content);
  if (content.batteryPct !== null) {
    facts.push({ label: 'Phone battery', value: `${Math.round(content.batteryPct)}%` });
  }
  return facts;
}
