import { parseAccess } from './access';
import { NODE_COSTS } from './cost';
import { hasLowClearance, hasValue, isFord, type Tags } from './tags';

export type NodeHazard = 'gate' | 'ford' | 'levelCrossing';

export interface NodeClass {
  /** A private node is passable only to leave the start or to reach the end. */
  access: 'allowed' | 'private' | 'blocked';
  hazards: NodeHazard[];
  cost: number;
}

const BLOCKING_BARRIERS = [
  'stile',
  'kissing_gate',
  'turnstile',
  'full-height_turnstile',
  'cattle_grid',
  'fence',
  'wall',
  'hedge',
  'retaining_wall',
  'guard_rail',
];
const GATE_BARRIERS = [
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'hampshire_gate',
  'bump_gate',
  'wicket_gate',
  'chain',
];

function getNodeAccess(tags: Tags): NodeClass['access'] {
  if (tags.locked === 'yes') return 'blocked';
  // Without a barrier, access tags describe a crossing and not the way that holds the node.
  if (tags.barrier === undefined) return 'allowed';
  if (hasLowClearance(tags)) return 'blocked';
  const horseAccess = parseAccess(tags.horse);
  const isOpenedForHorses = horseAccess === 'permitted' || horseAccess === 'dismount';
  if (hasValue(tags.barrier, BLOCKING_BARRIERS) && !isOpenedForHorses) return 'blocked';
  const access = horseAccess ?? parseAccess(tags.access);
  if (access === 'forbidden') return 'blocked';
  return access === 'private' ? 'private' : 'allowed';
}

/** Returns null for a node that has no effect on a rider. */
export function classifyNode(tags: Tags): NodeClass | null {
  const access = getNodeAccess(tags);
  const hazards: NodeHazard[] = [];
  if (hasValue(tags.barrier, GATE_BARRIERS)) hazards.push('gate');
  if (isFord(tags)) hazards.push('ford');
  if (hasValue(tags.railway, ['level_crossing', 'crossing'])) hazards.push('levelCrossing');
  if (access === 'allowed' && hazards.length === 0 && tags.barrier === undefined) return null;

  const hazardCost = hazards.reduce((sum, hazard) => sum + NODE_COSTS[hazard], 0);
  const accessCost = access === 'private' ? NODE_COSTS.private : 0;
  return { access, hazards, cost: Math.max(hazardCost, NODE_COSTS.barrier) + accessCost };
}
