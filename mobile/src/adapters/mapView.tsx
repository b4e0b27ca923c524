import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GridMapView } from '../components/map/GridMapView';
import type { MapViewProps } from '../types/mapView';
import { TiledMapView } from './mapViewTiled';

/** Google's map view crashes without an API key, even when it shows only the app's own tiles. */
export function NativeMapView(props: MapViewProps) {
  const canMountMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return canMountMap ? <TiledMapView {...props} /> : <GridMapView {...props} />;
}
