import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  iconSizes,
  maxFontScales,
  radii,
  spacing,
  touchTargets,
  typography,
} from '../../constants/theme';
import { AppText } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for assistive technology only, as a search field does. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon: Icon,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, !!error && styles.invalidFrame]}
      >
        {Icon && <Icon size={iconSizes.md} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxFontScales.body}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!error && (
        <AppText role="alert" variant="caption" color="destructive">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.regular - spacing.xs,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
