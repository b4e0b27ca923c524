import { formatShortDistance, type Units } from '@hoofway/core';
import type { RouteDetails } from '../../types/models';
import { convertMetersToLength } from './loopDistances';

const MAX_LENGTH_ERROR_FRACTION = 0.05;
/** Less is a roundabout or a traffic island, which is ridden on its other side. */
const MIN_DESCRIBED_UNREVERSED_M = 150;

/** Null if `loop` is about as long as `targetM`. */
export function describeLengthError(
  loop: RouteDetails,
  targetM: number,
  units: Units,
): string | null {
  const errorM = loop.distanceM - targetM;
  if (Math.abs(errorM) <= MAX_LENGTH_ERROR_FRACTION * targetM) return null;
  const difference = formatShortDistance(Math.abs(errorM), units);
  const target = `${convertMetersToLength(targetM, units)} ${units}`;
  return `${difference} ${errorM > 0 ? 'longer' : 'shorter'} than the ${target} you asked for.`;
}

/** Null unless `loop` is reversed and differs notably from the original. */
export function describeReversal(loop: RouteDetails, units: Units): string | null {
  const { unreversedM = 0, distanceM } = loop;
  if (unreversedM < MIN_DESCRIBED_UNREVERSED_M) return null;
  if (unreversedM === distanceM) return "This loop can't be reversed: it is one-way or private.";
  const length = formatShortDistance(unreversedM, units);
  return `Not an exact reverse: ${length} of the original loop is one-way or private.`;
}
