import type { DeviceAdapters, LocalNotification } from '../../types/adapters';
import type { RideEffect } from '../ride/events';

/** Starts `action` synchronously and ignores its failure, so that one output cannot stop another. */
export async function runIgnoringErrors(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch {
    // The rider has no remedy for a failed device call, and the next event repeats what matters.
  }
}

/** Voice, vibration, tone and notifications. No method throws or has to be awaited. */
export function createSignals({ audio, notifications, speech, vibration }: DeviceAdapters) {
  // In order, so that a cancel never overtakes the notification that it cancels.
  let lastNotificationCall = Promise.resolve();
  let lastSpeechCall = Promise.resolve();

  function queueNotificationCall(call: () => Promise<void>): void {
    lastNotificationCall = lastNotificationCall.then(() => runIgnoringErrors(call));
  }

  function stopSpeech(): void {
    lastSpeechCall = runIgnoringErrors(() => speech.stop());
  }

  /** Speaks after the utterance in progress. */
  function queueSpeech(text: string, volume: number): void {
    void lastSpeechCall.then(() => runIgnoringErrors(() => speech.speak(text, volume)));
  }

  function cancelNotification(id: string): void {
    queueNotificationCall(() => notifications.cancelNotification(id));
  }

  /** Ignores effects that are not signals. */
  function playEffect(effect: RideEffect): void {
    switch (effect.type) {
      case 'vibrate':
        return void runIgnoringErrors(() => vibration.vibrate(effect.cue));
      case 'speak':
        stopSpeech();
        return queueSpeech(effect.text, effect.volume);
      case 'playCountdownTone':
        return void runIgnoringErrors(() => audio.playCountdownTone(effect.volume));
      case 'stopCountdownSignals':
        void runIgnoringErrors(() => audio.stopCountdownTone());
        void runIgnoringErrors(() => vibration.cancel());
        return stopSpeech();
      case 'showNotification':
        return queueNotificationCall(() => notifications.showNotification(effect.notification));
      case 'cancelNotification':
        return cancelNotification(effect.id);
    }
  }

  return {
    playEffect,
    queueSpeech,
    cancelNotification,
    showReminder(reminder: Omit<LocalNotification, 'category'>): void {
      playEffect({ type: 'showNotification', notification: { ...reminder, category: 'reminder' } });
    },
  };
}
