import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useTransientFlag } from '../../hooks/useTransientFlag';
import { selectStable } from '../../store/profileSlice';
import { SosButton } from '../alarm/SosButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomPanel, PANEL_OVERLAP } from '../common/BottomPanel';
import { Button } from '../common/Button';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { AppMap } from '../map/AppMap';
import { StorageFailureBanner } from '../storage/StorageFailureBanner';
import { RideFigures } from './RideFigures';
import { useLiveTrack } from './useLiveTrack';
import { useRideValue } from './useRideValue';

function RecordedTrackMap() {
  const insets = useSafeAreaInsets();
  const track = useLiveTrack();
  const stable = useAppSelector(selectStable);
  return (
    <AppMap
      focus={track.length > 0 ? { type: 'fit', points: track } : null}
      insets={{ top: insets.top, bottom: PANEL_OVERLAP }}
      track={track}
      stable={stable}
    />
  );
}

export function ResumePromptScreen() {
  const { ride } = useRuntime();
  const insets = useSafeAreaInsets();
  const [isPressHintShown, showPressHint] = useTransientFlag();
  const isPaused = useRideValue(({ phase }) => phase === 'paused');
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <RecordedTrackMap />
      <View style={[styles.sos, { top: insets.top + spacing.sm }]}>
        <SosButton onShortPress={showPressHint} />
      </View>
      <BottomPanel>
        <View>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            Resume your ride?
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {isPaused
              ? 'Your ride is paused. Your path is saved.'
              : 'Your path is saved, and recording goes on.'}
          </AppText>
        </View>
        {isPressHintShown && (
          <Banner isCompact tone="caution" message="Hold SOS to send the alarm" />
        )}
        <StorageFailureBanner />
        <RideFigures isStartTimeRequired />
        <Button
          label="Resume ride"
          size="large"
          icon={Play}
          onPress={() => ride.dismissResumePrompt()}
        />
        <Button label="Finish and save" variant="secondary" onPress={() => ride.endRide()} />
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sos: { position: 'absolute', right: spacing.lg },
});
