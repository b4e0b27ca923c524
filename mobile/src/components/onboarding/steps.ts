import { router } from 'expo-router';

/** Route names in `app/(onboarding)`, in order. The welcome screen precedes them. */
export const ONBOARDING_STEPS = [
  'name',
  'first-stable',
  'location-permission',
  'notification-permission',
  'motion-permission',
  'carry-advice',
  'first-contact',
  'finish',
] as const;

export type OnboardingStepName = (typeof ONBOARDING_STEPS)[number];

export function openStepAfter(step: OnboardingStepName): void {
  router.push(`/${ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + 1]}`);
}
