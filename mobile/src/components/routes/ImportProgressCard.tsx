import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { formatProgress } from '../offline/areaText';
import type { ImportProgress } from './useGpxImport';

export function ImportProgressCard({ fileName, fraction, cancel }: ImportProgress) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" {...textProps}>
            {fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary" {...textProps}>
            Importing · {formatProgress(fraction)}
          </AppText>
        </View>
        <IconButton label="Cancel import" icon={X} onPress={cancel} />
      </View>
      <ProgressBar label="Importing" fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
