import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Skeleton } from '../common/Skeleton';

/** The shape of a row of figures above a share bar. */
export function FiguresSkeleton({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      <View style={styles.figures}>
        <Skeleton width="26%" height={52} />
        <Skeleton width="34%" height={52} />
        <Skeleton width="22%" height={52} />
      </View>
      <Skeleton height={spacing.sm} />
      <Skeleton width="70%" height={spacing.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
