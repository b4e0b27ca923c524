import { formatCoordinates, type LatLon } from '@hoofway/core';
import { formatContactNames } from '../../lib/contacts/contactNames';
import type { AlarmStatus } from '../../store/rideSelectors';

export const ALARM_HEADLINES: Record<AlarmStatus['stage'], string> = {
  waitingForSignal: 'Waiting for signal',
  notDelivered: 'Not delivered yet',
  sent: 'Alarm sent',
  noRecipient: 'Alarm not sent',
};

const STAGE_DESCRIPTIONS: Record<AlarmStatus['stage'], string> = {
  waitingForSignal: 'We keep trying. A text or a call may get through sooner.',
  notDelivered: 'We keep trying. You can also text or call.',
  sent: 'Nobody has answered yet.',
  noRecipient: 'None of your contacts can be reached. Text them or call for help.',
};

export function describeAlarmStatus({ stage, recipients }: AlarmStatus): string {
  const acknowledgedContacts = recipients
    .filter(({ status }) => status === 'acknowledged')
    .map(({ contact }) => contact);
  if (acknowledgedContacts.length === 0) return STAGE_DESCRIPTIONS[stage];
  return `${formatContactNames(acknowledgedContacts)} ${acknowledgedContacts.length === 1 ? 'is' : 'are'} on the way.`;
}

export function createAlarmSms(
  riderName: string,
  position: LatLon | null,
  shareLink: string | null,
): string {
  return [
    `This is ${riderName}. I need help on my ride.`,
    position && `I am at ${formatCoordinates(position)}.`,
    shareLink,
  ]
    .filter(Boolean)
    .join(' ');
}
