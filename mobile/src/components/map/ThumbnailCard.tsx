import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Touchable } from '../common/Touchable';

const TITLE_MAX_FONT_SCALE = 1.5;

interface ThumbnailCardProps {
  thumbnail: ReactNode;
  title: string;
  subtitle: string;
  facts: { icon: LucideIcon; text: string }[];
  /** A control of its own beside the card's button. */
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
            numberOfLines={3}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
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
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
});
