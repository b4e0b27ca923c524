import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useTransientFlag } from '../../hooks/useTransientFlag';
import { summarizeContacts } from '../../lib/contacts/contactNames';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { selectSettings } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { LongPressButton } from '../common/LongPressButton';
import { Touchable } from '../common/Touchable';
import { CountdownRing } from './CountdownRing';

const BODY_TEXT = {
  variant: 'bodyStrong',
  color: 'background',
  align: 'center',
  maxFontSizeMultiplier: 1.2,
} as const;

export function CountdownScreen() {
  const { ride } = useRuntime();
  const insets = useSafeAreaInsets();
  const { inactivityMin } = useAppSelector(selectSettings);
  const alarmContacts = useAppSelector(selectAlarmContacts);
  const outcome =
    alarmContacts.length > 0
      ? `Then an alarm with your position goes to ${summarizeContacts(alarmContacts)}.`
      : 'No contact gets your alarm. If you need help, call for it.';
  const [isPressHintShown, showPressHint] = useTransientFlag();
  // Only "I'm OK" may leave this screen.
  useBackButton(() => undefined);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <FocusedStatusBar style="dark" />
      <View>
        <AppText
          role="heading"
          aria-live="assertive"
          variant="display"
          color="background"
          align="center"
        >
          Are you OK?
        </AppText>
        <AppText {...BODY_TEXT}>You haven't moved for {inactivityMin} minutes.</AppText>
      </View>
      <CountdownRing />
      <AppText {...BODY_TEXT} aria-live="polite">
        {isPressHintShown
          ? 'To send the alarm now, keep holding the button until it fills.'
          : outcome}
      </AppText>
      <Touchable label="I'm OK" onPress={() => ride.confirmOk()} style={styles.okButton}>
        <Check size={iconSizes.xl} strokeWidth={3} color={colors.accent} />
        <AppText variant="title">I'm OK</AppText>
      </Touchable>
      <LongPressButton
        label="Hold to send the alarm now"
        variant="darkOutline"
        onLongPress={() => ride.raiseManualAlarm()}
        onShortPress={showPressHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.caution,
  },
  okButton: {
    height: '16%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
});
