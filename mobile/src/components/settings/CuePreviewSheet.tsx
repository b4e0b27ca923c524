import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Play from 'lucide-react-native/icons/play';
import RouteOff from 'lucide-react-native/icons/route-off';
import Siren from 'lucide-react-native/icons/siren';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { colors, iconSizes } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';

export function CuePreviewSheet({ onClose }: { onClose: () => void }) {
  const { audio, speech, vibration } = useAdapters();
  const { volume } = useAppSelector(selectSettings);

  async function previewVoice() {
    await audio.configureSession();
    await speech.stop();
    speech.speak('Turn left onto the forest track.', volume);
  }

  async function previewCountdown() {
    await audio.configureSession();
    vibration.vibrate('countdown');
    audio.playCountdownTone(1);
  }

  const trailing = <Play size={iconSizes.md} color={colors.textSecondary} />;
  return (
    <Sheet title="Try the signals" onClose={onClose}>
      <RowGroup>
        <Row
          title="Spoken turn"
          subtitle="At your voice volume"
          icon={Volume2}
          trailing={trailing}
          onPress={previewVoice}
        />
        <Row
          title="Left"
          subtitle="Two short pulses"
          icon={CornerUpLeft}
          trailing={trailing}
          onPress={() => vibration.vibrate('left')}
        />
        <Row
          title="Right"
          subtitle="Three short pulses"
          icon={CornerUpRight}
          trailing={trailing}
          onPress={() => vibration.vibrate('right')}
        />
        <Row
          title="Off route"
          subtitle="One long pulse"
          icon={RouteOff}
          trailing={trailing}
          onPress={() => vibration.vibrate('offRoute')}
        />
        <Row
          title="Countdown sound"
          subtitle="Loud. Let your horse hear it at the yard first."
          icon={Siren}
          trailing={trailing}
          onPress={previewCountdown}
        />
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        The countdown sounds even with voice and vibration off, but never louder than your phone's
        media volume.
      </AppText>
    </Sheet>
  );
}
