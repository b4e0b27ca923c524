import { formatCoordinates, formatShortDistance, MINUTE_MS } from '@hoofway/core';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { selectUnits } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { useRideValue } from '../ride/useRideValue';

export function PositionCard({ locationDescription }: { locationDescription: string | null }) {
  const isShortWindow = useIsShortWindow();
  const units = useAppSelector(selectUnits);
  const position = useRideValue(
    ({ position: { latestFix, receivedAtMs }, clockMs }) =>
      latestFix && {
        coordinates: formatCoordinates(latestFix),
        accuracy: formatShortDistance(latestFix.acc, units),
        ageMin: Math.floor((clockMs - receivedAtMs) / MINUTE_MS),
      },
  );
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="textSecondary">
        Where you are
      </AppText>
      {position ? (
        <>
          <AppText variant={isShortWindow ? 'compactFigure' : 'figure'} selectable>
            {position.coordinates}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {locationDescription && `${locationDescription}.\n`}
            Accurate to {position.accuracy}
            {position.ageMin > 0 && `, ${position.ageMin} min ago`}.
          </AppText>
        </>
      ) : (
        <AppText color="textSecondary">
          No position yet. It is sent as soon as GPS finds you.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
