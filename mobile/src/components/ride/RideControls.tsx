import House from 'lucide-react-native/icons/house';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { LongPressButton } from '../common/LongPressButton';
import { useRideValue } from './useRideValue';

interface RideControlsProps {
  onNavigateHome: () => void;
  onShortPress: () => void;
}

export function RideControls({ onNavigateHome, onShortPress }: RideControlsProps) {
  const { ride } = useRuntime();
  const isPaused = useRideValue(({ phase }) => phase === 'paused');
  const hasArrived = useRideValue(({ guidance }) => guidance?.mode === 'arrived');
  const sideButtonProps = { onShortPress, style: styles.sideButton };
  return (
    <View style={styles.row}>
      {isPaused ? (
        <LongPressButton
          label="Resume"
          icon={Play}
          variant="primary"
          onLongPress={() => ride.resumeRide()}
          {...sideButtonProps}
        />
      ) : (
        <LongPressButton
          label="Pause"
          icon={Pause}
          onLongPress={() => ride.pauseRide()}
          {...sideButtonProps}
        />
      )}
      <LongPressButton
        label="Home to stable"
        icon={House}
        iconColor="accent"
        onLongPress={onNavigateHome}
        onShortPress={onShortPress}
        style={styles.homeButton}
      />
      <LongPressButton
        label="End"
        icon={Square}
        variant={hasArrived ? 'primary' : 'secondary'}
        iconColor={hasArrived ? undefined : 'destructive'}
        onLongPress={() => ride.endRide()}
        {...sideButtonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  sideButton: { flexGrow: 1, minWidth: 70 },
  homeButton: { flexGrow: 1, flexShrink: 1 },
});
