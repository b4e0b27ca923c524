import { z } from 'zod';
import type { Bounds } from '../geometry/bounds';
import type { LatLon } from '../geometry/sphere';
import { latLonSchema } from './common';

export const MAX_WAYPOINT_COUNT = 10;
export const MIN_LOOP_DISTANCE_M = 1_000;
export const MAX_LOOP_DISTANCE_M = 60_000;

export const routeRequestSchema = z.object({
  start: latLonSchema,
  end: latLonSchema,
  waypoints: z.array(latLonSchema).max(MAX_WAYPOINT_COUNT).optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const loopRequestSchema = z.object({
  start: latLonSchema,
  distanceM: z.number().min(MIN_LOOP_DISTANCE_M).max(MAX_LOOP_DISTANCE_M),
  seed: z.number().int().optional(),
  /** The loops of the same `seed`, in the same order, each in the opposite direction. */
  isReversed: z.boolean().optional(),
});
export type LoopRequest = z.infer<typeof loopRequestSchema>;

export type InstructionType = 'left' | 'right' | 'straight' | 'uturn' | 'arrive';

export interface Instruction {
  /** Index into the route's `points`. */
  atIndex: number;
  type: InstructionType;
  /** Imperative, without distance or full stop: "Turn left onto the forest track". */
  text: string;
}

export type HazardType =
  | 'mainRoad'
  | 'mainRoadCrossing'
  | 'levelCrossing'
  | 'gate'
  | 'ford'
  | 'dismount'
  | 'restrictedAccess'
  | 'unconfirmedAccess'
  | 'conditionalAccess';

export interface Hazard {
  type: HazardType;
  /** Index into the route's `points` at which the hazard begins. */
  atIndex: number;
  /** Present when the hazard is a stretch of way. */
  lengthM?: number;
  /** The road's name, or the text of the access tag. */
  detail?: string;
}

export type WayType = 'bridleway' | 'track' | 'path' | 'lane' | 'road' | 'mainRoad';

export interface PlannedRoute {
  points: LatLon[];
  waypoints: LatLon[];
  distanceM: number;
  estMinutes: number;
  unpavedPct: number;
  instructions: Instruction[];
  hazards: Hazard[];
  /** Length in metres per way type that occurs on the route. */
  wayTypes: Partial<Record<WayType, number>>;
  /** Only on a reversed loop: the length of the original that it does not ride in reverse. */
  unreversedM?: number;
}

export type PlanningErrorCode = 'outside_coverage' | 'no_nearby_way' | 'no_route';

/** Body of a 422 response from `POST /routes` and `POST /loops`. */
export interface PlanningErrorResponse {
  error: {
    code: PlanningErrorCode;
    message: string;
    /** The point at fault, as an index into `[start, ...waypoints, end]`. */
    pointIndex: number;
  };
}

export type PlaceType = 'settlement' | 'street' | 'stable' | 'postalCode';

export interface Place extends LatLon {
  name: string;
  description: string;
  placeType: PlaceType;
}

export interface RegionInfo {
  name: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  bounds: Bounds;
  /** ISO 8601 time of the OpenStreetMap data, or null when the extract states none. */
  extractTimestamp: string | null;
}
