import { useAppSelector } from '../../hooks/useAppStore';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { useRideValue } from './useRideValue';

/** True when the active ride started with the alarm and a contact still receives it. */
export function useHasAlarm(): boolean {
  const isAlarmEnabled = useRideValue((ride) => ride.alarmEnabled) === true;
  const hasAlarmContact = useAppSelector(selectAlarmContacts).length > 0;
  return isAlarmEnabled && hasAlarmContact;
}
