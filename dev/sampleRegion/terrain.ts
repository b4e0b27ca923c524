import { createSeededRandom, offsetPoint, type LatLon } from '@hoofway/core';
import { MAIN_ROAD, MOTORWAY, ORIGIN, RAILWAY, VILLAGES } from './layout';
import { getDistanceToSegment, getLength, type Vector } from './plane';

type Noise = (point: Vector) => number;

const WAVE_COUNT = 8;
/** Engineered lines take only the long bends; the short ones fade in over this distance. */
const ENGINEERED_LINES = [MOTORWAY, RAILWAY, MAIN_ROAD];
const BEND_FADE_DISTANCE_M = 500;

/** A smooth field with a standard deviation of 1: a sum of waves of about `wavelengthM`. */
function createNoise(seed: number, wavelengthM: number): Noise {
  const getRandom = createSeededRandom(seed);
  const waves = Array.from({ length: WAVE_COUNT }, (_, index) => {
    const direction = ((index + getRandom()) / WAVE_COUNT) * Math.PI;
    const waveNumber = (2 * Math.PI) / (wavelengthM * (0.7 + 0.7 * getRandom()));
    return {
      x: Math.cos(direction) * waveNumber,
      y: Math.sin(direction) * waveNumber,
      phase: getRandom() * 2 * Math.PI,
    };
  });
  return ({ x, y }) =>
    waves.reduce((sum, wave) => sum + Math.sin(wave.x * x + wave.y * y + wave.phase), 0) *
    Math.sqrt(2 / WAVE_COUNT);
}

const BENDS = [
  { wavelengthM: 6_000, amplitudeM: 190, isShort: false },
  { wavelengthM: 1_500, amplitudeM: 42, isShort: true },
  { wavelengthM: 420, amplitudeM: 7, isShort: true },
].map((bend, index) => ({
  ...bend,
  getEastNoise: createNoise(10 + index, bend.wavelengthM),
  getNorthNoise: createNoise(20 + index, bend.wavelengthM),
}));

/** Displaces `point` continuously, so that lines wind while all junctions and borders still meet. */
export function warpPoint(point: Vector): Vector {
  const distanceM = Math.min(...ENGINEERED_LINES.map((line) => getDistanceToSegment(line, point)));
  const shortBendWeight =
    (1 - Math.cos(Math.PI * Math.min(1, distanceM / BEND_FADE_DISTANCE_M))) / 2;
  let { x, y } = point;
  for (const { amplitudeM, isShort, getEastNoise, getNorthNoise } of BENDS) {
    const weightedM = isShort ? amplitudeM * shortBendWeight : amplitudeM;
    x += getEastNoise(point) * weightedM;
    y += getNorthNoise(point) * weightedM;
  }
  return { x, y };
}

/** The position of a point that is already warped. */
export function projectPoint({ x, y }: Vector): LatLon {
  return offsetPoint(ORIGIN, x, y);
}

/** The position of a point of the layout. */
export function getPosition(point: Vector): LatLon {
  return projectPoint(warpPoint(point));
}

const getWoodlandNoise = createNoise(3, 4_200);
const getCopseNoise = createNoise(4, 1_100);

/** Woodland thins out towards a village, which stands among its fields. */
export function isForest(point: Vector): boolean {
  const clearing = VILLAGES.reduce(
    (sum, { center, radiusM }) =>
      sum + 3 * Math.exp(-((getLength([center, point]) / (2 * radiusM)) ** 2)),
    0,
  );
  return getWoodlandNoise(point) + 0.45 * getCopseNoise(point) - clearing > 0.3;
}

/** Positive where grassland is more likely than crops. */
export const getMoisture = createNoise(5, 2_000);
