import { AppState } from 'react-native';
import type { AppStateAdapter } from '../types/adapters';

/** iOS is `inactive` during a launch by the rider and under system dialogs, but is on screen. */
function isOnScreen(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export const appStateAdapter: AppStateAdapter = {
  isForeground: () => isOnScreen(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isOnScreen(state)),
    );
    return () => subscription.remove();
  },
};
