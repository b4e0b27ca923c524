import { Platform, Vibration } from 'react-native';
import { vibrationAdapter } from './vibration';

beforeEach(() => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation().mockClear();
  jest.spyOn(Vibration, 'cancel').mockImplementation().mockClear();
});
afterEach(() => jest.restoreAllMocks());

describe('vibration adapter', () => {
  it.each([
    ['android', 'left', [0, 250, 250, 250]],
    ['android', 'right', [0, 250, 250, 250, 250, 250]],
    ['android', 'offRoute', [0, 1200]],
    ['ios', 'left', [0, 800]],
    ['ios', 'right', [0, 800, 800]],
    ['ios', 'offRoute', [0, 400, 400, 400]],
  ])('on %s plays %s as %j', (system, cue, expectedPattern) => {
    jest.replaceProperty(Platform, 'OS', system);
    vibrationAdapter.vibrate(cue);
    expect(Vibration.vibrate).toHaveBeenCalledWith(expectedPattern);
  });

  it('cancels a running pattern first', () => {
    vibrationAdapter.vibrate('left');
    const [vibrateOrder] = Vibration.vibrate.mock.invocationCallOrder;
    expect(Vibration.cancel.mock.invocationCallOrder[0]).toBeLessThan(vibrateOrder);
  });
});
