import { simulateRide, simulateStationary } from '../../../../dev/simulation/simulateFixes';
import {
  createSession,
  getVibrationCues,
  ridePath,
  toPoint,
  toPoints,
  type Position,
} from '../ride/testing/fixtures';
import { createDrawnRoute } from './drawnRoute';

const ZIGZAG: Position[] = [
  [0, 0],
  [400, 0],
  [400, 400],
  [800, 400],
];

function recordPath(path: Position[], errorM: number, seed = 1) {
  return simulateRide(toPoints(path), { startMs: 0, speedMps: 3.5, errorM, seed });
}

function getInstructionTypes(points) {
  return createDrawnRoute(points).instructions.map(({ type }) => type);
}

describe('createDrawnRoute', () => {
  it('follows the line as drawn, with no surface information', () => {
    expect(createDrawnRoute(toPoints(ZIGZAG))).toMatchObject({
      points: toPoints(ZIGZAG),
      distanceM: 1_200,
      estMinutes: 9,
      unpavedPct: null,
      instructions: [
        { atIndex: 1, type: 'left' },
        { atIndex: 2, type: 'right' },
        { atIndex: 3, type: 'arrive' },
      ],
    });
  });

  it.each([1, 2, 3])('finds the same turns in a recording with GPS error (seed %i)', (seed) => {
    expect(getInstructionTypes(recordPath(ZIGZAG, 8, seed))).toEqual(['left', 'right', 'arrive']);
  });

  it('finds the turning point of an out-and-back', () => {
    expect(
      getInstructionTypes(
        toPoints([
          [0, 0],
          [400, 0],
          [0, 0],
        ]),
      ),
    ).toEqual(['uturn', 'arrive']);
  });

  it('gives no turn for a wide bend', () => {
    const arc = Array.from({ length: 32 }, (_, index): Position => [
      200 * Math.cos(index / 10),
      200 * Math.sin(index / 10),
    ]);

    expect(getInstructionTypes(toPoints(arc))).toEqual(['arrive']);
  });

  it('guides past the drift that a 30 min stop left in the recording', () => {
    const route = createDrawnRoute([
      ...recordPath(
        [
          [0, 0],
          [400, 0],
        ],
        5,
      ),
      ...simulateStationary(toPoint([400, 0]), { startMs: 0, durationSec: 1_800, errorM: 5 }),
      ...recordPath(
        [
          [400, 0],
          [800, 0],
        ],
        5,
      ),
    ]);
    const session = createSession({ route });
    ridePath(session, [
      [0, 0],
      [800, 0],
    ]);

    expect(getVibrationCues(session)).not.toContain('offRoute');
    expect(session.view.guidanceStatus).toBe('arrived');
  });

  it('simplifies a line of over 5,000 points', () => {
    const route = createDrawnRoute(
      recordPath(
        [
          [0, 0],
          [10_000, 0],
          [10_000, 10_000],
        ],
        0,
      ),
    );

    expect(route.points.length).toBeLessThan(20);
    expect(Math.abs(route.distanceM - 20_000)).toBeLessThan(20);
  });

  it.each<[Position[]]>([
    [[]],
    [
      [
        [0, 0],
        [49, 0],
      ],
    ],
  ])('is null for the short line %j', (path) => {
    expect(createDrawnRoute(toPoints(path))).toBeNull();
  });
});
