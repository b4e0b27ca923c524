import { ApiError } from '../../api/apiError';
import { describePoint, type Plan } from './plan';

const TOO_MANY_REQUESTS_STATUS = 429;

export interface PlanningFailure {
  title: string;
  message: string;
  /** `retry` when the same request can succeed later, `edit` when the plan must change. */
  recoveryAction: 'retry' | 'edit';
  /** The index in `plan.points` of the point at fault. */
  pointIndex?: number;
}

/** For a successful response that holds no route. */
export function describeEmptyResult(plan: Plan): PlanningFailure {
  return plan.mode === 'loop'
    ? {
        title: 'No loop found',
        message: 'Try another distance, or tap the map to start somewhere else.',
        recoveryAction: 'edit',
      }
    : {
        title: 'Start and end are the same place',
        message: 'Move one of them, or choose Loop for a round trip.',
        recoveryAction: 'edit',
      };
}

export function describePlanningError(error: unknown, plan: Plan): PlanningFailure {
  if (!(error instanceof ApiError) || error.isUnreachable) {
    return {
      title: "Can't reach the planner",
      message: 'Your points are kept, and your saved routes still work.',
      recoveryAction: 'retry',
    };
  }
  if (error.status === TOO_MANY_REQUESTS_STATUS) {
    return {
      title: 'The planner is busy',
      message: 'Wait a minute and try again. Your points are kept.',
      recoveryAction: 'retry',
    };
  }
  const { pointIndex = 0 } = error;
  const pointName = describePoint(plan, pointIndex);
  switch (error.code) {
    case 'outside_coverage':
      return {
        title: 'Outside the map',
        message: `There is no riding map for ${pointName} yet. You can still record a ride there, with the live link and the alarm.`,
        recoveryAction: 'edit',
        pointIndex,
      };
    case 'no_nearby_way':
      return {
        title: 'No way nearby',
        message: `There is no way open to horses near ${pointName}. Move it closer to a track or lane.`,
        recoveryAction: 'edit',
        pointIndex,
      };
    case 'no_route':
      if (plan.mode === 'loop') return describeEmptyResult(plan);
      return {
        title: 'No route for horses',
        message: `No way open to horses connects ${pointName} with the rest of your route. Move or remove it.`,
        recoveryAction: 'edit',
        pointIndex,
      };
    default:
      return {
        title: "This route can't be planned",
        message:
          'The planner refused these points. Move them, or update Hoofway if it keeps happening.',
        recoveryAction: 'edit',
      };
  }
}
