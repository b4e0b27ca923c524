import type { LatLon, Place } from '@hoofway/core';
import {
  createPlaceSearch,
  loadPlaceRecords,
  type PlaceSearch,
  type Region,
} from '@hoofway/regions';
import { Piscina } from 'piscina';

export interface PlacesTask {
  query: string;
  near?: LatLon;
}

export interface PlacesResult {
  places: Place[];
  durationMs: number;
}

let searchPlaces: PlaceSearch | undefined;

export default function runPlacesTask({ query, near }: PlacesTask): PlacesResult {
  searchPlaces ??= createPlaceSearch((Piscina.workerData as Region[]).flatMap(loadPlaceRecords));
  const startMs = performance.now();
  const places = searchPlaces(query, near);
  return { places, durationMs: performance.now() - startMs };
}
