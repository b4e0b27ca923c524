import { getShortDistanceQuantity, type InstructionType, type Units } from '@hoofway/core';
import type { Turn } from '../state';

const IMMEDIATE_M = 15;
/** Below this, distances are not rounded and would claim more precision than GPS has. */
const MIN_SPOKEN_M = 20;

const UNIT_NAMES: Record<string, string> = {
  m: 'metres',
  yd: 'yards',
  km: 'kilometres',
  mi: 'miles',
};

const CHAINED_TURN_TEXTS: Record<InstructionType, string> = {
  left: 'left',
  right: 'right',
  straight: 'straight on',
  uturn: 'turn round',
  arrive: 'you arrive',
};

export function formatSpokenDistance(distanceM: number, units: Units): string {
  const { value, unit } = getShortDistanceQuantity(Math.max(MIN_SPOKEN_M, distanceM), units);
  return `${value} ${UNIT_NAMES[unit]}`;
}

/** "In 30 metres, turn left onto the track, then right." */
export function formatTurnPhrase(
  [turn, ...chainedTurns]: Turn[],
  distanceM: number,
  units: Units,
): string {
  const lead = distanceM < IMMEDIATE_M ? 'Now' : `In ${formatSpokenDistance(distanceM, units)},`;
  const action = turn.text.charAt(0).toLowerCase() + turn.text.slice(1);
  const chain = chainedTurns.map(({ type }) => `, then ${CHAINED_TURN_TEXTS[type]}`);
  return `${lead} ${action}${chain.join('')}.`;
}

/** "Gate in 100 metres." */
export function formatHazardPhrase(text: string, distanceM: number, units: Units): string {
  if (distanceM < IMMEDIATE_M) return `${text} just ahead.`;
  return `${text} in ${formatSpokenDistance(distanceM, units)}.`;
}
