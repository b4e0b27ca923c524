import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { MAP_ZOOMS } from '../../lib/map/focus';
import { selectStable } from '../../store/profileSlice';
import { AppText } from '../common/AppText';
import { BottomPanel, PANEL_OVERLAP } from '../common/BottomPanel';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { HomeActions } from './HomeActions';
import { HomeBanner } from './HomeBanner';
import { HomeGreeting } from './HomeGreeting';

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const stable = useAppSelector(selectStable);
  const position = useCurrentPosition();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const center = position ?? stable;
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <AppMap
        focus={center && { type: 'follow', point: center, zoom: MAP_ZOOMS.surroundings }}
        insets={{ top: insets.top + overlayHeight, bottom: PANEL_OVERLAP }}
        stable={stable}
        rider={position}
      />
      <View
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        style={[styles.overlay, { top: insets.top + spacing.sm }]}
      >
        <View style={styles.topRow}>
          <View style={styles.brand}>
            <AppText variant="subheading" color="accent" maxFontSizeMultiplier={1}>
              Hoofway
            </AppText>
          </View>
          <IconButton
            label="Contacts"
            icon={Users}
            variant="dark"
            onPress={() => router.push('/contacts')}
          />
        </View>
        <HomeBanner position={center} />
      </View>
      <BottomPanel hasTabBar>
        <HomeGreeting position={center} />
        <HomeActions />
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  brand: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
