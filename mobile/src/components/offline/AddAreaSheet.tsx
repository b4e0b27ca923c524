import type { LatLon, Place } from '@hoofway/core';
import { useState } from 'react';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PlaceSearch } from '../places/PlaceSearch';
import { OfflineAreaOffer } from './OfflineAreaOffer';

interface AddAreaSheetProps {
  near: LatLon | null;
  onClose: () => void;
}

export function AddAreaSheet({ near, onClose }: AddAreaSheetProps) {
  const [place, setPlace] = useState<Place | null>(null);
  const footer = place && <Button label="Done" variant="secondary" onPress={onClose} />;
  return (
    <Sheet title="Add an area" onClose={onClose} footer={footer}>
      {place ? (
        <OfflineAreaOffer center={{ lat: place.lat, lon: place.lon }} name={place.name} />
      ) : (
        <PlaceSearch near={near} autoFocus hasMap={false} onSelect={setPlace} />
      )}
    </Sheet>
  );
}
