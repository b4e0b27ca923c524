import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Touchable } from '../common/Touchable';

interface ThumbnailCardProps {
  thumbnail: ReactNode;
  title: string;
  subtitle: string;
  facts: { icon: LucideIcon; text: string }[];
  /** An icon button in the top right corner. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A list entry for a route or a ride. */
export function ThumbnailCard({
  thumbnail,
  title,
  subtitle,
  facts,
  trailing,
  onPress,
}: ThumbnailCardProps) {
  const label = [title, subtitle, ...facts.map(({ text }) => text)].join(', ');
  return (
    <Card style={styles.card}>
      <Touchable label={label} onPress={() => onPress()} style={styles.button}>
        {thumbnail}
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            numberOfLines={4}
            style={!!trailing && styles.titleBesideButton}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
          <View style={styles.facts}>
            {facts.map(({ icon, text }) => (
              <IconLabel
                key={text}
                icon={icon}
                variant="captionStrong"
                color="textPrimary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {text}
              </IconLabel>
            ))}
          </View>
        </View>
      </Touchable>
      <View style={styles.trailing}>{trailing}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  titleBesideButton: { marginRight: spacing.section },
  trailing: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  text: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
});
