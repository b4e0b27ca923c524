import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../common/Banner';

export function OfflineBanner() {
  return (
    <Banner
      icon={WifiOff}
      isCompact
      message="You're offline. Saved routes still work; planning needs a connection."
    />
  );
}
