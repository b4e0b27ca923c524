import type { DeliveryStatus } from '@hoofway/core';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createAppProcess } from '../fakes/appProcess';
import type { FakeClock } from '../fakes/clock';
import { createErrorResponse, createRideEndpoints } from './rideEndpoints';
import type { FakeRequest, FakeResponse, RequestHandler } from './types';

/**
 * `slow` handles each request but answers only after its timeout, so the caller has to advance the
 * clock without awaiting the request. `refusing` answers 503. `absent` fails to connect.
 */
export type BackendMode = 'online' | 'slow' | 'refusing' | 'absent';

/** Sits between phone and backend. It may call `forward` any number of times, or throw. */
export type RequestInterceptor = (
  request: FakeRequest,
  forward: () => Promise<FakeResponse>,
) => Promise<FakeResponse>;

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: String(config.method).toUpperCase(),
    path: String(config.url),
    query: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    deviceId: /^Bearer (.+)$/.exec(String(config.headers.Authorization))?.[1] ?? null,
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** An in-memory server behind an axios adapter. It plans nothing unless a handler is set. */
export function createFakeBackend({ clock }: { clock: FakeClock }) {
  const endpoints = createRideEndpoints(clock.getTimeMs);
  const { startInterval } = clock.createAdapter(createAppProcess());
  const handlers = new Map<string, RequestHandler>();
  const requests: FakeRequest[] = [];
  let mode: BackendMode = 'online';
  let interceptor: RequestInterceptor = (_, forward) => forward();

  function waitFor(durationMs: number): Promise<void> {
    return new Promise((resolve) => {
      const stopInterval = startInterval(() => {
        stopInterval();
        resolve();
      }, durationMs);
    });
  }

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    if (mode === 'absent') throw new Error('Connection refused');
    if (mode === 'refusing') return createErrorResponse(503, 'unavailable');
    return (handlers.get(`${request.method} ${request.path}`) ?? endpoints.handleRequest)(request);
  }

  const http: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const isSlow = mode === 'slow';
    const { status, body } = await interceptor(request, () => handleRequest(request)).catch(
      (error: Error) => {
        throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
      },
    );
    if (isSlow) {
      await waitFor(config.timeout ?? 0);
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT, config);
    }
    const data = body === undefined ? '' : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    http,
    /** Every request that the phone has attempted, oldest first. */
    requests,
    rides: endpoints.rides,
    messages: endpoints.messages,
    unsubscribedAddresses: endpoints.unsubscribedAddresses,
    /** Resolves after `durationMs` on the fake clock. */
    waitFor,
    getRide: (shareToken: string) => endpoints.rides.get(shareToken),
    setMode(newMode: BackendMode) {
      mode = newMode;
    },
    /** `route` is a method and a path, such as "POST /routes". */
    setHandler(route: string, handler: RequestHandler) {
      handlers.set(route, handler);
    },
    setInterceptor(newInterceptor: RequestInterceptor) {
      interceptor = newInterceptor;
    },
    /** Changes the contact's newest message; the phone learns of it with its next upload. */
    setDeliveryStatus(contactId: string, status: DeliveryStatus) {
      const message = endpoints.messages.findLast((each) => each.contactId === contactId);
      if (!message) throw new Error(`No message has contactId ${contactId}.`);
      Object.assign(message, { status, updatedAt: new Date(clock.getTimeMs()).toISOString() });
    },
  };
}
