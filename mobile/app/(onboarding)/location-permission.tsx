export { LocationPermissionStep as default } from '../../src/components/onboarding/PermissionSteps';
