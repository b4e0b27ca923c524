import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { selectProfile } from '../../store/profileSlice';
import { selectActiveRide, selectShareLink } from '../../store/rideSelectors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { createAlarmSms } from './alarmTexts';
import { useEmergencyCall } from './useEmergencyCall';

const SMS_FAILURE_MESSAGE = "The text couldn't be opened. Use your messages app.";

/** The emergency call and the SMS to `phoneNumbers`, neither of which needs the server. */
export function AlarmHelpButtons({ phoneNumbers }: { phoneNumbers: string[] }) {
  const { store } = useRuntime();
  const { sharing } = useAdapters();
  const isShortWindow = useIsShortWindow();
  const emergencyCall = useEmergencyCall();
  const sms = useAsyncAction(() => {
    const state = store.getState();
    const position = selectActiveRide(state)?.position.latestFix ?? null;
    return sharing.composeSms(
      phoneNumbers,
      createAlarmSms(selectProfile(state).name, position, selectShareLink(state)),
    );
  });

  return (
    <>
      {emergencyCall.failureMessage && (
        <Banner isCompact tone="error" message={emergencyCall.failureMessage} />
      )}
      {sms.hasFailed && <Banner isCompact tone="error" message={SMS_FAILURE_MESSAGE} />}
      <ButtonRow>
        <Button
          label={emergencyCall.label}
          icon={isShortWindow ? undefined : Phone}
          variant="secondary"
          size="saddle"
          onPress={emergencyCall.startCall}
        />
        <Button
          label="Text contacts"
          icon={isShortWindow ? undefined : MessageSquare}
          variant="secondary"
          size="saddle"
          onPress={sms.run}
        />
      </ButtonRow>
    </>
  );
}
