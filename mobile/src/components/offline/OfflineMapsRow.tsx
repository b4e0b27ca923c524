import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { OfflineMapsState } from '../../lib/offline/offlineMaps';
import { Row } from '../common/Row';
import { formatDataDate, formatProgress } from './areaText';
import { useOfflineMapsState } from './useOfflineMapsState';

function describeState({ status, areas, downloads }: OfflineMapsState): string {
  if (status === 'loading') return 'Getting your maps ready';
  if (status === 'failed') return "Your maps couldn't be opened";
  if (downloads.some(({ errorCode }) => errorCode)) return 'Download paused';
  if (downloads.length > 0) return `Downloading · ${formatProgress(downloads[0].progress)}`;
  return areas.length > 0 ? formatDataDate(areas) : 'No maps on this phone yet';
}

export function OfflineMapsRow() {
  return (
    <Row
      icon={MapIcon}
      title="Offline maps"
      subtitle={describeState(useOfflineMapsState())}
      onPress={() => router.push('/offline-maps')}
    />
  );
}
