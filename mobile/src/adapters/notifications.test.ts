import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNotificationsAdapter } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const library = jest.mocked(Notifications);
const COUNTDOWN = { id: 'id', category: 'countdown', title: 'Title', body: 'Body' } as const;

const createResponse = (actionIdentifier, data) => ({
  actionIdentifier,
  notification: { request: { content: { data } } },
});

beforeEach(() => jest.resetAllMocks());

describe('notifications adapter', () => {
  it('plays the countdown on the Android alarm stream', () => {
    createNotificationsAdapter();
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'countdown',
      expect.objectContaining({
        importance: Notifications.AndroidImportance.MAX,
        sound: 'countdown_notification.wav',
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      }),
    );
  });

  it("offers I'm OK without unlocking the phone", () => {
    createNotificationsAdapter();
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('countdown', [
      {
        identifier: 'confirmOk',
        buttonTitle: "I'm OK",
        options: { opensAppToForeground: false, isAuthenticationRequired: false },
      },
    ]);
  });

  it('shows a countdown at once, as time sensitive and with its alarm id', async () => {
    await createNotificationsAdapter().showNotification({ ...COUNTDOWN, alarmId: 'alarm-1' });
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id',
      content: expect.objectContaining({
        categoryIdentifier: 'countdown',
        data: { alarmId: 'alarm-1' },
        interruptionLevel: 'timeSensitive',
        sound: 'countdown_notification.wav',
      }),
      trigger: { channelId: 'countdown' },
    });
  });

  it('schedules a notification on its channel for triggerAtMs', async () => {
    await createNotificationsAdapter().showNotification({ ...COUNTDOWN, triggerAtMs: 5000 });
    const [{ trigger }] = library.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'date', date: 5000, channelId: 'countdown' });
  });

  it('cancels a scheduled notification when one with its id is shown', async () => {
    await createNotificationsAdapter().showNotification(COUNTDOWN);
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
  });

  it('runs a cancellation after the show that was called before it', async () => {
    const adapter = createNotificationsAdapter();
    void adapter.showNotification(COUNTDOWN);
    await adapter.cancelNotification('id');
    const [showOrder] = library.scheduleNotificationAsync.mock.invocationCallOrder;
    expect(library.dismissNotificationAsync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      showOrder,
    );
  });

  it('shows a notification after an earlier one has failed', async () => {
    const adapter = createNotificationsAdapter();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed'));
    await expect(adapter.showNotification(COUNTDOWN)).rejects.toThrow('Failed');
    await adapter.showNotification(COUNTDOWN);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['countdown', false],
    ['reminder', true],
  ])('in the foreground, a %s has shouldPlaySound=%s', async (categoryIdentifier, expected) => {
    createNotificationsAdapter();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    const behavior = await handleNotification({ request: { content: { categoryIdentifier } } });
    expect(behavior.shouldPlaySound).toBe(expected);
  });

  it.each([
    ['confirmOk', { alarmId: 'alarm-1' }, { action: 'confirmOk', alarmId: 'alarm-1' }],
    ['expo.modules.notifications.actions.DEFAULT', {}, { action: 'open', alarmId: null }],
  ])('reports the action %s', (actionIdentifier, data, expected) => {
    const handler = jest.fn();
    createNotificationsAdapter().subscribeToResponses(handler);
    const [listener] = library.addNotificationResponseReceivedListener.mock.lastCall;
    listener(createResponse(actionIdentifier, data));
    expect(handler).toHaveBeenCalledWith(expected);
  });

  it('reports the response that launched the process', () => {
    const handler = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(createResponse('confirmOk', {}));
    createNotificationsAdapter().subscribeToResponses(handler);
    expect(handler).toHaveBeenCalledWith({ action: 'confirmOk', alarmId: null });
  });
});

describe('response task', () => {
  // As NotificationSerializer.java writes it, without the mapping that listeners get.
  const TASK_PAYLOAD = {
    actionIdentifier: 'confirmOk',
    notification: { request: { content: { dataString: '{"alarmId":"alarm-1"}' } } },
  };

  function runTask(data) {
    const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
    return executeTask({ data });
  }

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('is defined and registered when the adapter is created', () => {
    createNotificationsAdapter();
    const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall;
    expect(library.registerTaskAsync).toHaveBeenCalledWith(taskName);
  });

  it('is not registered on iOS, which would reject it', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    createNotificationsAdapter();
    expect(library.registerTaskAsync).not.toHaveBeenCalled();
  });

  it('reports the action with the alarm id in dataString', async () => {
    const handler = jest.fn();
    createNotificationsAdapter().subscribeToResponses(handler);
    await runTask(TASK_PAYLOAD);
    expect(handler).toHaveBeenCalledWith({ action: 'confirmOk', alarmId: 'alarm-1' });
  });

  it('stays pending until the handler settles', async () => {
    const onTaskEnd = jest.fn();
    createNotificationsAdapter().subscribeToResponses(() => new Promise(() => {}));
    void runTask(TASK_PAYLOAD).then(onTaskEnd);
    await new Promise(setImmediate);
    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  it('ignores a payload that is not a response', async () => {
    const handler = jest.fn();
    createNotificationsAdapter().subscribeToResponses(handler);
    await runTask({ notification: null, data: {} });
    expect(handler).not.toHaveBeenCalled();
  });
});
