import NetInfo from '@react-native-community/netinfo';
import { createNetworkAdapter } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('network adapter', () => {
  it('probes the own server', () => {
    createNetworkAdapter('https://hoofway.test');
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://hoofway.test/health' }),
    );
  });

  it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reads %j as isOnline=%s', (state, expected) => {
    const listener = jest.fn();
    createNetworkAdapter('https://hoofway.test').subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expected);
  });
});
