import { SECOND_MS } from '@hoofway/core';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { getCountdownRemainingSec } from '../../lib/ride/rideView';
import { AppText } from '../common/AppText';
import { useRideValue } from '../ride/useRideValue';

const MAX_DIAMETER = 280;
/** Below this, three digits of the largest type size do not fit inside the ring. */
const LARGE_DIGITS_MIN_DIAMETER = 250;
const VIEW_BOX_RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * VIEW_BOX_RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: VIEW_BOX_RADIUS, fill: 'none', strokeWidth: 6 };

/** Takes the height that the rest of the screen leaves. */
export function CountdownRing() {
  const [diameter, setDiameter] = useState(MAX_DIAMETER);
  const remainingSec = useRideValue((ride) => getCountdownRemainingSec(ride, ride.clockMs)) ?? 0;
  const totalSec =
    useRideValue(
      ({ countdown }) => countdown && (countdown.deadlineMs - countdown.startedAtMs) / SECOND_MS,
    ) ?? 1;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER));
  }

  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingSec} seconds`}
      onLayout={handleLayout}
      style={styles.container}
    >
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100" style={styles.ring}>
        <Circle {...CIRCLE} stroke={colors.longPressFillOnLight} />
        <Circle
          {...CIRCLE}
          stroke={colors.background}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * remainingSec) / totalSec, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <AppText
        variant={diameter >= LARGE_DIGITS_MIN_DIAMETER ? 'countdown' : 'turnDistance'}
        color="background"
      >
        {remainingSec}
      </AppText>
      <AppText variant="bodyStrong" color="background" maxFontSizeMultiplier={1}>
        seconds
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
