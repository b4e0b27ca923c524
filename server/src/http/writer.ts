import { normalizeIP } from '@fastify/rate-limit';
import { tokenSchema } from '@hoofway/core';
import type { FastifyRequest } from 'fastify';
import { computeHash } from '../secrets';
import { HttpError } from './httpError';

/** The sender of a write request. */
export interface Writer {
  deviceHash: Buffer;
  /** An IPv4 address or an IPv6 /64 prefix. */
  ip: string;
}

export type WriteRequest = Pick<FastifyRequest, 'headers' | 'ip'>;

function readDeviceId(request: WriteRequest): string {
  const bearerToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const { data: deviceId } = tokenSchema.safeParse(bearerToken);
  if (deviceId) return deviceId;
  throw new HttpError(
    401,
    'unauthorized',
    'Authorization must be "Bearer <deviceId>", with 22 to 64 base64url characters.',
  );
}

/** An `onRequest` hook that refuses a write without a device id before its body is parsed. */
export async function requireDeviceId(request: FastifyRequest): Promise<void> {
  readDeviceId(request);
}

export function getWriter(request: WriteRequest): Writer {
  return { deviceHash: computeHash(readDeviceId(request)), ip: normalizeIP(request.ip) };
}
