import type { DeliveryRow } from '../database/schema';
import { renderHtml } from './htmlLayout';
import type { Fact, MessageCopy, MessageLinks } from './messageCopy';
import { createFooterCopy, createMessageCopy } from './templates';

export interface RenderedMessage {
  subject: string;
  text: string;
  /** Absent from the SMS copy. */
  html?: string;
}

type MessageSource = Pick<DeliveryRow, 'content' | 'channel' | 'acknowledgementKey'>;

function renderFact({ label, value, note }: Fact): string {
  return note ? `${label}: ${value}\n  ${note}` : `${label}: ${value}`;
}

function renderText(copy: MessageCopy, footer: string, links: MessageLinks): string {
  const { label, headline, paragraphs, linkLabel, facts, advice } = copy;
  const steps = advice?.steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  const sections = [
    `${label}\n${headline}`,
    ...paragraphs,
    links.watchUrl && `${linkLabel}:\n${links.watchUrl}`,
    facts.map(renderFact).join('\n'),
    advice && `${advice.title}\n${steps}`,
    `-- \n${footer}\nUnsubscribe: ${links.unsubscribeUrl}`,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

/** Most important first, because some gateways cut the text after one SMS. */
function renderSms({ summary }: MessageCopy, { watchUrl, unsubscribeUrl }: MessageLinks): string {
  return [summary, watchUrl, `Stop: ${unsubscribeUrl}`].filter(Boolean).join('\n');
}

/** The key goes in the fragment, which browsers do not send, so a link scanner changes nothing. */
function getWatchUrl({ content, acknowledgementKey }: MessageSource, publicUrl: string) {
  if (content.type === 'test') return undefined;
  const fragment = acknowledgementKey ? `#ack=${acknowledgementKey}` : '';
  return `${publicUrl}/watch/${content.token}${fragment}`;
}

export function renderMessage(
  source: MessageSource,
  { publicUrl, unsubscribeUrl }: { publicUrl: string; unsubscribeUrl: string },
): RenderedMessage {
  const copy = createMessageCopy(source.content);
  const links = { watchUrl: getWatchUrl(source, publicUrl), unsubscribeUrl };
  if (source.channel === 'sms') return { subject: 'Hoofway', text: renderSms(copy, links) };

  const footer = createFooterCopy(source.content.riderName);
  return {
    subject: copy.subject,
    text: renderText(copy, footer, links),
    html: renderHtml(copy, footer, links),
  };
}
