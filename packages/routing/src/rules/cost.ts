/** The unit of cost is one metre of unpaved bridleway. Riding time is in route/rideTime.ts. */
import type { Access } from './access';
import { isRoad, type WayCategory } from './categories';
import { getMaxSpeedKmh, hasValue, type Tags } from './tags';

const TRAIL_FACTORS = { unpaved: 1.15, paved: 2.6 };
const ROAD_FACTORS: Partial<Record<WayCategory, number>> = {
  serviceRoad: 2.75,
  street: 2.65,
  lane: 2.65,
  road: 4.2,
};
const UNPAVED_ROAD_MULTIPLIER = 0.6;
const MAIN_ROAD_FACTORS = { secondary: 62, primary: 75, trunk: 110 };
const MAIN_ROAD_CROSSING_COSTS = { secondary: 100, primary: 160, trunk: 600 };
const ROAD_CROSSING_COST = 30;

const FAST_TRAFFIC_KMH = 70;
const FAST_TRAFFIC_MULTIPLIER = 1.3;
const MULTI_LANE_MULTIPLIER = 1.5;
const DIFFICULT_TERRAIN_MULTIPLIER = 1.4;
const CONDITIONAL_ACCESS_MULTIPLIER = 2;
const ACCESS_MULTIPLIERS: Partial<Record<Access, number>> = {
  unconfirmed: 1.4,
  restricted: 1.5,
  dismount: 3,
  private: 4,
};

export const NODE_COSTS = { barrier: 20, gate: 50, ford: 150, levelCrossing: 300, private: 2_000 };

function getMainRoadClass({ highway = '' }: Tags): keyof typeof MAIN_ROAD_FACTORS {
  if (highway.startsWith('trunk')) return 'trunk';
  return highway.startsWith('primary') ? 'primary' : 'secondary';
}

function getTrafficMultiplier(tags: Tags): number {
  const hasSeveralLanes = parseInt(tags.lanes ?? '') > (tags.oneway === 'yes' ? 1 : 2);
  return (
    (getMaxSpeedKmh(tags) >= FAST_TRAFFIC_KMH ? FAST_TRAFFIC_MULTIPLIER : 1) *
    (hasSeveralLanes ? MULTI_LANE_MULTIPLIER : 1)
  );
}

interface CostInput {
  category: WayCategory;
  access: Access;
  isUnpaved: boolean;
  condition: string | null;
}

function getBaseFactor(tags: Tags, { category, access, isUnpaved }: CostInput): number {
  if (!isRoad(category)) {
    const factor = isUnpaved ? TRAIL_FACTORS.unpaved : TRAIL_FACTORS.paved;
    return access === 'permitted' ? factor / TRAIL_FACTORS.unpaved : factor;
  }
  const factor = ROAD_FACTORS[category] ?? MAIN_ROAD_FACTORS[getMainRoadClass(tags)];
  if (category === 'road' || category === 'mainRoad') return factor * getTrafficMultiplier(tags);
  return isUnpaved ? factor * UNPAVED_ROAD_MULTIPLIER : factor;
}

/** Cost per metre, at least 1. */
export function getCostFactor(tags: Tags, way: CostInput): number {
  const isDifficult =
    hasValue(tags.horse_scale, ['difficult']) || hasValue(tags.sac_scale, ['mountain_hiking']);
  return (
    getBaseFactor(tags, way) *
    (ACCESS_MULTIPLIERS[way.access] ?? 1) *
    (isDifficult ? DIFFICULT_TERRAIN_MULTIPLIER : 1) *
    (way.condition === null ? 1 : CONDITIONAL_ACCESS_MULTIPLIER)
  );
}

/** Cost of crossing the way at a junction; 0 for a way without through traffic. */
export function getCrossingCost(tags: Tags, category: WayCategory): number {
  if (category === 'road') return ROAD_CROSSING_COST;
  if (category !== 'mainRoad' && category !== 'motorway') return 0;
  const roadClass = category === 'motorway' ? 'trunk' : getMainRoadClass(tags);
  return MAIN_ROAD_CROSSING_COSTS[roadClass];
}
