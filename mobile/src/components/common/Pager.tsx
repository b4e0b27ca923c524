import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PagerProps {
  /** Names a page in the buttons' labels: "Previous <pageName>", "Next <pageName>". */
  pageName: string;
  positionText?: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function Pager({ pageName, positionText, hasPrevious, hasNext, onStep }: PagerProps) {
  return (
    <View style={styles.pager}>
      <IconButton
        label={`Previous ${pageName}`}
        icon={ChevronLeft}
        variant="text"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {!!positionText && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {positionText}
        </AppText>
      )}
      <IconButton
        label={`Next ${pageName}`}
        icon={ChevronRight}
        variant="text"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets reach into the surrounding gaps.
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
});
