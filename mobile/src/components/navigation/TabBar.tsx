import type { BottomTabBarProps } from 'expo-router/js-tabs';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing, touchTargets } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export const TABS = [
  { name: 'index', label: 'Home', Icon: MapIcon },
  { name: 'routes', label: 'Routes', Icon: Route },
  { name: 'history', label: 'History', Icon: History },
  { name: 'settings', label: 'Settings', Icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, Icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon size={iconSizes.lg} color={colors[color]} />
            <AppText variant="overline" color={color} maxFontSizeMultiplier={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flexGrow: 1,
    minHeight: touchTargets.regular,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
