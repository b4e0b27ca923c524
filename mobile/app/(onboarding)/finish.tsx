export { FinishStep as default } from '../../src/components/onboarding/FinishStep';
