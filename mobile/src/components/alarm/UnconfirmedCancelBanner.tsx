import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '../common/Banner';

export function UnconfirmedCancelBanner() {
  return (
    <Banner
      isCompact
      tone="caution"
      icon={CloudOff}
      message="Your contacts don't know yet that you're OK. We keep trying."
    />
  );
}
