import type {
  DeviceAdapters,
  SystemSettingsPage,
  VibrationCue,
} from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

type Output =
  | { type: 'speech'; text: string; volume: number }
  | { type: 'vibration'; cue: VibrationCue }
  | { type: 'tone'; volume: number }
  | { type: 'shareText'; message: string }
  | { type: 'shareFile'; name: string; mimeType: string; text: string }
  | { type: 'sms'; phoneNumbers: string[]; message: string }
  | { type: 'openUrl'; url: string }
  | { type: 'openSystemSettings'; page: SystemSettingsPage };

export type OutputEntry = Output & { timeMs: number };

type OutputAdapters = Pick<
  DeviceAdapters,
  'audio' | 'keepAwake' | 'linking' | 'sharing' | 'speech' | 'vibration'
>;

/** Records what the rider would hear and feel, and what the app hands to other apps. */
export function createFakeOutputs(getTimeMs: () => number) {
  const log: OutputEntry[] = [];
  const wakeLocks = new Set<object>();
  let isSpeechFailing = false;
  let isSharingFailing = false;
  let isTonePlaying = false;

  function getEntries<Type extends Output['type']>(type: Type) {
    return log.filter(
      (entry): entry is Extract<OutputEntry, { type: Type }> => entry.type === type,
    );
  }

  function createAdapters(process: AppProcess): OutputAdapters {
    const record = process.guardEffect((output: Output) => {
      log.push({ ...output, timeMs: getTimeMs() });
    });
    const recordAsync = process.guardAsync(record);
    const setTonePlaying = process.guardEffect((isPlaying: boolean) => {
      isTonePlaying = isPlaying;
    });

    return {
      speech: {
        speak(text, volume) {
          if (isSpeechFailing) throw new Error('The speech engine is unavailable.');
          record({ type: 'speech', text, volume });
        },
        stop: process.guardAsync(() => {}),
      },
      vibration: {
        vibrate: (cue) => record({ type: 'vibration', cue }),
        cancel() {},
        playButtonFeedback() {},
      },
      audio: {
        configureSession: process.guardAsync(() => {}),
        playCountdownTone(volume) {
          setTonePlaying(true);
          record({ type: 'tone', volume });
        },
        stopCountdownTone: () => setTonePlaying(false),
      },
      keepAwake: { activate: () => process.addSubscription(wakeLocks, {}) },
      sharing: {
        async shareText(message) {
          if (isSharingFailing) throw new Error('The share sheet is unavailable.');
          await recordAsync({ type: 'shareText', message });
        },
        shareFile: (file) => recordAsync({ type: 'shareFile', ...file }),
        composeSms: (phoneNumbers, message) => recordAsync({ type: 'sms', phoneNumbers, message }),
      },
      linking: {
        openUrl: (url) => recordAsync({ type: 'openUrl', url }),
        openSystemSettings: (page) => recordAsync({ type: 'openSystemSettings', page }),
      },
    };
  }

  return {
    /** Every output, in order. */
    log,
    getEntries,
    getSpokenTexts: () => getEntries('speech').map((entry) => entry.text),
    getVibrationCues: () => getEntries('vibration').map((entry) => entry.cue),
    isTonePlaying: () => isTonePlaying,
    isScreenKeptAwake: () => wakeLocks.size > 0,
    setSpeechFailing(isFailing: boolean) {
      isSpeechFailing = isFailing;
    },
    setSharingFailing(isFailing: boolean) {
      isSharingFailing = isFailing;
    },
    createAdapters,
  };
}
