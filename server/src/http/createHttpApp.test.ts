import { once } from 'node:events';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { MAX_REQUESTS_PER_IP_AND_MINUTE } from '../limits/requestLimit';
import { createHttpApp } from './createHttpApp';

let app;
beforeEach(async () => {
  app = await createHttpApp({ logLevel: 'silent', trustProxy: false });
});
afterEach(() => app.close());

it('limits requests per IP, whatever X-Forwarded-For claims', async () => {
  app.get('/', async () => ({}));
  const sendRequest = (index) =>
    app.inject({ url: '/', headers: { 'x-forwarded-for': `192.0.2.${index % 256}` } });
  for (let index = 1; index < MAX_REQUESTS_PER_IP_AND_MINUTE; index++) await sendRequest(index);

  expect((await sendRequest(0)).statusCode).toBe(200);
  const refusal = await sendRequest(1);
  expect([refusal.statusCode, refusal.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
});

it("hides an unexpected error's message from the client", async () => {
  app.get('/', async () => {
    throw new Error('internal detail');
  });
  const response = await app.inject('/');
  expect([response.statusCode, response.json().error.code]).toEqual([500, 'internal_error']);
  expect(response.body).not.toContain('internal detail');
});

it('sends no CORS header', async () => {
  app.get('/', async () => ({}));
  const { headers } = await app.inject({ url: '/', headers: { origin: 'https://example.org' } });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it('answers a request in progress at shutdown, then closes its keep-alive connection', async () => {
  const events = new EventTarget();
  app.get('/', async () => {
    events.dispatchEvent(new Event('request'));
    await once(events, 'closing');
    return { isComplete: true };
  });
  app.addHook('preClose', async () => {
    setTimeout(() => events.dispatchEvent(new Event('closing')), 50);
  });
  const response = fetch(await app.listen({ host: '127.0.0.1', port: 0 }));
  await once(events, 'request');

  await app.close();
  expect(await (await response).json()).toEqual({ isComplete: true });
});
