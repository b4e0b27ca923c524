import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatContactNames } from '../../lib/contacts/contactNames';
import { selectAlarmContacts } from '../../store/contactsSlice';
import {
  COUNTDOWN_SEC_RANGE,
  HEARTBEAT_TIMEOUT_MIN_OPTIONS,
  INACTIVITY_MIN_RANGE,
} from '../../store/settingsSlice';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';
import { SettingControl } from './SettingControl';
import { useSettings } from './useSettings';

const HEARTBEAT_OPTIONS = HEARTBEAT_TIMEOUT_MIN_OPTIONS.map((minutes) => ({
  value: minutes as number,
  label: minutes < 60 ? `${minutes} min` : `${minutes / 60} h`,
}));

export function AlarmSettings() {
  const { settings, changeSettings } = useSettings();
  const alarmContacts = useAppSelector(selectAlarmContacts);
  const hasAlarmContact = alarmContacts.length > 0;
  return (
    <RowGroup>
      <Row
        title="Contacts"
        icon={Users}
        subtitle={
          hasAlarmContact
            ? `Alarm goes to ${formatContactNames(alarmContacts)}`
            : 'Nobody gets your alarm yet'
        }
        subtitleColor={hasAlarmContact ? 'textSecondary' : 'caution'}
        onPress={() => router.push('/contacts')}
      />
      <SettingControl title="Time still" subtitle="Until we ask">
        <Stepper
          label="time still"
          value={settings.inactivityMin}
          {...INACTIVITY_MIN_RANGE}
          step={1}
          formatValue={(minutes) => `${minutes} min`}
          onChange={(inactivityMin) => changeSettings({ inactivityMin })}
        />
      </SettingControl>
      <SettingControl title="Countdown" subtitle="Until alarm">
        <Stepper
          label="countdown"
          value={settings.countdownSec}
          {...COUNTDOWN_SEC_RANGE}
          step={10}
          formatValue={(seconds) => `${seconds} s`}
          onChange={(countdownSec) => changeSettings({ countdownSec })}
        />
      </SettingControl>
      <SettingControl
        title="No signal notice"
        subtitle="Tell your contacts when your phone has been out of reach for"
      >
        <SegmentedControl
          label="No signal notice"
          options={HEARTBEAT_OPTIONS}
          value={settings.heartbeatTimeoutMin}
          onChange={(heartbeatTimeoutMin) => changeSettings({ heartbeatTimeoutMin })}
        />
      </SettingControl>
    </RowGroup>
  );
}
