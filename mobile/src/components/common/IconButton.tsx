import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, iconSizes, radii, touchTargets } from '../../constants/theme';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'secondary',
  disabled,
}: IconButtonProps) {
  const { container, contentColor } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, container]}
    >
      <Icon size={iconSizes.md} color={colors[contentColor]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
