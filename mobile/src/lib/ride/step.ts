import type { VibrationCue } from '../../types/adapters';
import type { RideContext, RideEffect, RideTransition } from './events';
import type { EngineState } from './state';

/** A private copy of the state that the handlers of one event modify, and their effects. */
export interface Step extends EngineState {
  context: RideContext;
  effects: RideEffect[];
  /** Spoken as one utterance after all other effects, if the voice is on. */
  phrases: string[];
}

/** Copies each object that a handler modifies in place; handlers replace all others. */
export function beginStep({ ride, transient }: EngineState, context: RideContext): Step {
  const { guidance } = ride;
  return {
    ride: {
      ...ride,
      position: { ...ride.position },
      track: { ...ride.track },
      inactivity: { ...ride.inactivity },
      pause: ride.pause && { ...ride.pause },
      countdown: ride.countdown && { ...ride.countdown },
      guidance: guidance && {
        ...guidance,
        progress: guidance.progress && { ...guidance.progress },
      },
    },
    transient: { ...transient },
    context,
    effects: [],
    phrases: [],
  };
}

export function finishStep({ ride, transient, context, effects, phrases }: Step): RideTransition {
  const { voice, volume } = context.settings;
  if (voice && phrases.length > 0) effects.push({ type: 'speak', text: phrases.join(' '), volume });
  return { state: { ride, transient }, effects };
}

export function emitGuidanceVibration(step: Step, cue: VibrationCue): void {
  if (step.context.settings.haptics) step.effects.push({ type: 'vibrate', cue });
}

/** Speaks `text` at full volume whatever the settings, in place of this step's phrases. */
export function emitSafetySpeech(step: Step, text: string): void {
  step.phrases = [];
  step.effects.push({ type: 'speak', text, volume: 1 });
}
