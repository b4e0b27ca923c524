import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { AdaptersContext, type Adapters } from './hooks/useAdapters';
import { RuntimeContext } from './hooks/useRuntime';
import { createForegroundStore } from './lib/navigation/foregroundStore';
import type { Runtime } from './types/runtime';

export interface AppDependencies {
  adapters: Adapters;
  runtime: Runtime;
}

export function AppProviders({
  adapters,
  runtime,
  children,
}: AppDependencies & { children: ReactNode }) {
  const store = useMemo(
    () => createForegroundStore(runtime.store, adapters.appState),
    [runtime, adapters],
  );
  return (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={runtime}>
        <Provider store={store}>{children}</Provider>
      </RuntimeContext>
    </AdaptersContext>
  );
}
