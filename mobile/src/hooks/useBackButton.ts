import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the default action of Android's back button while the component is mounted. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
