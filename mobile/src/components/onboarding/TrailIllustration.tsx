import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';

/** Base position and scale of each tree. */
const TREES = [
  [28, 196, 1.1],
  [54, 188, 0.8],
  [76, 192, 1],
  [300, 150, 0.6],
  [318, 150, 0.8],
  [338, 156, 0.65],
  [322, 262, 1.7],
  [352, 250, 1.3],
];

/** A trail through evening hills to a stable. */
export function TrailIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 300"
        preserveAspectRatio="xMidYMid slice"
        style={styles.drawing}
      >
        <Rect width={360} height={300} fill={colors.mapLand} />
        <Circle cx={104} cy={104} r={52} fill={colors.caution} opacity={0.25} />
        <Circle cx={104} cy={104} r={32} fill={colors.caution} />
        <Path
          d="M0 138C50 104 100 118 150 132S260 96 360 118V300H0Z"
          fill={colors.illustrationFar}
        />
        <Path d="M0 186C90 168 170 132 240 138S330 150 360 158V300H0Z" fill={colors.accent} />
        <Path
          d="M0 190C70 180 130 200 190 222S310 226 360 212V300H0Z"
          fill={colors.illustrationNear}
        />
        <Path
          d="M96 310C100 262 214 264 196 226S150 186 186 168S232 156 238 144"
          fill="none"
          stroke={colors.mapLand}
          strokeWidth={7}
          strokeLinecap="round"
          strokeDasharray="0.1 14"
        />
        {TREES.map(([x, y, scale]) => (
          <Path
            key={x}
            d="M0-44L10-26H5L14-10H2V0H-2V-10H-14L-5-26H-10Z"
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={colors.border}
          />
        ))}
        <G transform="translate(240 140)">
          <Path d="M-20 0V-18L0-32L20-18V0Z" fill={colors.background} />
          <Path d="M-6 0V-9A6 6 0 0 1 6-9V0Z" fill={colors.caution} />
        </G>
        <Circle cx={196} cy={230} r={20} fill={colors.route} opacity={0.25} />
        <Circle
          cx={196}
          cy={230}
          r={9}
          fill={colors.route}
          stroke={colors.lineCasing}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 140, borderRadius: radii.lg, overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
