import { getEmergencyNumber } from '@hoofway/core';
import Phone from 'lucide-react-native/icons/phone';
import { useAdapters } from '../../hooks/useAdapters';

/** Button props that dial the local emergency number. */
export function useEmergencyCall() {
  const { linking, locale } = useAdapters();
  const emergencyNumber = getEmergencyNumber(locale.getRegionCode());
  return {
    label: `Call ${emergencyNumber}`,
    icon: Phone,
    onPress: () => linking.openUrl(`tel:${emergencyNumber}`),
  };
}
