import { useEffect, useState } from 'react';
import { Animated, StyleSheet, type DimensionValue } from 'react-native';
import { colors, radii } from '../../constants/theme';

const FADE_DURATION_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
}

export function Skeleton({ width = '100%', height }: SkeletonProps) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const createFade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: FADE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return <Animated.View aria-hidden style={[styles.block, { width, height, opacity }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.sm, backgroundColor: colors.raised },
});
