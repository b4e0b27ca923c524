import { MAX_WAYPOINT_COUNT, type LatLon } from '@hoofway/core';

export const MAX_POINT_COUNT = MAX_WAYPOINT_COUNT + 2;

export interface PointToPointPlan {
  mode: 'pointToPoint';
  /** `[start, ...waypoints, end]`. */
  points: readonly LatLon[];
}

export interface LoopPlan {
  mode: 'loop';
  /** Empty, or the start. */
  points: readonly LatLon[];
  distanceM: number;
  seed: number;
  isReversed?: boolean;
}

export type Plan = PointToPointPlan | LoopPlan;

export type PlanEdit =
  /** Appends the point, or inserts it at `index`. In a loop it replaces the start. */
  | { type: 'addPoint'; point: LatLon; index?: number }
  | { type: 'movePoint'; index: number; point: LatLon }
  | { type: 'removePoint'; index: number }
  | { type: 'reverse' }
  | { type: 'clear' }
  | { type: 'selectPointToPoint' }
  /** `defaultStart` applies when the plan has no start yet. */
  | { type: 'selectLoop'; defaultStart: LatLon | null; distanceM: number }
  | { type: 'setLoopDistance'; distanceM: number }
  | { type: 'advanceLoopSeed' };

export type PlanAction = PlanEdit | { type: 'undo' };

export interface PlanHistory {
  plan: Plan;
  /** Oldest first. */
  previousPlans: readonly Plan[];
}

export const EMPTY_PLAN_HISTORY: PlanHistory = {
  plan: { mode: 'pointToPoint', points: [] },
  previousPlans: [],
};

export function canAddPoint(plan: Plan): boolean {
  return plan.points.length < MAX_POINT_COUNT;
}

/** Returns `plan` itself when the edit changes nothing. */
function applyEdit(plan: Plan, edit: PlanEdit): Plan {
  const { points } = plan;
  switch (edit.type) {
    case 'addPoint': {
      if (plan.mode === 'loop') return { ...plan, points: [edit.point] };
      if (!canAddPoint(plan)) return plan;
      const index = edit.index ?? points.length;
      return { ...plan, points: [...points.slice(0, index), edit.point, ...points.slice(index)] };
    }
    case 'movePoint':
      return {
        ...plan,
        points: points.map((point, index) => (index === edit.index ? edit.point : point)),
      };
    case 'removePoint':
      return { ...plan, points: points.filter((_, index) => index !== edit.index) };
    case 'reverse':
      if (plan.mode === 'loop') return { ...plan, isReversed: !plan.isReversed };
      return { ...plan, points: [...points].reverse() };
    case 'clear':
      return { ...plan, points: [] };
    case 'selectPointToPoint':
      return plan.mode === 'pointToPoint' ? plan : { mode: 'pointToPoint', points };
    case 'selectLoop': {
      if (plan.mode === 'loop') return plan;
      const start = points.at(0) ?? edit.defaultStart;
      return { mode: 'loop', points: start ? [start] : [], distanceM: edit.distanceM, seed: 1 };
    }
    case 'setLoopDistance':
      if (plan.mode !== 'loop' || plan.distanceM === edit.distanceM) return plan;
      return { ...plan, distanceM: edit.distanceM };
    case 'advanceLoopSeed':
      return plan.mode === 'loop' ? { ...plan, seed: plan.seed + 1 } : plan;
  }
}

/** Equal for plans whose alternative routes correspond by index: a loop plan and its reverse. */
export function getAlternativesKey(plan: Plan): string {
  return JSON.stringify({ ...plan, isReversed: undefined });
}

/** New loops come in the router's direction, in which no one-way forces a detour. */
function resetDirection(editedPlan: Plan, plan: Plan): Plan {
  const hasNewLoops = getAlternativesKey(editedPlan) !== getAlternativesKey(plan);
  return editedPlan.mode === 'loop' && editedPlan.isReversed && hasNewLoops
    ? { ...editedPlan, isReversed: false }
    : editedPlan;
}

export function reducePlanHistory(history: PlanHistory, action: PlanAction): PlanHistory {
  const { plan, previousPlans } = history;
  if (action.type === 'undo') {
    return { plan: previousPlans.at(-1) ?? plan, previousPlans: previousPlans.slice(0, -1) };
  }
  const editedPlan = applyEdit(plan, action);
  if (editedPlan === plan) return history;
  return { plan: resetDirection(editedPlan, plan), previousPlans: [...previousPlans, plan] };
}

/** True when the plan has every point that a request needs. */
export function isPlanComplete({ mode, points }: Plan): boolean {
  return points.length >= (mode === 'loop' ? 1 : 2);
}

export function getPointRole(plan: Plan, index: number): 'start' | 'waypoint' | 'end' {
  if (index === 0) return 'start';
  return index === plan.points.length - 1 ? 'end' : 'waypoint';
}

/** The point's name inside a sentence: "the start", "waypoint 2", "the end". */
export function describePoint(plan: Plan, index: number): string {
  const role = getPointRole(plan, index);
  return role === 'waypoint' ? `waypoint ${index}` : `the ${role}`;
}
