import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, touchTargets } from '../../constants/theme';
import { BottomPanel, PANEL_OVERLAP } from '../common/BottomPanel';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { AppMap, type AppMapProps } from './AppMap';
import { CurrentPositionMap } from './CurrentPositionMap';

interface MapScreenLayoutProps {
  map: Omit<AppMapProps, 'insets' | 'style' | 'rider'>;
  isRiderShown?: boolean;
  /** A row of controls over the map's top edge. */
  toolbar: ReactNode;
  /** Icon buttons in a column at the map's right edge. */
  tools?: ReactNode;
  /** Stays below the panel's scrolling content. */
  footer?: ReactNode;
  /** The panel's content. */
  children: ReactNode;
}

/** A map above a panel that grows with its content, and scrolls once the map would get too small. */
export function MapScreenLayout({
  map,
  isRiderShown,
  toolbar,
  tools,
  footer,
  children,
}: MapScreenLayoutProps) {
  const [contentHeight, setContentHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const isContentOverflowing = Math.round(contentHeight) > Math.round(visibleHeight);
  const MapComponent = isRiderShown ? CurrentPositionMap : AppMap;
  const toolbarTop = useSafeAreaInsets().top + spacing.sm;
  const insets = {
    top: toolbarTop + touchTargets.minimum,
    right: tools ? touchTargets.minimum : 0,
    bottom: PANEL_OVERLAP,
  };
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <MapComponent {...map} insets={insets} />
      <View style={[styles.controls, { top: toolbarTop }]}>
        <View style={styles.toolbar}>{toolbar}</View>
        <View style={styles.tools}>{tools}</View>
      </View>
      <BottomPanel style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          indicatorStyle="white"
          persistentScrollbar
          onContentSizeChange={(_, height) => setContentHeight(height)}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
          style={[styles.scrollView, isContentOverflowing && styles.overflowingScrollView]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  tools: { alignSelf: 'flex-end', gap: spacing.sm },
  panel: { maxHeight: '56%' },
  // It spans the panel's width, so that the scroll bar and the rule lie outside the content.
  scrollView: { marginHorizontal: -spacing.lg },
  overflowingScrollView: { boxShadow: `0 1px 0 ${colors.border}` },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
