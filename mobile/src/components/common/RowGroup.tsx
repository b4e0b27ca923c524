import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
