import { SAMPLE_LANDMARKS } from '../dev/sampleRegion/landmarks';
import { defineFirstRideTests } from './harness/firstRideTests';
import { test } from './harness/fixtures';

defineFirstRideTests(test, {
  postalCode: SAMPLE_LANDMARKS.postalCode,
  route: SAMPLE_LANDMARKS.leftTurn,
});
