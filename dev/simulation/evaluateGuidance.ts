import { getCumulativeDistancesM, SECOND_MS } from '@hoofway/core';
import type { RouteDetails } from '../../mobile/src/types/models';
import { RideSession } from './RideSession';
import { simulateRide, type RideOptions } from './simulateFixes';

const NEAR_PROMPT_M = 30;
const PROMPT_PATTERN = /(?:Now|In (\d+) metres,) turn #(\d+)((?:, then [^,.]+)*)\./;

export interface SpokenPrompt {
  instructionIndex: number;
  isNear: boolean;
  /** The number of following instructions that the prompt also names. */
  chainedCount: number;
  /** The rider's true distance along the route. */
  riderM: number;
}

export interface GuidanceResult {
  distanceM: number;
  prompts: SpokenPrompt[];
  turnCount: number;
  /** Turns that no prompt named before the rider truly reached them. */
  unannouncedTurnCount: number;
  /** Turns whose own near prompt, and with it the vibration, came before the rider reached them. */
  timelyNearPromptCount: number;
  repeatedPromptCount: number;
  offRouteCueCount: number;
  hasArrived: boolean;
}

function parsePrompts(session: RideSession, speedMps: number): SpokenPrompt[] {
  return session.getEffects('speak').flatMap(({ text, elapsedMs }) => {
    const match = PROMPT_PATTERN.exec(text);
    if (!match) return [];
    const [, distanceM = '0', instructionIndex, chain] = match;
    return {
      instructionIndex: Number(instructionIndex),
      isNear: Number(distanceM) <= NEAR_PROMPT_M,
      chainedCount: chain.split(', then ').length - 1,
      riderM: (elapsedMs / SECOND_MS) * speedMps,
    };
  });
}

/**
 * Rides `route` and judges guidance by what was spoken and where the rider truly was, without
 * reading the engine's progress. Each instruction's text is replaced by its index.
 */
export function evaluateGuidance(
  route: RouteDetails,
  options: Omit<RideOptions, 'startMs'>,
): GuidanceResult {
  const instructions = route.instructions.map((item, index) => ({
    ...item,
    text: `Turn #${index}`,
  }));
  const session = new RideSession({ startMs: 0, route: { ...route, instructions } });
  session.deliverFixes(simulateRide(route.points, { ...options, startMs: 0 }));

  const prompts = parsePrompts(session, options.speedMps);
  const distancesM = getCumulativeDistancesM(route.points);
  const timelyPromptsByTurn = instructions
    .slice(0, -1)
    .map(({ atIndex }, index) =>
      prompts.filter(
        ({ instructionIndex, chainedCount, riderM }) =>
          index >= instructionIndex &&
          index <= instructionIndex + chainedCount &&
          riderM < distancesM[atIndex],
      ),
    );
  const distinctPrompts = new Set(prompts.map((item) => `${item.instructionIndex} ${item.isNear}`));
  return {
    distanceM: distancesM[distancesM.length - 1],
    prompts,
    turnCount: timelyPromptsByTurn.length,
    unannouncedTurnCount: timelyPromptsByTurn.filter((timely) => timely.length === 0).length,
    timelyNearPromptCount: timelyPromptsByTurn.filter((timely, index) =>
      timely.some(({ instructionIndex, isNear }) => isNear && instructionIndex === index),
    ).length,
    repeatedPromptCount: prompts.length - distinctPrompts.size,
    offRouteCueCount: session.getEffects('vibrate').filter(({ cue }) => cue === 'offRoute').length,
    hasArrived: session.view.guidanceStatus === 'arrived',
  };
}
