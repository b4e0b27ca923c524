export { WelcomeScreen as default } from '../../src/components/onboarding/WelcomeScreen';
