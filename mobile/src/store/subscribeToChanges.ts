import type { Unsubscribe } from '../types/adapters';
import type { AppStore, RootState } from './createStore';

/** Calls `listener` after each action that changes the result of one of `selectors`. */
export function subscribeToChanges(
  store: AppStore,
  selectors: ((state: RootState) => unknown)[],
  listener: () => void,
): Unsubscribe {
  const selectValues = () => selectors.map((select) => select(store.getState()));
  let values = selectValues();
  return store.subscribe(() => {
    const previousValues = values;
    values = selectValues();
    if (values.some((value, index) => value !== previousValues[index])) listener();
  });
}
