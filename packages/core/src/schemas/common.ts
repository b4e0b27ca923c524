import { z } from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });
export const boundsSchema = z.object({
  minLat: latSchema,
  minLon: lonSchema,
  maxLat: latSchema,
  maxLon: lonSchema,
});
export const timestampSchema = z.iso.datetime({ offset: true });

/** Share tokens and device ids: 22 to 64 base64url characters. */
export const tokenSchema = z.string().regex(/^[A-Za-z0-9_-]{22,64}$/);
