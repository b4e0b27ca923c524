import { ExpoRoot } from 'expo-router';
import { AppProviders, type AppDependencies } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The whole user interface, over the adapters and runtime that an entry file provides. */
export function AppRoot(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
