import type { AppStore } from '../../store/createStore';
import type { AppStateAdapter } from '../../types/adapters';

/**
 * A view of `store` that notifies its subscribers only in the foreground, and on return to it.
 * The state changes every second of a ride, and nothing needs rendering while the screen is off.
 */
export function createForegroundStore(store: AppStore, appState: AppStateAdapter): AppStore {
  function subscribe(listener: () => void) {
    const notifyInForeground = () => appState.isForeground() && listener();
    const subscriptions = [
      store.subscribe(notifyInForeground),
      appState.subscribe(notifyInForeground),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }
  return { ...store, subscribe };
}
