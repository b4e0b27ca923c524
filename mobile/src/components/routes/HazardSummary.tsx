import {
  formatDistance,
  formatShortDistance,
  getCumulativeDistancesM,
  type Units,
} from '@hoofway/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  spacing,
  touchTargets,
} from '../../constants/theme';
import { getHazardName, summarizeHazards } from '../../lib/planner/hazards';
import type { RouteDetails } from '../../types/models';
import { IconLabel } from '../common/IconLabel';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { HAZARD_ICONS } from './hazardMarkers';

interface HazardSummaryProps {
  route: RouteDetails;
  units: Units;
}

function HazardSheet({ route, units, onClose }: HazardSummaryProps & { onClose: () => void }) {
  const distancesM = getCumulativeDistancesM(route.points);
  return (
    <Sheet title="Along the way" onClose={onClose}>
      <RowGroup>
        {route.hazards.map(({ type, atIndex, lengthM, detail }, index) => {
          const Icon = HAZARD_ICONS[type];
          const extent = lengthM ? ` for ${formatShortDistance(lengthM, units)}` : '';
          const location = `At ${formatDistance(distancesM[atIndex], units)}${extent}`;
          return (
            <Row
              key={index}
              leading={<Icon size={iconSizes.md} color={colors.caution} />}
              title={getHazardName(type)}
              subtitle={detail ? `${location} · ${detail}` : location}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

/** The route's hazards by type; a tap lists each one. */
export function HazardSummary({ route, units }: HazardSummaryProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summaries = summarizeHazards(route.hazards, units);
  return (
    <>
      <Touchable
        label={`Hazards: ${summaries.map(({ text }) => text).join(', ')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <View style={styles.summaries}>
          {summaries.map(({ type, text }) => (
            <IconLabel
              key={type}
              icon={HAZARD_ICONS[type]}
              iconColor="caution"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {text}
            </IconLabel>
          ))}
        </View>
        <ChevronRight size={iconSizes.md} color={colors.textMuted} />
      </Touchable>
      {isSheetOpen && (
        <HazardSheet route={route} units={units} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  summaries: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
