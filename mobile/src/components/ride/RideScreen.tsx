import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useTransientFlag } from '../../hooks/useTransientFlag';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { selectStable } from '../../store/profileSlice';
import { EmergencyCallSheet } from '../alarm/EmergencyCallSheet';
import { AppText } from '../common/AppText';
import { BottomPanel, PANEL_OVERLAP } from '../common/BottomPanel';
import { LongPressButton } from '../common/LongPressButton';
import { StableEditor } from '../stable/StableEditor';
import { GuidancePanel } from './GuidancePanel';
import { RideControls } from './RideControls';
import { RideFigures } from './RideFigures';
import { RideMap } from './RideMap';
import { RideNotice } from './RideNotice';
import { RideOptionsSheet } from './RideOptionsSheet';
import { RideStatusPill } from './RideStatusPill';

export function RideScreen() {
  const { ride } = useRuntime();
  const hasStable = useAppSelector(selectStable) !== null;
  const hasAlarmContact = useAppSelector(selectAlarmContacts).length > 0;
  const [overlay, setOverlay] = useState<'options' | 'emergencyCall' | 'stableEditor' | null>(null);
  const [isPressHintShown, showPressHint] = useTransientFlag();
  const [isBackHintShown, showBackHint] = useTransientFlag();
  const closeOverlay = () => setOverlay(null);
  useBackButton(overlay ? closeOverlay : showBackHint);

  function navigateHome() {
    closeOverlay();
    void ride.navigateHome();
  }

  function getHint(): string {
    if (isPressHintShown) return 'Keep holding until the button fills';
    return isBackHintShown ? 'To leave the ride, hold End' : 'Hold a button for 1 second';
  }

  if (overlay === 'stableEditor')
    return <StableEditor onSaved={navigateHome} onBack={closeOverlay} />;

  const isHintEmphasized = isPressHintShown || isBackHintShown;
  return (
    <View style={styles.fill}>
      <GuidancePanel />
      <View style={styles.fill}>
        <RideMap />
        <View style={styles.overlay}>
          <View style={styles.statusRow}>
            <RideStatusPill onPress={() => setOverlay('options')} />
            <LongPressButton
              label="SOS"
              variant="alarm"
              onLongPress={() =>
                hasAlarmContact ? ride.raiseManualAlarm() : setOverlay('emergencyCall')
              }
              onShortPress={showPressHint}
            />
          </View>
          <RideNotice />
        </View>
      </View>
      <BottomPanel>
        <RideFigures />
        <RideControls
          onNavigateHome={hasStable ? navigateHome : () => setOverlay('stableEditor')}
          onShortPress={showPressHint}
        />
        <AppText
          variant={isHintEmphasized ? 'captionStrong' : 'caption'}
          color={isHintEmphasized ? 'caution' : 'textSecondary'}
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
        >
          {getHint()}
        </AppText>
      </BottomPanel>
      {overlay === 'options' && <RideOptionsSheet onClose={closeOverlay} />}
      {overlay === 'emergencyCall' && <EmergencyCallSheet onClose={closeOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: PANEL_OVERLAP + spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
