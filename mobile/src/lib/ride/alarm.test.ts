import { HOUR_MS, MINUTE_MS } from '@hoofway/core';
import { COUNTDOWN_NOTIFICATION_ID } from './phase';
import {
  createSession,
  getVibrationCues,
  ridePath,
  START_MS,
  stayAt,
  toPoint,
} from './testing/fixtures';

const THRESHOLD_MS = 10 * MINUTE_MS;

function createCountdownSession(options = {}) {
  const session = createSession(options);
  stayAt(session, [0, 0], 600);
  return session;
}

function createAlarmSession() {
  const session = createCountdownSession();
  session.advanceTime(MINUTE_MS);
  return session;
}

function getNotifications(session) {
  return session.getEffects('showNotification').map(({ notification }) => notification);
}

describe('the countdown', () => {
  it('opens with vibration and voice although both are switched off', () => {
    const session = createCountdownSession({
      settings: { voice: false, haptics: false, volume: 0 },
    });

    expect(getVibrationCues(session)).toEqual(['countdown']);
    expect(session.getEffects('speak')).toMatchObject([
      { text: "Are you OK? Tap I'm OK, or your contacts get an alarm in 60 seconds.", volume: 1 },
    ]);
  });

  it('plays a tone each second that reaches full volume within 10 s', () => {
    const session = createCountdownSession();
    session.advanceTime(10_000);

    expect(session.getEffects('playCountdownTone').map(({ volume }) => volume)).toEqual([
      0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1, 1,
    ]);
  });

  it('shows a notification that carries its alarm id', () => {
    expect(getNotifications(createCountdownSession()).at(-1)).toMatchObject({
      category: 'countdown',
      alarmId: 'alarm-1',
    });
  });

  it('runs its full length when the threshold passed long before', () => {
    const session = createSession({ settings: { countdownSec: 30 } });
    session.nowMs += HOUR_MS;
    session.sendEvent({ type: 'fixes', fixes: [] });

    expect(session.view).toMatchObject({ phase: 'countdown', countdownRemainingSec: 30 });
  });

  it('keeps its deadline and id across a relaunch', () => {
    const session = createCountdownSession();
    const { countdown } = session.ride;
    session.nowMs += 20_000;
    session.restartProcess();
    session.sendEvent({ type: 'appLaunched' });

    expect(session.ride.countdown).toEqual(countdown);
  });

  it('keeps its remaining time when the clock steps back', () => {
    const session = createCountdownSession();
    session.advanceTime(20_000);
    session.nowMs -= HOUR_MS;
    session.sendEvent({ type: 'tick' });

    expect(session.view.countdownRemainingSec).toBe(40);
  });

  it('is not stopped by movement', () => {
    const session = createCountdownSession();
    ridePath(
      session,
      [
        [0, 0],
        [400, 0],
      ],
      { speedMps: 6 },
    );

    expect(session.ride.phase).toBe('alarm');
  });

  it.each([
    { type: 'pause' },
    { type: 'resume' },
    { type: 'end' },
    { type: 'cancelAlarm' },
    { type: 'navigateHome', stable: toPoint([900, 0]) },
    { type: 'confirmOk', alarmId: 'an-earlier-alarm' },
  ])('is not stopped by $type', (event) => {
    const session = createCountdownSession();
    session.sendEvent(event);

    expect(session.ride.phase).toBe('countdown');
  });

  it('ends in one alarm with its id and the last position', () => {
    const session = createCountdownSession();
    session.advanceTime(HOUR_MS);

    expect(session.getEffects('sendAlarm')).toMatchObject([
      {
        elapsedMs: THRESHOLD_MS + MINUTE_MS,
        alarm: { alarmId: 'alarm-1', reason: 'inactivity' },
        fix: toPoint([0, 0]),
      },
    ]);
  });

  it('ends in the alarm at a launch after its deadline', () => {
    const session = createCountdownSession();
    session.nowMs += HOUR_MS;
    session.restartProcess();
    session.sendEvent({ type: 'appLaunched' });

    expect(session.ride.alarm).toMatchObject({ alarmId: 'alarm-1' });
  });
});

describe('"I\'m OK"', () => {
  it.each([null, 'alarm-1'])('with alarm id %s queues a cancel and sends no alarm', (alarmId) => {
    const session = createCountdownSession();
    session.sendEvent({ type: 'confirmOk', alarmId });
    session.advanceTime(2 * MINUTE_MS);

    expect(session.getEffects('cancelAlarm')).toMatchObject([{ alarmId: 'alarm-1' }]);
    expect(session.getEffects('sendAlarm')).toEqual([]);
  });

  it('stops the signals and removes the notification', () => {
    const session = createCountdownSession();
    session.sendEvent({ type: 'confirmOk', alarmId: null });

    expect(session.getEffects('stopCountdownSignals')).toHaveLength(1);
    expect(session.getEffects('cancelNotification')).toMatchObject([
      { id: COUNTDOWN_NOTIFICATION_ID },
    ]);
  });

  it('restarts the window, and the next countdown has a new id', () => {
    const session = createCountdownSession();
    session.advanceTime(30_000);
    session.sendEvent({ type: 'confirmOk', alarmId: null });
    session.advanceTime(THRESHOLD_MS);

    expect(session.getCountdownTimesMs()).toEqual([THRESHOLD_MS, 2 * THRESHOLD_MS + 30_000]);
    expect(session.ride.countdown.alarmId).toBe('alarm-2');
  });

  it('on the wake-up notification prevents the overdue countdown', () => {
    const session = createSession();
    session.nowMs += THRESHOLD_MS + MINUTE_MS;
    session.sendEvent({ type: 'confirmOk', alarmId: null });

    expect(session.ride.phase).toBe('recording');
  });
});

describe('the alarm', () => {
  it.each([{ type: 'end' }, { type: 'pause' }, { type: 'confirmOk', alarmId: 'alarm-1' }])(
    'is not ended by $type',
    (event) => {
      const session = createAlarmSession();
      session.sendEvent(event);

      expect(session.ride.phase).toBe('alarm');
    },
  );

  it('keeps recording positions', () => {
    const session = createAlarmSession();
    ridePath(
      session,
      [
        [0, 0],
        [100, 0],
      ],
      { speedMps: 5 },
    );

    expect(session.view.distanceM).toBeCloseTo(100, 0);
  });

  it('is cancelled under its id, with a full window afterwards', () => {
    const session = createAlarmSession();
    session.sendEvent({ type: 'cancelAlarm' });
    session.advanceTime(THRESHOLD_MS - 1_000);

    expect(session.getEffects('cancelAlarm')).toMatchObject([{ alarmId: 'alarm-1' }]);
    expect(session.ride).toMatchObject({ phase: 'recording', alarm: null });
  });
});

describe('SOS', () => {
  it('is sent at once while paused, without the alarm and without a fix', () => {
    const session = createSession({ alarmEnabled: false });
    session.sendEvent({ type: 'pause' });
    session.sendEvent({ type: 'raiseManualAlarm' });

    expect(session.getEffects('sendAlarm')).toMatchObject([
      { alarm: { reason: 'manual' }, fix: null },
    ]);
  });

  it('takes the id of a running countdown', () => {
    const session = createCountdownSession();
    session.sendEvent({ type: 'raiseManualAlarm' });

    expect(session.ride.alarm).toMatchObject({ alarmId: 'alarm-1', reason: 'manual' });
  });

  it('raises no second alarm', () => {
    const session = createAlarmSession();
    session.sendEvent({ type: 'raiseManualAlarm' });

    expect(session.getEffects('sendAlarm')).toHaveLength(1);
  });
});

describe('the wake-up notification', () => {
  it('is scheduled at the inactivity deadline', () => {
    expect(getNotifications(createSession())).toMatchObject([
      { id: COUNTDOWN_NOTIFICATION_ID, triggerAtMs: START_MS + THRESHOLD_MS },
    ]);
  });

  it('follows a moving rider, at most twice a minute', () => {
    const session = createSession();
    ridePath(session, [
      [0, 0],
      [2_000, 0],
    ]);

    const notifications = getNotifications(session);
    expect(notifications.at(-1).triggerAtMs - session.nowMs).toBeGreaterThan(9 * MINUTE_MS);
    expect(notifications.length).toBeLessThanOrEqual(41);
  });

  it.each(['pause', 'end', 'raiseManualAlarm'])('is cancelled by %s', (type) => {
    const session = createSession();
    session.sendEvent({ type });

    expect(session.getEffects('cancelNotification')).toMatchObject([
      { id: COUNTDOWN_NOTIFICATION_ID },
    ]);
  });
});
