import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { LongPressButton } from '../common/LongPressButton';
import { EmergencyCallSheet } from './EmergencyCallSheet';

/** Raises the alarm at once or, without an alarm contact, offers the emergency call. */
export function SosButton({ onShortPress }: { onShortPress: () => void }) {
  const { ride } = useRuntime();
  const hasAlarmContact = useAppSelector(selectAlarmContacts).length > 0;
  const [isCallOffered, setIsCallOffered] = useState(false);
  return (
    <>
      <LongPressButton
        label="SOS"
        variant="alarm"
        onLongPress={() => (hasAlarmContact ? ride.raiseManualAlarm() : setIsCallOffered(true))}
        onShortPress={onShortPress}
      />
      {isCallOffered && <EmergencyCallSheet onClose={() => setIsCallOffered(false)} />}
    </>
  );
}
