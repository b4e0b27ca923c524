const REQUEST_TIMEOUT_MS = 10_000;

export class HttpError extends Error {
  constructor(readonly status: number) {
    super(`The server answered with status ${status}.`);
  }
}

/** True when the server does not know the token or key, so that a retry cannot succeed. */
export function isUnknownResourceError(error: unknown): boolean {
  return error instanceof HttpError && [400, 403, 404, 410].includes(error.status);
}

async function sendRequest(path: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(path, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new HttpError(response.status);
  return response;
}

export async function getJson<Body>(path: string): Promise<Body> {
  const response = await sendRequest(path);
  return response.json();
}

export async function postJson(path: string, body: object): Promise<void> {
  await sendRequest(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}
