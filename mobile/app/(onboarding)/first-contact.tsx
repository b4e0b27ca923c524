export { ContactStep as default } from '../../src/components/onboarding/ContactStep';
