import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationResponse,
  NotificationsAdapter,
} from '../types/adapters';

const CONFIRM_OK_ACTION = 'confirmOk';
const COUNTDOWN_SOUND = 'countdown_notification.wav';
const RESPONSE_TASK_NAME = 'notification-response';

type ResponseHandler = (response: NotificationResponse) => Promise<void>;

/** A listener receives `data`; a task receives the same object as JSON in `dataString`. */
type ResponseContent = Notifications.NotificationContent & { dataString?: string };

/** Channel and category ids are the values of `LocalNotification.category`. */
function registerCategories() {
  return Promise.allSettled([
    // The alarm stream sounds in silent mode and has a volume of its own.
    Notifications.setNotificationChannelAsync('countdown', {
      name: 'Are you OK?',
      importance: Notifications.AndroidImportance.MAX,
      sound: COUNTDOWN_SOUND,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    }),
    Notifications.setNotificationChannelAsync('reminder', {
      name: 'Ride reminders',
      importance: Notifications.AndroidImportance.HIGH,
    }),
    // The action works on the lock screen only if it does not open the app.
    Notifications.setNotificationCategoryAsync('countdown', [
      {
        identifier: CONFIRM_OK_ACTION,
        buttonTitle: "I'm OK",
        options: { opensAppToForeground: false, isAuthenticationRequired: false },
      },
    ]),
  ]);
}

/** In the foreground the countdown has its own screen and tone. */
async function getForegroundBehavior({ request }: Notifications.Notification) {
  const isAlerting = request.content.categoryIdentifier !== 'countdown';
  return {
    shouldShowBanner: isAlerting,
    shouldPlaySound: isAlerting,
    shouldShowList: true,
    shouldSetBadge: false,
  };
}

function toRequest(notification: LocalNotification): Notifications.NotificationRequestInput {
  const { id, category, title, body, triggerAtMs, alarmId } = notification;
  const dateTrigger = triggerAtMs !== undefined && {
    type: Notifications.SchedulableTriggerInputTypes.DATE as const,
    date: triggerAtMs,
  };
  return {
    identifier: id,
    content: {
      title,
      body,
      categoryIdentifier: category,
      data: alarmId ? { alarmId } : {},
      sound: category === 'countdown' ? COUNTDOWN_SOUND : true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: category, ...dateTrigger },
  };
}

function toResponse(response: Notifications.NotificationResponse): NotificationResponse {
  const content: ResponseContent = response.notification.request.content;
  const { alarmId } = content.data ?? JSON.parse(content.dataString ?? '{}');
  return {
    action: response.actionIdentifier === CONFIRM_OK_ACTION ? 'confirmOk' : 'open',
    alarmId: typeof alarmId === 'string' ? alarmId : null,
  };
}

async function removeNotification(id: string): Promise<void> {
  await Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
}

async function replaceNotification(notification: LocalNotification): Promise<void> {
  // On Android an immediate notification leaves a scheduled one with the same id in place.
  await Promise.allSettled([removeNotification(notification.id)]);
  await Notifications.scheduleNotificationAsync(toRequest(notification));
}

/**
 * Android runs this task for an action in the background, and starts the app for it if necessary.
 * iOS starts the app and calls the listener; its task requires the push background mode.
 */
function registerResponseTask(handlers: ReadonlySet<ResponseHandler>): void {
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    RESPONSE_TASK_NAME,
    async ({ data }) => {
      if (!('actionIdentifier' in data)) return;
      await Promise.all([...handlers].map((handler) => handler(toResponse(data))));
    },
  );
  void Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

/** Call it while the entry file loads: an event for an undefined task unregisters the task. */
export function createNotificationsAdapter(): NotificationsAdapter {
  const handlers = new Set<ResponseHandler>();
  if (Platform.OS === 'android') registerResponseTask(handlers);
  let lastOperation: Promise<unknown> = registerCategories();
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  /** Runs operations in call order, so that a removal cannot overtake what it removes. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    showNotification: (notification) => enqueueOperation(() => replaceNotification(notification)),
    cancelNotification: (id) => enqueueOperation(() => removeNotification(id)),
    subscribeToResponses(handler) {
      function handleResponse(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        void handler(toResponse(response));
      }
      // A response that launched the process precedes every listener.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        subscription.remove();
      };
    },
  };
}
