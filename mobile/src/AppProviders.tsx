import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { AdaptersContext, type Adapters } from './hooks/useAdapters';
import { RuntimeContext } from './hooks/useRuntime';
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
  return (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>{children}</Provider>
      </RuntimeContext>
    </AdaptersContext>
  );
}
