import { getDistanceM, METERS_PER_DEGREE } from '@hoofway/core';
import { describe, expect, it } from 'vitest';
import { createGpsErrorModel } from './gpsError';

const ORIGIN = { lat: 48, lon: 8 };

function samplePositions(count: number, stepSec: number, seed = 1) {
  const addError = createGpsErrorModel(8, seed);
  return Array.from({ length: count }, () => addError(ORIGIN, stepSec));
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

describe('createGpsErrorModel', () => {
  it('has the given horizontal RMS', () => {
    const squares = samplePositions(200_000, 1).map((point) => getDistanceM(ORIGIN, point) ** 2);

    expect(Math.sqrt(getMean(squares))).toBeCloseTo(8, 0);
  });

  it('has a correlation of 1/e after 60 s', () => {
    const errorsM = samplePositions(20_000, 60).map(
      ({ lat }) => (lat - ORIGIN.lat) * METERS_PER_DEGREE,
    );
    const covariance = getMean(errorsM.slice(1).map((errorM, index) => errorM * errorsM[index]));

    expect(covariance / getMean(errorsM.map((errorM) => errorM ** 2))).toBeCloseTo(1 / Math.E, 1);
  });

  it('is determined by its seed', () => {
    expect(samplePositions(5, 1, 7)).toEqual(samplePositions(5, 1, 7));
    expect(samplePositions(5, 1, 7)).not.toEqual(samplePositions(5, 1, 8));
  });
});
