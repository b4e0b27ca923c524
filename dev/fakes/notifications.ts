import type {
  LocalNotification,
  NotificationResponse,
  NotificationsAdapter,
} from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

export function createFakeNotifications(getTimeMs: () => number) {
  const handlers = new Set<(response: NotificationResponse) => Promise<void>>();
  const notifications = new Map<string, LocalNotification>();
  const log: LocalNotification[] = [];
  const isDue = ({ triggerAtMs = 0 }: LocalNotification) => triggerAtMs <= getTimeMs();

  return {
    /** Every argument of `showNotification`, in order. */
    log,
    getPresented: () => [...notifications.values()].filter(isDue),
    getScheduled: () => [...notifications.values()].filter((each) => !isDue(each)),
    /** Delivers one response to a notification. Resolves when the app has handled it. */
    async respond(response: NotificationResponse) {
      await Promise.all([...handlers].map((handler) => handler(response)));
    },
    createAdapter: (process: AppProcess): NotificationsAdapter => ({
      showNotification: process.guardAsync((notification) => {
        notifications.set(notification.id, notification);
        log.push(notification);
      }),
      cancelNotification: process.guardAsync((id) => {
        notifications.delete(id);
      }),
      subscribeToResponses: (handler) => process.addSubscription(handlers, handler),
    }),
  };
}
