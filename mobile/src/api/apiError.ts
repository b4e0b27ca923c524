import { alarmDetailsSchema, type AlarmDetails } from '@hoofway/core';
import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), pointIndex: z.number().optional() }),
  lastSyncedIndex: z.number().optional(),
  openAlarms: z.array(alarmDetailsSchema).optional(),
});

interface ApiErrorDetails {
  /** The server's error code, or `network`, `timeout`, `aborted` or `invalid_response`. */
  code: string;
  message: string;
  /** Null when no response arrived. */
  status: number | null;
  /** With a planning error: the point at fault, as an index into `[start, ...waypoints, end]`. */
  pointIndex?: number;
  /** With `index_gap`: the last index that the server holds. */
  lastSyncedIndex?: number;
  /** With `alarm_open`: the alarms that prevent the deletion. */
  openAlarms?: AlarmDetails[];
}

export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly pointIndex?: number;
  readonly lastSyncedIndex?: number;
  readonly openAlarms?: AlarmDetails[];

  constructor({ code, message, status, pointIndex, lastSyncedIndex, openAlarms }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.pointIndex = pointIndex;
    this.lastSyncedIndex = lastSyncedIndex;
    this.openAlarms = openAlarms;
  }

  /** True when the server gave no usable answer, as opposed to refusing the request. */
  get isUnreachable(): boolean {
    if (this.code === 'aborted') return false;
    return this.status === null || this.status >= 500 || this.code === 'invalid_response';
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const message = error instanceof Error ? error.message : String(error);
  if (isCancel(error)) return new ApiError({ code: 'aborted', message, status: null });
  if (!isAxiosError(error) || !error.response) {
    const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'network', message, status: null });
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  if (!body) return new ApiError({ code: 'invalid_response', message, status });
  const { lastSyncedIndex, openAlarms } = body;
  return new ApiError({ ...body.error, status, lastSyncedIndex, openAlarms });
}
