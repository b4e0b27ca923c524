export { NotificationPermissionStep as default } from '../../src/components/onboarding/PermissionSteps';
