import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, COMPACT_MAX_FONT_SCALE, iconSizes, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTransientFlag } from '../../hooks/useTransientFlag';
import { selectAlarmStatus } from '../../store/rideSelectors';
import { AppText } from '../common/AppText';
import { LongPressButton } from '../common/LongPressButton';
import { AlarmHelpButtons } from './AlarmHelpButtons';
import { ALARM_HEADLINES, describeAlarmStatus } from './alarmTexts';
import { PositionCard } from './PositionCard';
import { RecipientList } from './RecipientList';

export function AlarmScreen() {
  const { ride } = useRuntime();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const status = useAppSelector(selectAlarmStatus);
  const [isPressHintShown, showPressHint] = useTransientFlag();
  // Only "Cancel alarm" may leave this screen.
  useBackButton(() => undefined);
  if (!status) return null;

  const phoneNumbers = status.recipients.map(({ contact }) => contact.phoneE164);
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={{ height: insets.top, backgroundColor: colors.alarm }} />
      <ScrollView bounces={false}>
        <View aria-live="assertive" style={styles.header}>
          {!isShortWindow && <ShieldAlert size={iconSizes.hero} color={colors.textPrimary} />}
          <AppText
            role="heading"
            variant={isShortWindow ? 'title' : 'display'}
            maxFontSizeMultiplier={1}
          >
            {ALARM_HEADLINES[status.stage]}
          </AppText>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {describeAlarmStatus(status)}
          </AppText>
        </View>
        <View style={styles.content}>
          <PositionCard locationDescription={status.locationDescription} />
          {status.recipients.length > 0 && <RecipientList recipients={status.recipients} />}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <AlarmHelpButtons phoneNumbers={phoneNumbers} />
        <LongPressButton
          label="Cancel alarm"
          variant="primary"
          onLongPress={() => ride.cancelAlarm()}
          onShortPress={showPressHint}
        />
        <AppText
          variant="caption"
          color={isPressHintShown ? 'caution' : 'textSecondary'}
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
        >
          {isPressHintShown ? 'Keep holding until it fills' : "Hold to tell them you're OK"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: colors.alarm,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
