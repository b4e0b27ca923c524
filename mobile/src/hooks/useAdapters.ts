import { createContext, useContext, type ComponentType } from 'react';
import type { DeviceAdapters } from '../types/adapters';
import type { MapViewProps } from '../types/mapView';

export interface Adapters extends DeviceAdapters {
  MapView: ComponentType<MapViewProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AppProviders.');
  return adapters;
}
