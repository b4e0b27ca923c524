import { Text, type TextProps } from 'react-native';
import {
  colors,
  maxFontScales,
  typography,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
