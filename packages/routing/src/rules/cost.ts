/** The unit of cost is one metre of unpaved bridleway. Riding time is in route/rideTime.ts. */
import type { Access } from './access';
import { isRoad, type WayCategory } from './categories';
import { getMaxSpeedKmh, hasValue, type Tags } from './tags';

const TRAIL_FACTORS = { unpaved: 1.15, paved: 2.6 };
const LOCAL_ROAD_FACTORS = { lane: 2.8, serviceRoad: 2.9 };
const UNPAVED_ROAD_MULTIPLIER = 0.6;

const MAX_SPEEDS_KMH = { low: 50, medium: 80 };
/**
 * Cost per metre by speed limit, and the cost of crossing. With one factor for all speeds, a route
 * either uses fast roads or rides around a whole town to avoid a short stretch at 50 km/h. Most
 * roads without a limit are rural, so `unknown` is high.
 */
const THROUGH_ROAD_COSTS = {
  tertiary: { low: 3.4, medium: 4.2, high: 5.5, unknown: 3.8, crossing: 30 },
  secondary: { low: 10, medium: 12, high: 100, unknown: 60, crossing: 100 },
  primary: { low: 18, medium: 22, high: 110, unknown: 65, crossing: 160 },
  trunk: { low: 40, medium: 50, high: 120, unknown: 70, crossing: 600 },
};

const MULTI_LANE_MULTIPLIER = 1.3;
const DIFFICULT_TERRAIN_MULTIPLIER = 1.4;
const CONDITIONAL_ACCESS_MULTIPLIER = 2;
const ACCESS_MULTIPLIERS: Partial<Record<Access, number>> = {
  unconfirmed: 1.4,
  restricted: 1.5,
  dismount: 3,
  private: 4,
};

export const NODE_COSTS = { barrier: 20, gate: 50, ford: 150, levelCrossing: 300, private: 2_000 };

/** Null for a way without through traffic. */
function getThroughRoadCosts({ highway = '' }: Tags, category: WayCategory) {
  if (category === 'road') return THROUGH_ROAD_COSTS.tertiary;
  if (category === 'motorway' || highway.startsWith('trunk')) return THROUGH_ROAD_COSTS.trunk;
  if (category !== 'mainRoad') return null;
  return highway.startsWith('primary') ? THROUGH_ROAD_COSTS.primary : THROUGH_ROAD_COSTS.secondary;
}

function getSpeedClass(tags: Tags) {
  const maxSpeedKmh = getMaxSpeedKmh(tags);
  if (maxSpeedKmh === 0) return 'unknown';
  if (maxSpeedKmh <= MAX_SPEEDS_KMH.low) return 'low';
  return maxSpeedKmh <= MAX_SPEEDS_KMH.medium ? 'medium' : 'high';
}

function hasSeveralLanes(tags: Tags): boolean {
  return parseInt(tags.lanes ?? '') > (tags.oneway === 'yes' ? 1 : 2);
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
  const throughRoadCosts = getThroughRoadCosts(tags, category);
  if (throughRoadCosts) {
    const laneMultiplier = hasSeveralLanes(tags) ? MULTI_LANE_MULTIPLIER : 1;
    return throughRoadCosts[getSpeedClass(tags)] * laneMultiplier;
  }
  const factor = LOCAL_ROAD_FACTORS[category === 'serviceRoad' ? category : 'lane'];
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
  return getThroughRoadCosts(tags, category)?.crossing ?? 0;
}
