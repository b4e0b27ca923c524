import { afterEach, expect, test, vi } from 'vitest';
import { createLiveFeed } from './liveFeed';

function stubResponse(status, body = {}) {
  vi.stubGlobal('fetch', async () => Response.json(body, { status }));
}

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['ride', 200, { riderName: 'Anna' }],
  ['purged', 200, { state: 'finished' }],
  ['unknownLink', 404, {}],
  ['unreachable', 503, {}],
])('the first result is %s for status %i', async (expectedType, status, body) => {
  stubResponse(status, body);
  const result = await createLiveFeed('/rides/token').fetchLiveResult();
  expect(result.type).toBe(expectedType);
});

test('a 404 after the ride has been received counts as unreachable', async () => {
  const feed = createLiveFeed('/rides/token');
  stubResponse(200, { riderName: 'Anna' });
  await feed.fetchLiveResult();

  stubResponse(404);

  expect(await feed.fetchLiveResult()).toEqual({ type: 'unreachable' });
});
