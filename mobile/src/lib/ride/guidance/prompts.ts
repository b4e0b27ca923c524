import type { MeasuredRoute, RouteProgress, Turn } from '../state';
import { emitGuidanceVibration, type Step } from '../step';
import { formatHazardPhrase, formatTurnPhrase } from './phrases';
import { findNextTurnIndex } from './route';

const FAR_PROMPT_M = 200;
const NEAR_PROMPT_M = 30;
/** A turn this close to the previous one is chained to its prompts and has no far prompt. */
const CHAIN_GAP_M = 50;
const MAX_CHAINED_TURN_COUNT = 4;
/** With GPS error the rider may still be at a junction that the matched position has passed. */
const JUNCTION_CLEARANCE_M = 10;
const HAZARD_PROMPT_M = 100;
/** Prompts due within this distance are spoken together, since a new one cuts off the last. */
const MERGE_DISTANCE_M = 30;

function getTurnChain(turns: Turn[], firstIndex: number): Turn[] {
  const chain = turns.slice(firstIndex, firstIndex + MAX_CHAINED_TURN_COUNT);
  const gapIndex = chain.findIndex(
    (turn, index) => index > 0 && turn.atM - chain[index - 1].atM > CHAIN_GAP_M,
  );
  return gapIndex === -1 ? chain : chain.slice(0, gapIndex);
}

/** The progress at which the next prompt for turn `index` is due, or null if it has none left. */
function getNextPrompt(
  turns: Turn[],
  index: number,
  progress: RouteProgress,
): { isNear: boolean; dueAtM: number } | null {
  if (index >= turns.length) return null;
  const { atM, type } = turns[index];
  const clearedAtM = index > 0 ? turns[index - 1].atM + JUNCTION_CLEARANCE_M : 0;
  const farDueAtM = Math.max(atM - FAR_PROMPT_M, clearedAtM);
  const isFarPossible = atM - Math.max(farDueAtM, progress.progressM) > CHAIN_GAP_M;
  if (index >= progress.farPromptIndex && isFarPossible)
    return { isNear: false, dueAtM: farDueAtM };
  // Arrival has its own announcement in place of a near prompt.
  if (index < progress.nearPromptIndex || type === 'arrive') return null;
  return { isNear: true, dueAtM: atM - NEAR_PROMPT_M };
}

/** Speaks the next turn's prompt if it is due. Returns the distance to that prompt, 0 if spoken. */
function announceTurn(step: Step, route: MeasuredRoute, progress: RouteProgress): number {
  const { turns } = route;
  const { progressM } = progress;
  const index = findNextTurnIndex(route, progressM, progress.nearPromptIndex);
  const prompt = getNextPrompt(turns, index, progress);
  if (!prompt) return Infinity;
  if (progressM < prompt.dueAtM) return prompt.dueAtM - progressM;

  const { type, atM } = turns[index];
  progress.farPromptIndex = Math.max(progress.farPromptIndex, index + 1);
  if (prompt.isNear) {
    progress.nearPromptIndex = index + 1;
    if (type === 'left' || type === 'right') emitGuidanceVibration(step, type);
  }
  const { units } = step.context.settings;
  step.phrases.push(formatTurnPhrase(getTurnChain(turns, index), atM - progressM, units));
  return 0;
}

function announceHazards(
  step: Step,
  { warnings }: MeasuredRoute,
  progress: RouteProgress,
  toTurnPromptM: number,
): void {
  const getNextDistanceM = () =>
    (warnings[progress.hazardPromptIndex]?.atM ?? Infinity) - progress.progressM;
  while (getNextDistanceM() < 0) progress.hazardPromptIndex++;

  const canAwaitTurnPrompt =
    toTurnPromptM <= MERGE_DISTANCE_M && getNextDistanceM() > HAZARD_PROMPT_M - MERGE_DISTANCE_M;
  const isDue = getNextDistanceM() <= HAZARD_PROMPT_M && !canAwaitTurnPrompt;
  if (!isDue && toTurnPromptM > 0) return;

  let previousText = '';
  while (getNextDistanceM() <= HAZARD_PROMPT_M + MERGE_DISTANCE_M) {
    const { text } = warnings[progress.hazardPromptIndex];
    if (text !== previousText) {
      step.phrases.push(formatHazardPhrase(text, getNextDistanceM(), step.context.settings.units));
    }
    previousText = text;
    progress.hazardPromptIndex++;
  }
}

/** Speaks what is due at the current progress. Passed turns and hazards are never spoken. */
export function announcePrompts(step: Step, route: MeasuredRoute, progress: RouteProgress): void {
  const toTurnPromptM = announceTurn(step, route, progress);
  announceHazards(step, route, progress, toTurnPromptM);
}
