import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { navigateBack } from '../../utils/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ONBOARDING_STEPS, openStepAfter, type OnboardingStepName } from './steps';

interface OnboardingStepProps {
  step: OnboardingStepName;
  title: string;
  description: string;
  /** Makes the step optional. */
  skipLabel?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  step,
  title,
  description,
  skipLabel,
  footer,
  children,
}: OnboardingStepProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const header = (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={navigateBack} />
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${ONBOARDING_STEPS.length}`}
        style={styles.progress}
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index < stepNumber && styles.completedSegment]}
          />
        ))}
      </View>
      {skipLabel && (
        <Button label={skipLabel} variant="text" size="small" onPress={() => openStepAfter(step)} />
      )}
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" color="accent">
          {title}
        </AppText>
        {!isKeyboardVisible && <AppText color="textSecondary">{description}</AppText>}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  completedSegment: { backgroundColor: colors.accent },
  introduction: { gap: spacing.sm },
});
