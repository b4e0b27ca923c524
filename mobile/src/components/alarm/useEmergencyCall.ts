import { getEmergencyNumber } from '@hoofway/core';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Dials the local emergency number. `failureMessage` is set when the dialler did not open. */
export function useEmergencyCall() {
  const { linking, locale } = useAdapters();
  const emergencyNumber = getEmergencyNumber(locale.getRegionCode());
  const call = useAsyncAction(() => linking.openUrl(`tel:${emergencyNumber}`));
  return {
    label: `Call ${emergencyNumber}`,
    startCall: call.run,
    failureMessage: call.hasFailed
      ? `The call didn't start. Dial ${emergencyNumber} in your phone app.`
      : null,
  };
}
