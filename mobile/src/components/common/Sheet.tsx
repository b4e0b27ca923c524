import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useOpenSheetRegistration } from '../../hooks/useOpenSheets';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  useOpenSheetRegistration();
  // A Modal covers every screen, so it must yield when the countdown opens over its own.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  // With the keyboard open, a tap outside means "hide the keyboard", not "discard my text".
  const handleScrimPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present a modal while another is still animating out.
      animationType="none"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={handleScrimPress}
          style={{ flexGrow: 1, minHeight: insets.top + spacing.lg }}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
