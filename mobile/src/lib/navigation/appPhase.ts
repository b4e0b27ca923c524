import type { RootState } from '../../store/createStore';
import { selectIsStoreLoaded, selectStorageStatus } from '../../store/deviceSlice';
import { selectIsOnboardingComplete } from '../../store/profileSlice';
import { selectActiveRideId } from '../../store/rideSelectors';

export type AppPhase = 'loading' | 'ride' | 'main' | 'storageFailure' | 'onboarding';

/** Decides which routes exist. An active ride comes first, so that nothing pulls a rider out of it. */
export function selectAppPhase(state: RootState): AppPhase {
  if (!selectIsStoreLoaded(state)) return 'loading';
  if (selectActiveRideId(state) !== null) return 'ride';
  if (selectIsOnboardingComplete(state)) return 'main';
  return selectStorageStatus(state) === 'readFailed' ? 'storageFailure' : 'onboarding';
}
