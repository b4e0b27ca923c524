import { SECOND_MS } from '@hoofway/core';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';
import type { DeliveryRow } from '../database/schema';
import { renderMessage } from '../messages/renderMessage';

export const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

export interface SendFailure {
  /**
   * `refused` and `deferred` are the 5xx and 4xx replies to this recipient or message.
   * `unreachable` is every fault that would meet any message, such as a failed login.
   */
  kind: 'refused' | 'deferred' | 'unreachable';
  /** For the log. The reply's text is left out, because it usually quotes the address. */
  detail: { name: string; code?: string; command?: string; responseCode?: number };
}

export interface Mailer {
  /** Resolves with null once the SMTP server has accepted the message. */
  send(delivery: DeliveryRow, unsubscribeKey: string): Promise<SendFailure | null>;
  close(): void;
}

function classifyFailure({
  name,
  code,
  command,
  responseCode,
}: SendFailure['detail']): SendFailure {
  const detail = { name, code, command, responseCode };
  const isAboutMessage = command === 'RCPT TO' || command === 'DATA';
  // 421 closes the session, and 530 asks for a login.
  if (!isAboutMessage || !responseCode || responseCode === 421 || responseCode === 530) {
    return { kind: 'unreachable', detail };
  }
  return { kind: responseCode >= 500 ? 'refused' : 'deferred', detail };
}

export function createMailer(config: ServerConfig, maxConnectionCount: number): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    pool: true,
    maxConnections: maxConnectionCount,
    // One immediate retry covers a pooled connection that the server has just closed.
    maxRequeues: 1,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const { hostname } = new URL(config.publicUrl);

  return {
    async send(delivery, unsubscribeKey) {
      const unsubscribeUrl = `${config.publicUrl}/unsubscribe#${unsubscribeKey}`;
      // Rendering is inside `try`, so that one faulty row is postponed and cannot block the queue.
      try {
        await transport.sendMail({
          ...renderMessage(delivery, { publicUrl: config.publicUrl, unsubscribeUrl }),
          from: config.mailFrom,
          to: { name: '', address: delivery.address },
          messageId: `<${delivery.messageId}@${hostname}>`,
          priority: delivery.messageType === 'alarm' ? 'high' : 'normal',
          headers: {
            'Auto-Submitted': 'auto-generated',
            'X-Hoofway-Message-Type': delivery.messageType,
          },
          list: { unsubscribe: unsubscribeUrl },
          signal: AbortSignal.timeout(SMTP_TIMEOUT_MS),
        });
        return null;
      } catch (error) {
        return classifyFailure(error as SendFailure['detail']);
      }
    },
    close: () => transport.close(),
  };
}
