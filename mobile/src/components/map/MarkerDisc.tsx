import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../constants/theme';
import { AppText } from '../common/AppText';

const ICON_DIAMETER_RATIO = 0.5;

interface MarkerDiscProps {
  diameter: number;
  fillColor: ColorName;
  contentColor?: ColorName;
  icon?: LucideIcon;
  text?: string;
}

/** A map marker's face: a disc with a white rim, and an icon or a short text. */
export function MarkerDisc({
  diameter,
  fillColor,
  contentColor = 'lineCasing',
  icon: Icon,
  text,
}: MarkerDiscProps) {
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: colors[fillColor] },
      ]}
    >
      {Icon && (
        <Icon
          size={Math.round(diameter * ICON_DIAMETER_RATIO)}
          color={colors[contentColor]}
          strokeWidth={2.5}
        />
      )}
      {!!text && (
        <AppText variant="captionStrong" color={contentColor} maxFontSizeMultiplier={1}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.lineCasing,
    boxShadow: `0 1px 3px ${colors.markerShadow}`,
  },
});
