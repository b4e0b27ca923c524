import type { PlanningErrorCode } from '@hoofway/core';

export class PlanningError extends Error {
  override name = 'PlanningError';
  readonly code: PlanningErrorCode;
  /** The point at fault, as an index into `[start, ...waypoints, end]`. */
  readonly pointIndex: number;

  constructor(code: PlanningErrorCode, pointIndex: number, message: string) {
    super(message);
    this.code = code;
    this.pointIndex = pointIndex;
  }
}
