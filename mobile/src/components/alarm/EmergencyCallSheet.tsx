import Phone from 'lucide-react-native/icons/phone';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PositionCard } from './PositionCard';
import { useEmergencyCall } from './useEmergencyCall';

export function EmergencyCallSheet({ onClose }: { onClose: () => void }) {
  const { label, startCall, failureMessage } = useEmergencyCall();
  const footer = (
    <>
      {failureMessage && <Banner isCompact tone="error" message={failureMessage} />}
      <Button label={label} icon={Phone} variant="alarm" size="large" onPress={startCall} />
    </>
  );
  return (
    <Sheet title="Call for help" onClose={onClose} footer={footer}>
      <AppText color="textSecondary">
        No contact gets your alarm. Call the emergency services and read them your position.
      </AppText>
      <PositionCard locationDescription={null} />
    </Sheet>
  );
}
