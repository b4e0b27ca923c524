import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';

/** Replaces a screen that threw. The runtime is outside React and is not affected. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState
        title="This screen couldn't be shown"
        message="Your data is safe. If you are on a ride, recording and the alarm are still running."
        onRetry={retry}
      />
    </Screen>
  );
}
