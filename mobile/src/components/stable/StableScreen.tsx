import type { LatLon } from '@hoofway/core';
import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { isInBundledRegion } from '../../lib/offline/coverage';
import { navigateBack } from '../../utils/navigation';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { OfflineAreaOffer } from '../offline/OfflineAreaOffer';
import { StableEditor } from './StableEditor';

/** Edits the stable, then offers the map around it unless the app ships with that. */
export function StableScreen() {
  const { offlineMaps } = useRuntime();
  const [offerCenter, setOfferCenter] = useState<LatLon | null>(null);

  function handleSaved(stable: LatLon) {
    if (isInBundledRegion(offlineMaps.getState().areas, stable)) navigateBack();
    else setOfferCenter(stable);
  }

  return (
    <>
      <StableEditor onSaved={handleSaved} onBack={navigateBack} />
      {offerCenter && (
        <Sheet
          title="Stable saved"
          onClose={navigateBack}
          footer={<Button label="Done" variant="secondary" onPress={navigateBack} />}
        >
          <OfflineAreaOffer center={offerCenter} />
        </Sheet>
      )}
    </>
  );
}
