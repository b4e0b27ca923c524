import { MINUTE_MS, offsetPoint, SECOND_MS } from '@hoofway/core';
import { setIsOnline } from '../../store/deviceSlice';
import { selectActiveRide, selectHasUnconfirmedCancel } from '../../store/rideSelectors';
import { updateSettings } from '../../store/settingsSlice';
import { launchOnboardedPhone, STABLE, type TestPhone } from './testing/testPhone';

const INACTIVITY_MS = 5 * MINUTE_MS;
const COUNTDOWN_MS = 30 * SECOND_MS;

let phone: TestPhone;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
  phone.runtime.store.dispatch(updateSettings({ inactivityMin: 5, countdownSec: 30 }));
});

const getPhase = () => phone.select(selectActiveRide)?.phase;

async function startCountdown() {
  const ride = await phone.startRide();
  await phone.clock.advance(INACTIVITY_MS);
  expect(getPhase()).toBe('countdown');
  return { ...ride, alarmId: phone.select(selectActiveRide)!.countdown!.alarmId };
}

describe('countdown', () => {
  it('is reported to the server at once', async () => {
    const { shareToken, alarmId } = await startCountdown();

    expect(phone.backend.getRide(shareToken)!.lastBatch).toMatchObject({
      state: 'recording',
      countdown: { alarmId, remainingSec: 30 },
    });
  });

  it('sounds and vibrates even when speech fails', async () => {
    phone.device.outputs.setSpeechFailing(true);

    await startCountdown();

    expect(phone.device.outputs.isTonePlaying()).toBe(true);
    expect(phone.device.outputs.getVibrationCues()).toEqual(['countdown']);
  });

  it('ends with the notification action, which cancels its id and mails nobody', async () => {
    const { shareToken, alarmId } = await startCountdown();

    await phone.device.notifications.respond({ action: 'confirmOk', alarmId });

    expect(getPhase()).toBe('recording');
    expect(phone.backend.getRide(shareToken)!.alarmStatusById.get(alarmId)).toBe('cancelled');
    expect(phone.getMessageTypes()).toEqual(['link']);
  });

  it('keeps its deadline and id across a kill', async () => {
    const { alarmId } = await startCountdown();
    await phone.clock.advance(COUNTDOWN_MS / 2);

    await phone.relaunch();
    await phone.clock.advance(COUNTDOWN_MS / 2);

    expect(phone.backend.messages.at(-1)).toMatchObject({ messageType: 'alarm', alarmId });
  });

  it('starts when the motion sensor is still, although GPS drifts', async () => {
    await phone.startRide();

    for (let second = 0; second < 6 * 60 && getPhase() === 'recording'; second++) {
      phone.device.motion.emitSample({ x: 0, y: 0, z: 1 });
      await phone.clock.advance(SECOND_MS);
      await phone.device.location.emitPosition(offsetPoint(STABLE, 0, second / 2));
    }

    expect(getPhase()).toBe('countdown');
  });
});

describe('cancel of a countdown', () => {
  it('is shown as unconfirmed if the server knows the countdown', async () => {
    await startCountdown();
    await phone.setOnline(false);

    await phone.runtime.ride.confirmOk();

    expect(phone.select(selectHasUnconfirmedCancel)).toBe(true);
  });

  it('is shown as unconfirmed if a batch passed while the network state was offline', async () => {
    phone.runtime.store.dispatch(setIsOnline(false));
    await startCountdown();
    phone.backend.setMode('absent');

    await phone.runtime.ride.confirmOk();

    expect(phone.select(selectHasUnconfirmedCancel)).toBe(true);
  });

  it('is not shown if the countdown ran entirely offline', async () => {
    await phone.setOnline(false);
    await startCountdown();

    await phone.runtime.ride.confirmOk();

    expect(phone.select(selectHasUnconfirmedCancel)).toBe(false);
  });
});

describe("I'm OK that launches the app in the background", () => {
  async function killDuringCountdown() {
    const countdown = await startCountdown();
    phone.device.appState.setForeground(false);
    phone.device.killApp();
    return { ...countdown, response: { action: 'confirmOk', alarmId: countdown.alarmId } as const };
  }

  it('cancels the countdown on the server, also after its deadline', async () => {
    const { shareToken, alarmId, response } = await killDuringCountdown();
    await phone.clock.advance(COUNTDOWN_MS + MINUTE_MS);

    phone.beginRelaunch();
    await phone.device.notifications.respond(response);

    expect(phone.backend.getRide(shareToken)!.alarmStatusById.get(alarmId)).toBe('cancelled');
    expect(phone.getMessageTypes()).toEqual(['link']);
  });

  it('is stored for the next launch when the cancel fails', async () => {
    const { response } = await killDuringCountdown();
    phone.backend.setMode('absent');

    phone.beginRelaunch();
    await phone.device.notifications.respond(response);
    await phone.relaunch();

    expect(getPhase()).toBe('recording');
    expect(phone.select(selectHasUnconfirmedCancel)).toBe(true);
  });

  it('keeps both deliveries of the response pending during the cancel request', async () => {
    const { response } = await killDuringCountdown();
    phone.backend.setMode('slow');
    const onHandled = jest.fn();

    phone.beginRelaunch();
    void phone.device.notifications.respond(response).then(onHandled);
    void phone.device.notifications.respond(response).then(onHandled);
    await phone.clock.advance(3 * SECOND_MS);

    expect(phone.getRequests('/cancel')).toHaveLength(1);
    expect(onHandled).not.toHaveBeenCalled();
  });
});
