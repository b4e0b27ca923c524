import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

/** Provided by a screen that needs the number of sheets that are open inside it. */
export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling sheet as open for as long as it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);
}
