export { OnboardingLayout as default } from '../../src/components/onboarding/OnboardingLayout';
