export { StableStep as default } from '../../src/components/onboarding/StableStep';
