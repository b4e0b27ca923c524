import {
  HOME_VILLAGE,
  LEFT_TURN_BRIDLEWAY,
  MAIN_ROAD,
  PARALLEL_TRACK,
  RIVERSIDE_BRIDLEWAY,
  STABLE,
  STABLE_BRIDLEWAY,
  STEPS,
  STEPS_FRACTION,
} from './layout';
import { getPointAlong } from './plane';
import { getPosition, projectPoint } from './terrain';

export const SAMPLE_REGION_NAME = 'sample';

/** Positions in the sample region with a known outcome. Uses no Node API. */
export const SAMPLE_LANDMARKS = {
  /** At the end of a private drive, about 800 m from the centre of its village. */
  stable: { name: STABLE.name, ...getPosition(STABLE.position) },
  /** The position is the village centre; the search result lies within 400 m of it. */
  postalCode: {
    code: HOME_VILLAGE.postalCode,
    placeName: HOME_VILLAGE.name,
    ...getPosition(HOME_VILLAGE.center),
  },
  /** Joined by a main road and by a slightly longer track 70 m beside it. */
  parallelTrack: {
    start: getPosition(PARALLEL_TRACK[0]),
    end: getPosition(PARALLEL_TRACK[3]),
    trackMidpoint: getPosition(getPointAlong([PARALLEL_TRACK[1], PARALLEL_TRACK[2]], 0.5)),
    roadMidpoint: getPosition(getPointAlong(MAIN_ROAD, 0.435)),
  },
  /** On a bridleway from which steps branch off half way. */
  besideSteps: {
    start: getPosition(getPointAlong(RIVERSIDE_BRIDLEWAY, STEPS_FRACTION - 0.025)),
    end: getPosition(getPointAlong(RIVERSIDE_BRIDLEWAY, STEPS_FRACTION + 0.025)),
    steps: getPosition(STEPS[0]),
  },
  /** About 600 m to the only turn, which is to the left, and 500 m after it. */
  leftTurn: {
    start: getPosition(getPointAlong(STABLE_BRIDLEWAY, 0.15)),
    turn: getPosition(LEFT_TURN_BRIDLEWAY[0]),
    end: getPosition(getPointAlong(LEFT_TURN_BRIDLEWAY, 0.4)),
  },
  outsideCoverage: projectPoint({ x: 40_000, y: 0 }),
};
