import path from 'node:path';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { type DevServer, startDevServer } from '../../../dev/server/devServer';
import { createTestRide } from './testRide';

/** Does not exist, which the server takes as no regions. */
export const EMPTY_REGION_DIRECTORY = path.join(import.meta.dirname, 'no-regions');

/** One server on a temporary database for the tests of a file. Its members exist once they run. */
export function setUpTestServer(getOptions = async () => ({})) {
  const helpers = {
    createRide: (options = {}) => createTestRide(server.url, options),

    async advanceTime(durationMs) {
      server.clock.advance(durationMs);
      await server.runBackgroundJobs();
    },

    /** Sends all mail that is due, and returns what `address` has received. */
    async readMessages(address) {
      await server.runBackgroundJobs();
      return server.smtp.getMessages(address);
    },

    async readMessageTypes(address) {
      return (await helpers.readMessages(address)).map((message) => message.messageType);
    },
  };
  const server = helpers as typeof helpers & DevServer;

  beforeAll(async () => {
    const options = { regionDirectory: EMPTY_REGION_DIRECTORY, ...(await getOptions()) };
    Object.assign(server, await startDevServer(options));
  });
  afterEach(async () => {
    server.smtp.beforeAccept = undefined;
    await server.smtp.start();
  });
  afterAll(() => server.close());
  return server;
}
