import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createAudioAdapter } from './audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));

beforeEach(() => jest.clearAllMocks());

describe('audio adapter', () => {
  it('plays in silent mode and in the background, over ducked music', async () => {
    await createAudioAdapter().configureSession();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('replays the tone from its start at each call', () => {
    const adapter = createAudioAdapter();
    adapter.playCountdownTone(0.1);
    adapter.playCountdownTone(0.2);
    const player = jest.mocked(createAudioPlayer).mock.results[0].value;
    expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
    expect(player.play).toHaveBeenCalledTimes(2);
    expect(player.volume).toBe(0.2);
  });

  it('keeps the session active when the tone ends', () => {
    createAudioAdapter().playCountdownTone(1);
    const [, options] = jest.mocked(createAudioPlayer).mock.lastCall;
    expect(options).toEqual({ keepAudioSessionActive: true });
  });
});
