import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { importGpxRoute } from '../../lib/gpx/importRoute';

export interface ImportProgress {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
  cancel: () => void;
}

/** Lets the rider pick a GPX file, saves it as a route and opens that. */
export function useGpxImport() {
  const { routes } = useRuntime();
  const { filePicker } = useAdapters();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const action = useAsyncAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) =>
      setProgress({ fileName: file.name, fraction, cancel: () => controller.abort() });
    onProgress(0);
    try {
      const { name, route, notice } = await importGpxRoute(file, { onProgress, signal });
      setProgress(null);
      const { id } = await routes.saveRoute(name, route);
      if (!navigation.isFocused()) return;
      router.push({ pathname: '/routes/[id]', params: { id, importNotice: notice ?? '' } });
    } catch (error) {
      setProgress(null);
      if (!signal.aborted) throw error;
    }
  });
  return { ...action, progress };
}
