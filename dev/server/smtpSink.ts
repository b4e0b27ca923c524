import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { type MessageType, SECOND_MS } from '@hoofway/core';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const DEFAULT_WAIT_TIMEOUT_MS = 20 * SECOND_MS;

export interface ReceivedMessage {
  /** The envelope recipient. */
  to: string;
  subject: string;
  text: string;
  /** Empty for the SMS copy. */
  html: string;
  messageId: string;
  messageType: MessageType;
  /** The URLs in `text`, in order. */
  links: string[];
  receivedAtMs: number;
}

export type MessageFilter = Partial<Pick<ReceivedMessage, 'to' | 'messageType'>>;

/** An error that the sink sends as its SMTP reply. */
export function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

async function parseMessage(stream: Readable, to: string): Promise<ReceivedMessage> {
  const mail = await simpleParser(stream, { skipTextToHtml: true });
  const text = mail.text ?? '';
  return {
    to,
    subject: mail.subject ?? '',
    text,
    html: mail.html || '',
    messageId: mail.messageId ?? '',
    messageType: mail.headers.get('x-hoofway-message-type') as MessageType,
    links: text.match(/https?:\/\/\S+/g) ?? [],
    receivedAtMs: Date.now(),
  };
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export class SmtpSink {
  /** RCPT TO for these addresses gets a 550 reply. */
  readonly refusedAddresses = new Set<string>();
  /** Runs before a message is accepted. It can delay the reply, or reject with an SMTP error. */
  beforeAccept?: (message: ReceivedMessage) => Promise<void>;

  private readonly messages: ReceivedMessage[] = [];
  private readonly events = new EventEmitter().setMaxListeners(0);
  private server?: SMTPServer;
  private port = 0;

  get url(): string {
    return `smtp://${HOST}:${this.port}`;
  }

  /** Listens on a free port the first time, and on the same port after `stop`. */
  async start(): Promise<void> {
    if (this.server) return;
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, callback) => {
        const isRefused = this.refusedAddresses.has(address);
        callback(isRefused ? createSmtpError(550, `No mailbox ${address}`) : undefined);
      },
      onData: (stream, { envelope }, callback) => {
        this.receiveMessage(stream, envelope.rcptTo[0].address).then(() => callback(), callback);
      },
    });
    // A killed client resets its connection, which is no fault of the sink.
    this.server.on('error', () => {});
    const listener = this.server.listen(this.port, HOST);
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(() => resolve()));
  }

  /** Oldest first. */
  getMessages(address?: string): ReceivedMessage[] {
    return this.messages.filter(({ to }) => address === undefined || to === address);
  }

  /** Resolves with the oldest matching message, which may have arrived already. */
  async waitForMessage(
    filter: MessageFilter,
    timeoutMs = DEFAULT_WAIT_TIMEOUT_MS,
  ): Promise<ReceivedMessage> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const message = this.getMessages(filter.to).find(
        ({ messageType }) => !filter.messageType || messageType === filter.messageType,
      );
      if (message) return message;
      await once(this.events, 'message', { signal }).catch(() => {
        throw new Error(`No message matching ${JSON.stringify(filter)} within ${timeoutMs} ms.`);
      });
    }
  }

  private async receiveMessage(stream: Readable, to: string): Promise<void> {
    const message = await parseMessage(stream, to);
    await this.beforeAccept?.(message);
    this.messages.push(message);
    this.events.emit('message');
  }
}
