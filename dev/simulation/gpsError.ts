import { createSeededRandom, offsetPoint, type LatLon } from '@hoofway/core';

const CORRELATION_TIME_SEC = 60;

/** Returns `position` with the error that holds `stepSec` after the previous call. */
export type GpsErrorModel = (position: LatLon, stepSec?: number) => LatLon;

/** First-order Gauss-Markov error with a 60 s correlation time and a horizontal RMS of `rmsM`. */
export function createGpsErrorModel(rmsM: number, seed: number): GpsErrorModel {
  const getRandom = createSeededRandom(seed);
  const axisDeviationM = rmsM / Math.SQRT2;
  // Box-Muller transform.
  const sampleErrorM = () =>
    axisDeviationM *
    Math.sqrt(-2 * Math.log(1 - getRandom())) *
    Math.cos(2 * Math.PI * getRandom());

  let eastM = sampleErrorM();
  let northM = sampleErrorM();
  return (position, stepSec = 1) => {
    const correlation = Math.exp(-stepSec / CORRELATION_TIME_SEC);
    const innovationScale = Math.sqrt(1 - correlation * correlation);
    eastM = correlation * eastM + innovationScale * sampleErrorM();
    northM = correlation * northM + innovationScale * sampleErrorM();
    return offsetPoint(position, eastM, northM);
  };
}
