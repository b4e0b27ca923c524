import { MINUTE_MS, type LatLon } from '@hoofway/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { summarizeContacts } from '../../lib/contacts/contactNames';
import { getNextSunEvent } from '../../lib/readiness/sunEvent';
import { selectAlarmContacts } from '../../store/contactsSlice';
import { selectProfile } from '../../store/profileSlice';
import { formatTimeOfDay } from '../../utils/timeFormat';
import { AppText } from '../common/AppText';
import { IconLabel } from '../common/IconLabel';

const MAX_GREETING_NAME_LENGTH = 12;
const COMPACT_TEXT = { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE, numberOfLines: 1 };

export function HomeGreeting({ position }: { position: LatLon | null }) {
  const [firstName] = useAppSelector(selectProfile).name.split(' ');
  const alarmContacts = useAppSelector(selectAlarmContacts);
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const sunEvent = position && getNextSunEvent(timeMs, position);
  return (
    <View>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {firstName.length <= MAX_GREETING_NAME_LENGTH
          ? `Ready to ride, ${firstName}`
          : 'Ready to ride'}
      </AppText>
      <View style={styles.facts}>
        {alarmContacts.length > 0 ? (
          <IconLabel icon={ShieldCheck} iconColor="accent" {...COMPACT_TEXT}>
            Alarm goes to {summarizeContacts(alarmContacts)}
          </IconLabel>
        ) : (
          <IconLabel icon={ShieldOff} iconColor="caution" {...COMPACT_TEXT}>
            Alarm is off
          </IconLabel>
        )}
        {sunEvent && (
          <IconLabel icon={sunEvent.type === 'sunset' ? Sunset : Sunrise} {...COMPACT_TEXT}>
            {sunEvent.type === 'sunset' ? 'Sunset' : 'Sunrise'} {formatTimeOfDay(sunEvent.time)}
          </IconLabel>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.xs },
});
