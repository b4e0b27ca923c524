import { AppState } from 'react-native';
import { appStateAdapter } from './appState';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('reads the state %s as isForeground=%s', (state, expected) => {
  AppState.currentState = state;
  expect(appStateAdapter.isForeground()).toBe(expected);
});
