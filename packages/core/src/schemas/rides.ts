import { z } from 'zod';
import { latLonSchema, latSchema, lonSchema, timestampSchema } from './common';
import {
  contactSchema,
  MAX_CONTACT_COUNT,
  personNameSchema,
  phoneE164Schema,
  printableAsciiSchema,
} from './contacts';

export const MAX_BATCH_POINT_COUNT = 1_000;
export const MAX_SHARED_ROUTE_POINT_COUNT = 5_000;

export const rideStateSchema = z.enum(['recording', 'paused', 'alarm', 'finished']);
export type RideState = z.infer<typeof rideStateSchema>;

export const trackPointSchema = latLonSchema.extend({ t: timestampSchema, acc: z.number().min(0) });
export type TrackPoint = z.infer<typeof trackPointSchema>;

const alarmIdSchema = printableAsciiSchema.max(64);
const timeZoneSchema = z.string().min(1).max(64);

export const rideRequestSchema = z.object({
  riderName: personNameSchema,
  startedAt: timestampSchema,
  timeZone: timeZoneSchema,
  alarmEnabled: z.boolean(),
  contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT),
  endedAt: timestampSchema.optional(),
  riderPhoneE164: phoneE164Schema.optional(),
  /** Push token from `PushService.register()`. */
  deviceToken: printableAsciiSchema.max(512).optional(),
  units: z.enum(['km', 'mi']).optional(),
  inactivityMin: z.number().int().min(5).max(30).optional(),
  heartbeatTimeoutMin: z.number().int().min(1).max(240).optional(),
  /** Relative to the time of receipt; negative when the return time has passed. */
  expectedReturnInSec: z.number().min(-172_800).max(172_800).optional(),
  routePoints: z.array(latLonSchema).max(MAX_SHARED_ROUTE_POINT_COUNT).optional(),
});
export type RideRequest = z.infer<typeof rideRequestSchema>;

export const pointBatchSchema = z.object({
  riderName: personNameSchema,
  state: rideStateSchema,
  points: z.array(trackPointSchema).max(MAX_BATCH_POINT_COUNT),
  /** Last index that the server confirmed; `points[0]` has index `lastSyncedIndex + 1`. */
  lastSyncedIndex: z.number().int().min(-1),
  latestFix: trackPointSchema.optional(),
  distanceM: z.number().min(0).optional(),
  batteryPct: z.number().min(0).max(100).optional(),
  countdown: z
    .object({ alarmId: alarmIdSchema, remainingSec: z.number().min(0).max(3_600) })
    .optional(),
});
export type PointBatch = z.infer<typeof pointBatchSchema>;

export const alarmRequestSchema = z.object({
  alarmId: alarmIdSchema,
  reason: z.enum(['inactivity', 'manual']),
  triggeredAt: timestampSchema,
  lastLat: latSchema.nullable(),
  lastLon: lonSchema.nullable(),
  acc: z.number().min(0).optional(),
  fixAt: timestampSchema.optional(),
  riderName: personNameSchema,
  timeZone: timeZoneSchema,
  contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT),
});
export type AlarmRequest = z.infer<typeof alarmRequestSchema>;
export type AlarmReason = AlarmRequest['reason'];

export const alarmDetailsSchema = alarmRequestSchema.pick({
  alarmId: true,
  reason: true,
  triggeredAt: true,
});
export type AlarmDetails = z.infer<typeof alarmDetailsSchema>;

export const alarmCancelRequestSchema = z.object({ alarmId: alarmIdSchema });

export const testMessageRequestSchema = z.object({
  riderName: personNameSchema,
  contact: contactSchema,
});
export type TestMessageRequest = z.infer<typeof testMessageRequestSchema>;
