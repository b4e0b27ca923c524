export { NameStep as default } from '../../src/components/onboarding/NameStep';
