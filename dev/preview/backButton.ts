import { router } from 'expo-router';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Fakes Android's back button, which react-native-web lacks. Returns a function that presses it. */
export function installBackButton(): () => void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  return () => {
    const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
    const isHandled = [...listeners].reverse().some((listener) => listener(event));
    if (!isHandled && router.canGoBack()) router.back();
  };
}
