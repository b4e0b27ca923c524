import type { Unsubscribe } from '../../mobile/src/types/adapters';

/** One launch of the app. After `kill`, its adapters have no effect and never answer. */
export interface AppProcess {
  isAlive(): boolean;
  kill(): void;
  /** Wraps a synchronous effect so that it is dropped after `kill`. */
  guardEffect<Args extends unknown[]>(effect: (...args: Args) => void): (...args: Args) => void;
  /** Wraps an operation so that it neither starts nor settles after `kill`. */
  guardAsync<Args extends unknown[], Result>(
    operation: (...args: Args) => Result | Promise<Result>,
  ): (...args: Args) => Promise<Result>;
  /** Adds `entry` to `entries` until it is unsubscribed or the process is killed. */
  addSubscription<Entry>(entries: Set<Entry>, entry: Entry): Unsubscribe;
}

export function createAppProcess(): AppProcess {
  const subscriptions = new Set<Unsubscribe>();
  let isAlive = true;

  return {
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    guardEffect:
      (effect) =>
      (...args) => {
        if (isAlive) effect(...args);
      },
    guardAsync:
      (operation) =>
      (...args) =>
        new Promise((resolve, reject) => {
          if (!isAlive) return;
          Promise.resolve(operation(...args)).then(
            (result) => isAlive && resolve(result),
            (error) => isAlive && reject(error),
          );
        }),
    addSubscription(entries, entry) {
      const unsubscribe = () => {
        entries.delete(entry);
        subscriptions.delete(unsubscribe);
      };
      if (isAlive) {
        entries.add(entry);
        subscriptions.add(unsubscribe);
      }
      return unsubscribe;
    },
  };
}
