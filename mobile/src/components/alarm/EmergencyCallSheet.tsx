import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PositionCard } from './PositionCard';
import { useEmergencyCall } from './useEmergencyCall';

export function EmergencyCallSheet({ onClose }: { onClose: () => void }) {
  const emergencyCall = useEmergencyCall();
  return (
    <Sheet
      title="Call for help"
      onClose={onClose}
      footer={<Button {...emergencyCall} variant="alarm" size="large" />}
    >
      <AppText color="textSecondary">
        No contact gets your alarm. Call the emergency services and read them your position.
      </AppText>
      <PositionCard locationDescription={null} />
    </Sheet>
  );
}
