import { z } from 'zod';
import { latLonSchema } from '../schemas/common';
import { MAX_TILE_ZOOM } from './tileGrid';

export const MAX_BATCH_TILE_COUNT = 32;

export const areaRequestSchema = z.object({ center: latLonSchema });

export const areaEstimateSchema = z.object({
  /** Storage that the area takes on the phone, extrapolated from a sample of its tiles. */
  sizeBytes: z.number(),
});
export type AreaEstimate = z.infer<typeof areaEstimateSchema>;

const tileAddressSchema = z.object({
  z: z.number().int().min(0).max(MAX_TILE_ZOOM),
  x: z.number().int().min(0),
  y: z.number().int().min(0),
});

export const tileBatchRequestSchema = z.object({
  tiles: z.array(tileAddressSchema).min(1).max(MAX_BATCH_TILE_COUNT),
});
