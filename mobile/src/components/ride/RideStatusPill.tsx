import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { StyleSheet } from 'react-native';
import { colors, iconSizes, radii, spacing, touchTargets } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSyncStatus } from '../../store/rideSelectors';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useHasAlarm } from './useHasAlarm';
import { useRideValue } from './useRideValue';

const SYNC_LABELS = { connecting: 'connecting', live: 'live', offline: 'no signal' };

export function RideStatusPill({ onPress }: { onPress: () => void }) {
  const isPaused = useRideValue(({ phase }) => phase === 'paused');
  const isAlarmArmed = useHasAlarm() && !isPaused;
  const syncStatus = useAppSelector(selectSyncStatus);
  const Icon = isAlarmArmed ? ShieldCheck : ShieldOff;
  const status = `Alarm ${isAlarmArmed ? 'on' : 'off'} · ${SYNC_LABELS[syncStatus]}`;
  return (
    <Touchable
      label={`${status}. Ride options`}
      onPress={() => onPress()}
      hitSlop={spacing.md}
      style={styles.pill}
    >
      <Icon
        size={iconSizes.md}
        color={isAlarmArmed && syncStatus !== 'offline' ? colors.accent : colors.caution}
      />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.text}>
        {status}
      </AppText>
      <ChevronDown size={iconSizes.sm} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1 },
});
