import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { IconDisc } from '../common/IconDisc';

/** An icon inside two rings, which fills the spare height of a tall phone. */
export function StepIllustration({ icon }: { icon: LucideIcon }) {
  if (useIsShortWindow()) return null;
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.ring, styles.outerRing]}>
        <View style={styles.ring}>
          <IconDisc icon={icon} diameter={104} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  outerRing: { borderColor: colors.raised, backgroundColor: colors.background },
});
