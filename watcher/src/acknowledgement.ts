import type { LiveRide } from '@hoofway/core';
import { getElement, setText, setVisible } from './dom';
import { isUnknownResourceError, postJson } from './http';

const NAME_LIST = new Intl.ListFormat('en-GB');

/** The key is in the fragment of the alarm mail's link; a plain live link has none. */
function getAcknowledgementKey(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get('ack');
}

function describeAcknowledgements(names: string[]): string {
  if (names.length === 0) return '';
  return `${NAME_LIST.format(names)} ${names.length === 1 ? 'is' : 'are'} on the way.`;
}

/** Wires the "I'm on my way" button. `onAcknowledged` runs once the server has confirmed. */
export function createAcknowledgementControl(ridePath: string, onAcknowledged: () => void) {
  const button = getElement<HTMLButtonElement>('acknowledge');
  /** `triggeredAt` of the open alarm, and of the one that this page has acknowledged. */
  let openAlarmAt: string | undefined;
  let acknowledgedAlarmAt: string | undefined;
  let failureMessage = '';

  async function sendAcknowledgement(): Promise<void> {
    const acknowledgementKey = getAcknowledgementKey();
    const alarmAt = openAlarmAt;
    button.disabled = true;
    try {
      await postJson(`${ridePath}/alarm/acknowledgements`, { acknowledgementKey });
      acknowledgedAlarmAt = alarmAt;
      failureMessage = '';
      onAcknowledged();
    } catch (error) {
      failureMessage = isUnknownResourceError(error)
        ? "That didn't go through. Open the link in the newest alarm message."
        : "That didn't go through. Check your connection and try again.";
      setText('acknowledgement', failureMessage);
    }
    button.disabled = false;
  }

  button.addEventListener('click', sendAcknowledgement);

  function renderAcknowledgement({ alarm, latestAlarm }: LiveRide): void {
    openAlarmAt = latestAlarm?.triggeredAt;
    const hasKey = getAcknowledgementKey() !== null;
    setVisible('acknowledge', alarm && hasKey && openAlarmAt !== acknowledgedAlarmAt);
    const message = failureMessage || describeAcknowledgements(latestAlarm?.acknowledgedBy ?? []);
    setText('acknowledgement', alarm ? message : '');
  }

  return { renderAcknowledgement };
}
