import { getDistanceM, getPathLengthM } from '@hoofway/core';
import { simulateRide } from '../../../../../dev/simulation/simulateFixes';
import { toPoint, toPoints, type Position } from '../testing/fixtures';
import { createBacktrackPath } from './backtrack';

function createPathHome(path: Position[], stable: Position = [0, 0], errorM = 0) {
  const track = simulateRide(toPoints(path), { startMs: 0, speedMps: 3.5, errorM });
  return createBacktrackPath(track, track.at(-1), toPoint(stable));
}

describe('createBacktrackPath', () => {
  it.each<[string, Position[]]>([
    [
      'loop',
      [
        [0, 0],
        [600, 0],
        [600, 300],
        [300, 300],
        [300, -700],
      ],
    ],
    [
      'dead end',
      [
        [0, 0],
        [300, 0],
        [300, 900],
        [300, -700],
      ],
    ],
  ])('cuts out a %s, also with 5 m of GPS error', (_, path) => {
    expect(Math.abs(getPathLengthM(createPathHome(path, [0, 0], 5)) - 1_000)).toBeLessThan(60);
  });

  it('keeps a bend whose legs are 40 m apart', () => {
    const points = createPathHome([
      [0, 0],
      [500, 0],
      [500, 40],
      [100, 40],
    ]);

    expect(getPathLengthM(points)).toBeGreaterThan(900);
  });

  it('ends where the track came closest to the target', () => {
    const points = createPathHome(
      [
        [0, 0],
        [1_000, 0],
      ],
      [400, 100],
    );

    expect(getDistanceM(points.at(-1), toPoint([400, 0]))).toBeLessThan(4);
  });

  it('has one point for an empty track', () => {
    expect(createBacktrackPath([], toPoint([9, 9]), toPoint([900, 0]))).toEqual([toPoint([9, 9])]);
  });
});
