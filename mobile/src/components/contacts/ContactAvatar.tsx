import { StyleSheet, View } from 'react-native';
import { colors, radii, touchTargets } from '../../constants/theme';
import { AppText } from '../common/AppText';

export function ContactAvatar({ name }: { name: string }) {
  // Destructuring iterates by code point, which keeps an emoji whole.
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
