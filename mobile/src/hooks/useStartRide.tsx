import { useState } from 'react';
import { PreRideSheet } from '../components/startRide/PreRideSheet';
import { getBlockingIssue, getReadinessWarnings } from '../lib/readiness/rideReadiness';
import { selectAlarmContacts } from '../store/contactsSlice';
import type { RootState } from '../store/createStore';
import { selectBattery, selectPermissions } from '../store/deviceSlice';
import type { RidePlan } from '../types/runtime';
import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';

function selectIsReadyToRide(state: RootState): boolean {
  const permissions = selectPermissions(state);
  return (
    selectAlarmContacts(state).length > 0 &&
    getBlockingIssue(permissions) === null &&
    getReadinessWarnings(permissions, selectBattery(state)).length === 0
  );
}

/** Starts a ride at once if every check passes, and otherwise opens `startRideSheet`. */
export function useStartRide() {
  const runtime = useRuntime();
  const [pendingPlan, setPendingPlan] = useState<RidePlan | null>(null);

  const start = useAsyncAction(async (plan: RidePlan) => {
    const alarmEnabled = selectAlarmContacts(runtime.store.getState()).length > 0;
    try {
      await runtime.ride.startRide({ plan, alarmEnabled });
      setPendingPlan(null);
    } catch (error) {
      setPendingPlan(plan);
      throw error;
    }
  });

  async function startRide(plan: RidePlan): Promise<void> {
    await runtime.refreshDeviceStatus();
    if (selectIsReadyToRide(runtime.store.getState())) await start.run(plan);
    else setPendingPlan(plan);
  }

  const startRideSheet = pendingPlan && (
    <PreRideSheet
      hasStartFailed={start.hasFailed}
      isStarting={start.isPending}
      onStart={() => start.run(pendingPlan)}
      onClose={() => setPendingPlan(null)}
    />
  );
  return { startRide, startRideSheet };
}
