import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: requires a label and shows the pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...pressableProps}
    />
  );
}
