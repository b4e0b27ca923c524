import { palette } from '@hoofway/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { Html, html } from '../../server/src/messages/html';
import type { ReceivedMessage, SmtpSink } from './smtpSink';

const REFRESH_INTERVAL_SEC = 3;

const STYLE_SHEET = new Html(`<style>
  body { margin: 0 auto; max-width: 720px; padding: 24px 16px; font: 16px/1.4 system-ui, sans-serif;
    background: ${palette.background}; color: ${palette.textPrimary}; }
  a { display: block; margin-top: 8px; padding: 12px 16px; color: inherit; text-decoration: none;
    background: ${palette.card}; border: 1px solid ${palette.border}; border-radius: 12px; }
  a:hover { background: ${palette.raised}; }
  a.alarm { border-color: ${palette.alarm}; }
  p, small { display: block; color: ${palette.textSecondary}; }
</style>`);

function renderRow({ subject, to, messageType, receivedAtMs }: ReceivedMessage, index: number) {
  return html`<a class="${messageType}" href="/messages/${String(index)}">
    <strong>${subject}</strong>
    <small>To ${to} at ${new Date(receivedAtMs).toLocaleTimeString()}</small>
  </a>`;
}

function renderInbox(messages: ReceivedMessage[]): string {
  const rows = messages.map(renderRow).reverse();
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta http-equiv="refresh" content="${String(REFRESH_INTERVAL_SEC)}" />
      <title>Hoofway dev inbox</title>
      ${STYLE_SHEET}
      <h1>Inbox</h1>
      ${rows.length > 0 ? rows : html`<p>No mail yet. Add a contact and start a ride.</p>`}
    </html>`.markup;
}

/** A web page that lists what `smtp` has received. */
export function createInbox(smtp: SmtpSink): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInbox(smtp.getMessages())),
  );
  app.get('/messages.json', async () => smtp.getMessages());
  app.get<{ Params: { index: string } }>('/messages/:index', (request, reply) => {
    const message = smtp.getMessages()[Number(request.params.index)];
    if (!message) return reply.callNotFound();
    return message.html ? reply.type('text/html; charset=utf-8').send(message.html) : message.text;
  });
  return app;
}
