import { AppState } from 'react-native';
import type { AppStateAdapter } from '../types/adapters';

export const appStateAdapter: AppStateAdapter = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
