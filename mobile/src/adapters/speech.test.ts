import { speak } from 'expo-speech';
import { speechAdapter } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

it("speaks English at the given volume through the app's audio session", () => {
  speechAdapter.speak('Turn left.', 0.6);
  expect(speak).toHaveBeenCalledWith('Turn left.', {
    language: 'en',
    volume: 0.6,
    useApplicationAudioSession: true,
  });
});
