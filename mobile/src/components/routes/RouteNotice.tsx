import Info from 'lucide-react-native/icons/info';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/theme';
import { IconLabel } from '../common/IconLabel';

/** How a route differs from what the rider asked for. Renders nothing without a `message`. */
export function RouteNotice({ message }: { message: string | null }) {
  if (message === null) return null;
  return (
    <IconLabel
      icon={Info}
      iconColor="caution"
      color="textPrimary"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {message}
    </IconLabel>
  );
}
