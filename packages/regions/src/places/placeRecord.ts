import type { Place } from '@hoofway/core';
import type { Region } from '../store/manifest';
import { readRegionFile } from '../store/readRegion';
import type { Settlement } from './settlements';

/** A place as stored in a region. */
export interface PlaceRecord extends Place {
  /** The names by which it is found. */
  searchNames: string[];
  /** Its settlement and the nearest town, which a query may add to disambiguate the name. */
  locality: string;
  town: string;
  /** Ranks equally good matches, from 0 to 1, which is a city. */
  importance: number;
}

export function encodeRecords(records: PlaceRecord[] | Settlement[]): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(records));
}

export function loadPlaceRecords(region: Region): PlaceRecord[] {
  return JSON.parse(new TextDecoder().decode(readRegionFile(region, 'places')));
}

export function loadSettlements(region: Region): Settlement[] {
  return JSON.parse(new TextDecoder().decode(readRegionFile(region, 'settlements')));
}
