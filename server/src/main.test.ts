import { rm } from 'node:fs/promises';
import { getTileAt, getTileKey } from '@hoofway/core';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { ensureSampleRegion } from '../../dev/sampleRegion/ensureSampleRegion';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { createTemporaryDatabase, queryDatabase } from '../../dev/server/database';
import { findFreePort } from '../../dev/server/freePort';
import { buildServer, spawnServer, startServerProcess } from '../../dev/server/serverProcess';
import { SmtpSink } from '../../dev/server/smtpSink';
import { startDatabaseProxy } from './testing/databaseProxy';
import { holdMessages } from './testing/holdMessages';
import { createTestRide, sendRequest } from './testing/testRide';
import { EMPTY_REGION_DIRECTORY } from './testing/testServer';

// These tests run the production build in child processes.
const WAIT_OPTIONS = { timeout: 30_000 };

let buildDirectory, database, smtp;
const servers = [];

beforeAll(async () => {
  [buildDirectory, database] = await Promise.all([buildServer(), createTemporaryDatabase()]);
});
beforeEach(async () => {
  smtp = new SmtpSink();
  await smtp.start();
});
afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
  await smtp.stop();
});
afterAll(async () => {
  await rm(buildDirectory, { recursive: true });
  await database.drop();
});

function getEnvironment(overrides) {
  return {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    REGION_DIRECTORY: EMPTY_REGION_DIRECTORY,
    ...overrides,
  };
}

async function startServer(overrides = {}) {
  const server = await startServerProcess(buildDirectory, getEnvironment(overrides));
  servers.push(server);
  return server;
}

function waitUntilOutboxIsEmpty() {
  return vi.waitUntil(async () => {
    const query = "select 1 from deliveries where status = 'queued'";
    return (await queryDatabase(database.url, query)).length === 0;
  }, WAIT_OPTIONS);
}

const getMessageTypes = (address) => smtp.getMessages(address).map((m) => m.messageType);

describe('startup', () => {
  async function readFailure(overrides) {
    const server = await spawnServer(buildDirectory, getEnvironment(overrides));
    return { exitCode: await server.exitCode, lines: server.getOutput().trim().split('\n') };
  }

  it('exits with one line for a missing setting', async () => {
    expect(await readFailure({ SMTP_URL: undefined })).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(/^SMTP_URL is not set/)],
    });
  });

  it('exits with one line, without the password, for an unreachable database', async () => {
    const host = `127.0.0.1:${await findFreePort()}`;
    expect(await readFailure({ DATABASE_URL: `postgres://user:secret@${host}/db` })).toEqual({
      exitCode: 1,
      lines: [
        `Cannot use the PostgreSQL database at DATABASE_URL (${host}/db): connect ECONNREFUSED ${host}.`,
      ],
    });
  });
});

it('runs every worker of the build', async () => {
  const { regionDirectory } = await ensureSampleRegion();
  const { url } = await startServer({ REGION_DIRECTORY: regionDirectory });
  const { start, end } = SAMPLE_LANDMARKS.leftTurn;
  const responses = await Promise.all([
    sendRequest('POST', `${url}/routes`, { body: { start, end } }),
    sendRequest('POST', `${url}/areas/estimates`, { body: { center: start } }),
    fetch(`${url}/places?q=${SAMPLE_LANDMARKS.postalCode.code}`),
    fetch(`${url}/tiles/${getTileKey(getTileAt(start, 15))}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

describe('two processes', () => {
  it('deliver each alarm once when both receive it', async () => {
    const [first, second] = await Promise.all([startServer(), startServer()]);
    const rides = Array.from({ length: 30 }, () => createTestRide(first.url));
    await Promise.all(
      rides.flatMap((ride) => [ride.raiseAlarm(), createTestRide(second.url, ride).raiseAlarm()]),
    );
    await waitUntilOutboxIsEmpty();

    const recipients = smtp.getMessages().map(({ to }) => to);
    expect(recipients.toSorted()).toEqual(rides.map(({ email }) => email).toSorted());
  });

  it('hand over an alarm that one was sending when it was killed', async () => {
    const first = await startServer();
    const hold = holdMessages(smtp);
    const ride = createTestRide(first.url);
    await ride.raiseAlarm();
    await vi.waitUntil(() => hold.heldMessages.length > 0, WAIT_OPTIONS);
    await startServer();

    await first.stop('SIGKILL');
    await vi.waitUntil(() => hold.heldMessages.length > 1, WAIT_OPTIONS);
    hold.release();
    await waitUntilOutboxIsEmpty();
    const [interrupted, repeated] = hold.heldMessages;
    expect(repeated).toMatchObject({ to: ride.email, messageId: interrupted.messageId });
  });
});

describe('a killed server', () => {
  it('delivers an alarm that it had just answered, after a restart', async () => {
    const server = await startServer();
    await smtp.stop();
    const ride = createTestRide(server.url);
    const { status } = await ride.raiseAlarm();
    await server.stop('SIGKILL');

    await smtp.start();
    await startServer();
    await waitUntilOutboxIsEmpty();
    expect(status).toBe(200);
    expect(getMessageTypes(ride.email)).toEqual(['alarm']);
  });

  it('sends the cancel of an alarm that SMTP accepted at the moment of the crash', async () => {
    const server = await startServer();
    const hold = holdMessages(smtp);
    const ride = createTestRide(server.url);
    await ride.raiseAlarm();
    await vi.waitUntil(() => hold.heldMessages.length > 0, WAIT_OPTIONS);
    await ride.cancelAlarm();
    await server.stop('SIGKILL');
    hold.release();

    await startServer();
    await waitUntilOutboxIsEmpty();
    expect(getMessageTypes(ride.email)).toEqual(['alarm', 'cancel']);
  });
});

it('answers 503 while the database is down, and delivers the repeated alarm', async () => {
  const proxy = await startDatabaseProxy(database.url);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const ride = createTestRide(server.url);
  await ride.put();

  proxy.setAvailable(false);
  expect(await ride.raiseAlarm()).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
  expect((await sendRequest('GET', `${server.url}/health`)).status).toBe(503);
  await vi.waitUntil(() => server.getOutput().includes('Outbox sender failed'), WAIT_OPTIONS);

  proxy.setAvailable(true);
  expect((await ride.raiseAlarm()).status).toBe(200);
  await waitUntilOutboxIsEmpty();
  expect(getMessageTypes(ride.email)).toEqual(['alarm']);
  proxy.close();
});

it('survives the loss of the database in the middle of a delivery', async () => {
  const proxy = await startDatabaseProxy(database.url);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const hold = holdMessages(smtp);
  const ride = createTestRide(server.url);
  await ride.raiseAlarm();
  await vi.waitUntil(() => hold.heldMessages.length > 0, WAIT_OPTIONS);

  proxy.setAvailable(false);
  hold.reject(new Error('Try again later'));
  await vi.waitUntil(() => server.getOutput().includes('SMTP attempt failed'), WAIT_OPTIONS);
  proxy.setAvailable(true);
  await waitUntilOutboxIsEmpty();
  expect(getMessageTypes(ride.email)).toEqual(['alarm']);
  proxy.close();
});

it('finishes the message in progress on SIGTERM, and exits with 0', async () => {
  const server = await startServer();
  const hold = holdMessages(smtp);
  const ride = createTestRide(server.url);
  await ride.raiseAlarm();
  await vi.waitUntil(() => hold.heldMessages.length > 0, WAIT_OPTIONS);

  const exitCode = server.stop('SIGTERM');
  await vi.waitUntil(() => server.getOutput().includes('Shutting down'), WAIT_OPTIONS);
  hold.release();
  expect(await exitCode).toBe(0);
  const query = 'select status from deliveries where address = $1';
  expect(await queryDatabase(database.url, query, [ride.email])).toEqual([{ status: 'sent' }]);
});

it('logs JSON lines without tokens, device ids, names, positions or addresses', async () => {
  const server = await startServer({ LOG_LEVEL: 'debug' });
  const ride = createTestRide(server.url);
  smtp.refusedAddresses.add(ride.email);
  await ride.raiseAlarm();
  await ride.put({ startedAt: 'Anna' });
  await ride.get('unknown');
  await ride.get('%zz');
  await sendRequest('GET', `${server.url}/places?q=Anna&lat=48.61234&lon=8.85678`);
  await waitUntilOutboxIsEmpty();
  await server.stop();

  const output = server.getOutput();
  const entries = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ msg: 'SMTP attempt failed' }));
  for (const secret of [ride.token, ride.deviceId, ride.email, 'Anna', '48.61234']) {
    expect(output).not.toContain(secret);
  }
});
