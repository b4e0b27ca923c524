import { formatDistance, getDistanceQuantity, MINUTE_MS, type Units } from '@hoofway/core';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { getDurationQuantity } from '../../lib/history/rideFormat';
import { getWeekTotals, type WeekTotals } from '../../lib/history/totals';
import { selectUnits } from '../../store/settingsSlice';
import type { RideSummary } from '../../types/models';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure, FigureRow } from '../common/Figure';
import { Pager } from '../common/Pager';
import { PanelHeading } from '../map/PanelHeading';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

function getWeekTitle(weeksAgo: number, { days }: WeekTotals): string {
  if (weeksAgo === 0) return 'This week';
  if (weeksAgo === 1) return 'Last week';
  return `${format(days[0].date, 'd MMM')} – ${format(days[days.length - 1].date, 'd MMM')}`;
}

function DayBars({
  days,
  nowMs,
  units,
}: {
  days: WeekTotals['days'];
  nowMs: number;
  units: Units;
}) {
  const longestM = Math.max(1, ...days.map(({ distanceM }) => distanceM));
  return (
    <View style={styles.days}>
      {days.map(({ date, distanceM }) => (
        <View
          key={date.getTime()}
          accessible
          role="img"
          aria-label={`${format(date, 'EEEE')}: ${formatDistance(distanceM, units)}`}
          style={styles.day}
        >
          <View style={styles.barSlot}>
            <View
              style={[
                styles.bar,
                distanceM > 0 && styles.riddenBar,
                { height: (distanceM / longestM) * MAX_BAR_HEIGHT },
              ]}
            />
          </View>
          <AppText
            variant="overline"
            color={isSameDay(date, nowMs) ? 'textPrimary' : 'textMuted'}
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {format(date, 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One week's totals and a bar per day; it pages back to the first ride. */
export function WeekCard({ rides }: { rides: readonly RideSummary[] }) {
  const units = useAppSelector(selectUnits);
  const nowMs = useCurrentTimeMs(MINUTE_MS);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = getWeekTotals(rides, nowMs, weeksAgo);
  return (
    <Card style={styles.card}>
      <PanelHeading
        title={getWeekTitle(weeksAgo, week)}
        trailing={
          <Pager
            pageName="week"
            hasPrevious={week.hasEarlierRides}
            hasNext={weeksAgo > 0}
            onStep={(step) => setWeeksAgo(weeksAgo - step)}
          />
        }
      />
      <FigureRow>
        <Figure label="Distance" {...getDistanceQuantity(week.distanceM, units)} />
        <Figure label="Time" {...getDurationQuantity(week.durationMs)} />
        <Figure label="Rides" value={String(week.rideCount)} />
      </FigureRow>
      <DayBars days={week.days} nowMs={nowMs} units={units} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  days: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 1, gap: spacing.xs },
  barSlot: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: radii.sm / 2, backgroundColor: colors.border },
  riddenBar: { backgroundColor: colors.accent },
});
