import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { MAP_CREDIT } from '../map/mapCredit';

const SWATCH_WIDTH = 64;
const SWATCH_HEIGHT = 28;

/** The ways as the tiles draw them at zoom 16. A dash of 0.1 is a dot. */
const ENTRIES = [
  { label: 'Bridleway or horses allowed', color: colors.mapBridleway, width: 3.4, dashes: [7, 7] },
  { label: 'Unpaved track', color: colors.mapTrack, width: 2.2, dashes: [6, 5] },
  { label: 'Path', color: colors.mapTrack, width: 2.2, dashes: [0.1, 4.5] },
  { label: 'Paved track', color: colors.mapPavedTrack, width: 2.7 },
  { label: 'Access not confirmed', color: colors.mapUnconfirmedWay, width: 1.8, dashes: [2.5, 5] },
  { label: 'No horses', color: colors.mapForbiddenWay, width: 1.4, dashes: [0.1, 3.5] },
  { label: 'Main road', color: colors.mapMainRoad, width: 7.5 },
];

export function MapKey() {
  return (
    <Section title="Map key">
      <Card style={styles.card}>
        {ENTRIES.map(({ label, color, width, dashes }) => (
          <View key={label} style={styles.entry}>
            <View aria-hidden style={styles.swatch}>
              <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
                <Line
                  x1={spacing.sm}
                  x2={SWATCH_WIDTH - spacing.sm}
                  y1={SWATCH_HEIGHT / 2}
                  y2={SWATCH_HEIGHT / 2}
                  stroke={color}
                  strokeWidth={width}
                  strokeDasharray={dashes}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
            <AppText variant="caption" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="textMuted">
        Map data {MAP_CREDIT}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { borderRadius: radii.sm, backgroundColor: colors.mapLand },
  label: { flex: 1 },
});
