import type { LatLon, Place } from '@hoofway/core';
import { Sheet } from '../common/Sheet';
import { PlaceSearch } from './PlaceSearch';

interface PlaceSearchSheetProps {
  near: LatLon | null;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSearchSheet({ near, onSelect, onClose }: PlaceSearchSheetProps) {
  return (
    <Sheet title="Find a place" onClose={onClose}>
      <PlaceSearch near={near} autoFocus onSelect={onSelect} />
    </Sheet>
  );
}
