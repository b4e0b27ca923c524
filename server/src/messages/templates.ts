import { formatCoordinates, getEmergencyNumber } from '@hoofway/core';
import { formatDateTime, formatTime, getSearchFacts } from './facts';
import type { AlarmCause, MessageContent, RideContent } from './messageContent';
import type { MessageCopy } from './messageCopy';

function getCallStep({ riderName, riderPhone }: RideContent): string {
  return riderPhone ? `Call ${riderName} on ${riderPhone}.` : `Call ${riderName}.`;
}

function getEmergencyCall({ country }: RideContent): string {
  return country ? `call ${getEmergencyNumber(country)}` : 'call the emergency number';
}

function getPositionSummary({ fix }: RideContent): string {
  return fix ? `Last position ${formatCoordinates(fix)}.` : 'Position unknown.';
}

function createLinkCopy(content: RideContent): MessageCopy {
  const { riderName, occurredAt, expectedReturnAt, alarmEnabled } = content;
  const headline = `${riderName} has started a ride`;
  const facts = [{ label: 'Started', value: formatDateTime(occurredAt, content) }];
  if (expectedReturnAt) {
    facts.push({ label: 'Expected back', value: formatDateTime(expectedReturnAt, content) });
  }
  facts.push({ label: 'Safety alarm', value: alarmEnabled ? 'On' : 'Off for this ride' });
  return {
    tone: 'neutral',
    label: 'Live link',
    subject: headline,
    headline,
    paragraphs: [
      'Follow along on the live map. You need no app or account, and the link stops updating when the ride ends.',
    ],
    linkLabel: 'Follow the ride',
    facts,
    summary: `${headline}.`,
  };
}

function describeAlarmCause(content: RideContent): string {
  const { riderName, alarmCause = 'inactivity' } = content;
  const descriptions: Record<AlarmCause, string> = {
    manual: `${riderName} pressed SOS while out riding.`,
    inactivity: `${riderName} stopped moving while out riding and did not answer when the phone asked if all was well.`,
    silence: `${riderName} stopped moving while out riding. The phone asked if all was well, and no answer has reached us.`,
  };
  return descriptions[alarmCause];
}

function createAlarmCopy(content: RideContent): MessageCopy {
  const headline = `${content.riderName} may need help`;
  return {
    tone: 'alarm',
    label: 'Alarm',
    subject: `ALARM: ${headline}`,
    headline,
    paragraphs: [describeAlarmCause(content)],
    linkLabel: 'Open the live map',
    facts: [
      { label: 'Alarm raised', value: formatDateTime(content.occurredAt, content) },
      ...getSearchFacts(content),
    ],
    advice: {
      title: 'What to do',
      steps: [
        getCallStep(content),
        `If there is no answer, ${getEmergencyCall(content)} and pass on what this message says.`,
        'If you set out yourself, open the live map and tap "I\'m on my way".',
      ],
    },
    summary: `ALARM ${formatTime(content.occurredAt, content)}: ${headline}. ${getPositionSummary(content)}`,
  };
}

function createCancelCopy(content: RideContent): MessageCopy {
  const { riderName, occurredAt } = content;
  const headline = `${riderName} cancelled the alarm`;
  return {
    tone: 'neutral',
    label: 'Alarm cancelled',
    subject: headline,
    headline,
    paragraphs: [
      `An alarm was raised during ${riderName}'s ride, and it has now been cancelled on ${riderName}'s phone.`,
      `If you have already called for help, let them know. If you are unsure, call ${riderName}.`,
    ],
    linkLabel: 'Open the live map',
    facts: [{ label: 'Cancelled', value: formatDateTime(occurredAt, content) }],
    summary: `${headline} at ${formatTime(occurredAt, content)}.`,
  };
}

/** The parts that the two warnings of the watchdog share. */
function createNoticeCopy(
  content: RideContent,
  headline: string,
  explanation: string,
): MessageCopy {
  const { riderName, lastHeartbeatAt, expectedReturnAt, isPaused } = content;
  const facts = [{ label: 'Last signal', value: formatDateTime(lastHeartbeatAt, content) }];
  if (expectedReturnAt) {
    facts.push({ label: 'Expected back', value: formatDateTime(expectedReturnAt, content) });
  }
  const pauseNote = `The ride was paused at the last signal. ${riderName} may have ridden on since.`;
  return {
    tone: 'caution',
    label: 'Notice, not an alarm',
    subject: headline,
    headline,
    paragraphs: isPaused ? [explanation, pauseNote] : [explanation],
    linkLabel: 'Open the live map',
    facts: [...facts, ...getSearchFacts(content)],
    advice: {
      title: 'What to do',
      steps: [
        getCallStep(content),
        'Check the live map for a newer position.',
        `If you cannot reach ${riderName} and are worried, go to the last position or ${getEmergencyCall(content)}.`,
      ],
    },
    summary: `${headline}. ${getPositionSummary(content)}`,
  };
}

function createSignalLostCopy(content: RideContent): MessageCopy {
  return createNoticeCopy(
    content,
    `No signal from ${content.riderName}'s phone`,
    `The phone has not been in touch since ${formatTime(content.lastHeartbeatAt, content)}. Often that is poor reception or a flat battery, but it also means that the phone cannot send an alarm.`,
  );
}

function createLateReturnCopy(content: RideContent): MessageCopy {
  return createNoticeCopy(
    content,
    `${content.riderName} is later than planned`,
    `${content.riderName} planned to be back by now and has not ended the ride.`,
  );
}

/** Reports only what the server knows: a signal says nothing about the rider's condition. */
function createSignalRestoredCopy(content: RideContent): MessageCopy {
  const { riderName, occurredAt, hasEnded } = content;
  const headline = hasEnded
    ? `${riderName} has ended the ride`
    : `${riderName}'s phone has signal again`;
  return {
    tone: 'neutral',
    label: hasEnded ? 'Ride ended' : 'Signal is back',
    subject: headline,
    headline,
    paragraphs: [
      hasEnded
        ? `${riderName}'s phone is back in touch and reports that the ride was ended.`
        : `The live map is updating again. To know how ${riderName} is, please call.`,
    ],
    linkLabel: 'Open the live map',
    facts: [{ label: 'Back in touch', value: formatDateTime(occurredAt, content) }],
    summary: `${headline}.`,
  };
}

function createTestCopy(riderName: string): MessageCopy {
  return {
    tone: 'neutral',
    label: 'Test, nothing has happened',
    subject: `TEST: a sample alarm from ${riderName}`,
    headline: `${riderName} is testing the riding alarm`,
    paragraphs: [
      `This is only a test. ${riderName} chose you as an emergency contact in Hoofway, which raises an alarm when a rider stops moving and does not answer.`,
    ],
    facts: [
      { label: 'A real alarm says', value: `ALARM: ${riderName} may need help` },
      { label: 'And gives you', value: 'The last position, a live map and what to do' },
    ],
    advice: {
      title: 'Make sure that you would notice one',
      steps: [
        'Add this sender to your contacts, so that an alarm does not land in spam.',
        'Allow notifications for mail from this sender, even on silent.',
        `Tell ${riderName} that this test arrived.`,
      ],
    },
    summary: `TEST: ${riderName} is testing the riding alarm. Nothing has happened.`,
  };
}

const RIDE_TEMPLATES: Record<RideContent['type'], (content: RideContent) => MessageCopy> = {
  link: createLinkCopy,
  alarm: createAlarmCopy,
  cancel: createCancelCopy,
  signalLost: createSignalLostCopy,
  signalRestored: createSignalRestoredCopy,
  lateReturn: createLateReturnCopy,
};

export function createMessageCopy(content: MessageContent): MessageCopy {
  if (content.type === 'test') return createTestCopy(content.riderName);
  return RIDE_TEMPLATES[content.type](content);
}

export function createFooterCopy(riderName: string): string {
  return `You get this because ${riderName} added you as a contact in Hoofway. If you unsubscribe, you get no more messages from any rider, including alarms.`;
}
