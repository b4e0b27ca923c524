export { CarryAdviceStep as default } from '../../src/components/onboarding/CarryAdviceStep';
