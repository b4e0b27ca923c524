import { formatCoordinates } from '@hoofway/core';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatPhoneNumber } from '../../lib/contacts/phoneNumber';
import { selectProfile, selectStable } from '../../store/profileSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { OfflineMapsRow } from '../offline/OfflineMapsRow';
import { DeleteAllDataSheet } from '../storage/DeleteAllDataSheet';
import { StorageFailureBanner } from '../storage/StorageFailureBanner';
import { AlarmSettings } from './AlarmSettings';
import { CuePreviewSheet } from './CuePreviewSheet';
import { GuidanceSettings } from './GuidanceSettings';
import { ProfileSheet } from './ProfileSheet';
import { SettingControl } from './SettingControl';
import { useSettings } from './useSettings';

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'miles' },
] as const;

export function SettingsScreen() {
  const { config } = useAdapters();
  const { name, phoneE164 } = useAppSelector(selectProfile);
  const stable = useAppSelector(selectStable);
  const { settings, changeSettings } = useSettings();
  const [sheet, setSheet] = useState<'profile' | 'cuePreview' | 'deleteAllData' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Screen hasTabBar header={<ScreenHeader title="Settings" />}>
      <StorageFailureBanner />
      <RowGroup>
        <Row
          title={name}
          subtitle={phoneE164 ? formatPhoneNumber(phoneE164) : 'Add your phone number'}
          leading={<ContactAvatar name={name} />}
          onPress={() => setSheet('profile')}
        />
      </RowGroup>
      <Section title="Safety alarm">
        <AlarmSettings />
      </Section>
      <Section title="Guidance">
        <GuidanceSettings />
        <Button
          label="Try the signals"
          variant="secondary"
          icon={Play}
          onPress={() => setSheet('cuePreview')}
        />
      </Section>
      <Section title="Map">
        <RowGroup>
          <Row
            title="Stable"
            subtitle={stable ? formatCoordinates(stable) : 'Not set yet'}
            icon={House}
            onPress={() => router.push('/stable')}
          />
          <OfflineMapsRow />
          <SettingControl title="Units">
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={settings.units}
              onChange={(units) => changeSettings({ units })}
            />
          </SettingControl>
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <Row title="Privacy" icon={Lock} onPress={() => router.push('/privacy')} />
          <Row title="Credits" icon={Info} onPress={() => router.push('/credits')} />
          <Row
            title="Delete all my data"
            icon={Trash}
            isDestructive
            onPress={() => setSheet('deleteAllData')}
          />
        </RowGroup>
      </Section>
      <AppText variant="caption" color="textMuted" align="center">
        Hoofway {config.appVersion}
      </AppText>
      {sheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {sheet === 'cuePreview' && <CuePreviewSheet onClose={closeSheet} />}
      {sheet === 'deleteAllData' && <DeleteAllDataSheet onClose={closeSheet} />}
    </Screen>
  );
}
