import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../constants/theme';

interface IconDiscProps {
  icon: LucideIcon;
  diameter: number;
  color?: ColorName;
}

export function IconDisc({ icon: Icon, diameter, color = 'accent' }: IconDiscProps) {
  return (
    <View style={[styles.disc, { width: diameter, height: diameter }]}>
      <Icon size={Math.round(diameter * 0.45)} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
