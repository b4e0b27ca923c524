import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTransientFlag } from '../../hooks/useTransientFlag';
import { selectStable } from '../../store/profileSlice';
import { SosButton } from '../alarm/SosButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomPanel, PANEL_OVERLAP } from '../common/BottomPanel';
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
  const isShortWindow = useIsShortWindow();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [dialog, setDialog] = useState<'options' | 'stableEditor' | null>(null);
  const [isPressHintShown, showPressHint] = useTransientFlag();
  const [isBackHintShown, showBackHint] = useTransientFlag();
  const closeDialog = () => setDialog(null);
  useBackButton(dialog ? closeDialog : showBackHint);

  function navigateHome() {
    closeDialog();
    void ride.navigateHome();
  }

  if (dialog === 'stableEditor')
    return <StableEditor onSaved={navigateHome} onBack={closeDialog} />;

  const hint =
    (isPressHintShown && 'Keep holding until the button fills') ||
    (isBackHintShown && 'To leave the ride, hold End');
  return (
    <View style={styles.fill}>
      <GuidancePanel />
      <View style={styles.fill}>
        <RideMap overlayHeight={overlayHeight} />
        <View
          onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
          style={styles.overlay}
        >
          <View style={styles.statusRow}>
            <RideStatusPill onPress={() => setDialog('options')} />
            <SosButton onShortPress={showPressHint} />
          </View>
          {hint ? (
            <Banner isCompact tone="caution" icon={Pointer} message={hint} />
          ) : (
            <RideNotice />
          )}
        </View>
      </View>
      <BottomPanel>
        <RideFigures />
        <RideControls
          onNavigateHome={hasStable ? navigateHome : () => setDialog('stableEditor')}
          onShortPress={showPressHint}
        />
        {!isShortWindow && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Hold a button for 1 second
          </AppText>
        )}
      </BottomPanel>
      {dialog === 'options' && <RideOptionsSheet onClose={closeDialog} />}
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
