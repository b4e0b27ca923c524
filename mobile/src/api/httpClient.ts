import { SECOND_MS } from '@hoofway/core';
import axios, { type AxiosRequestConfig } from 'axios';
import type { DeviceAdapters } from '../types/adapters';
import { ApiError, convertToApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** Both methods reject with `ApiError`. */
export interface HttpClient {
  sendRequest<Body>(request: AxiosRequestConfig): Promise<Body>;
  /** Adds the device id as a bearer token. */
  sendAuthorizedRequest<Body>(request: AxiosRequestConfig): Promise<Body>;
}

export function createHttpClient(
  { config, http }: Pick<DeviceAdapters, 'config' | 'http'>,
  getDeviceId: () => Promise<string>,
): HttpClient {
  const instance = axios.create({
    adapter: http,
    baseURL: config.serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
    const { status, data } = await instance.request<Body>(request).catch((error: unknown) => {
      throw convertToApiError(error);
    });
    // A captive portal answers 200 with HTML, which must not count as a delivered alarm.
    if (status !== 204 && (typeof data !== 'object' || data === null)) {
      const message = `The body of the response with status ${status} is not a JSON object.`;
      throw new ApiError({ code: 'invalid_response', message, status });
    }
    return data;
  }

  return {
    sendRequest,
    async sendAuthorizedRequest(request) {
      const headers = { Authorization: `Bearer ${await getDeviceId()}` };
      return sendRequest({ ...request, headers });
    },
  };
}
