import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';

/** The panel's rounded corners cover this much of the map above it. */
export const PANEL_OVERLAP = radii.lg;

/** The dark panel that follows a `flex: 1` map. */
export function BottomPanel({
  hasTabBar,
  style,
  ...viewProps
}: ViewProps & { hasTabBar?: boolean }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.md + (hasTabBar ? 0 : insets.bottom);
  return <View style={[styles.panel, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -PANEL_OVERLAP,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
  },
});
