import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppStore';
import type { PersistedRide } from '../../lib/ride/state';
import { selectActiveRide } from '../../store/rideSelectors';

/**
 * Derives a value from the active ride, and re-renders only when that value changes (compared
 * shallowly). The result is null once the ride has ended. `ride.clockMs` advances every second.
 */
export function useRideValue<Value>(getValue: (ride: PersistedRide) => Value): Value | null {
  return useAppSelector((state) => {
    const ride = selectActiveRide(state);
    return ride && getValue(ride);
  }, shallowEqual);
}
