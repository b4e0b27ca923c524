import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Compass from 'lucide-react-native/icons/compass';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Pause from 'lucide-react-native/icons/pause';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getRideView } from '../../lib/ride/rideView';
import { selectUnits } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { PANEL_OVERLAP } from '../common/BottomPanel';
import { getGuidanceDisplay, type GuidanceSymbol } from './guidanceDisplay';
import { useRideValue } from './useRideValue';

const ICONS: Record<GuidanceSymbol, LucideIcon> = {
  left: CornerUpLeft,
  right: CornerUpRight,
  straight: ArrowUp,
  uturn: Undo2,
  arrive: Flag,
  stable: House,
  paused: Pause,
  gps: SatelliteDish,
  offRoute: RouteOff,
  rerouting: Route,
  bearing: Compass,
  free: Navigation2,
};

export function GuidancePanel() {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const units = useAppSelector(selectUnits);
  const display = useRideValue((ride) =>
    getGuidanceDisplay(getRideView(ride, ride.clockMs), units),
  );
  if (!display) return null;

  const { symbol, isCaution, headline, unit, text } = display;
  const distanceVariant = isShortWindow ? 'display' : 'turnDistance';
  const Icon = ICONS[symbol];
  return (
    <View
      accessible
      role="group"
      aria-label={`${unit ? `${headline} ${unit}` : headline}. ${text}`}
      style={[styles.panel, { paddingTop: insets.top + spacing.sm }]}
    >
      <View style={[styles.tile, isCaution && styles.cautionTile]}>
        <Icon
          size={isShortWindow ? iconSizes.xl : iconSizes.hero}
          strokeWidth={2.5}
          color={colors.onAccent}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.headline}>
          <AppText
            variant={unit ? distanceVariant : 'title'}
            maxFontSizeMultiplier={1}
            style={styles.shrinking}
          >
            {headline}
          </AppText>
          {unit && (
            <AppText variant="heading" color="textSecondary" maxFontSizeMultiplier={1}>
              {unit}
            </AppText>
          )}
        </View>
        <AppText variant="bodyStrong" numberOfLines={3} maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    zIndex: 1,
    marginBottom: -PANEL_OVERLAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: colors.background,
  },
  tile: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.accent },
  cautionTile: { backgroundColor: colors.caution },
  text: { flex: 1 },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
