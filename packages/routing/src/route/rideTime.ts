/** Off road a rider alternates between walk and trot; on roads the horse walks. */
const OFF_ROAD_METERS_PER_MINUTE = 8_000 / 60;
const ROAD_METERS_PER_MINUTE = 6_000 / 60;

/** Riding time in whole minutes, rounded up. */
export function estimateRideMinutes(offRoadM: number, roadM = 0): number {
  return Math.ceil(offRoadM / OFF_ROAD_METERS_PER_MINUTE + roadM / ROAD_METERS_PER_MINUTE);
}
