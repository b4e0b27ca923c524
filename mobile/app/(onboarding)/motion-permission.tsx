export { MotionPermissionStep as default } from '../../src/components/onboarding/PermissionSteps';
