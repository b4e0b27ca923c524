import { VOLUME_RANGE } from '../../store/settingsSlice';
import { RowGroup } from '../common/RowGroup';
import { Stepper } from '../common/Stepper';
import { SwitchRow } from '../common/SwitchRow';
import { SettingControl } from './SettingControl';
import { useSettings } from './useSettings';

export function GuidanceSettings() {
  const { settings, changeSettings } = useSettings();
  return (
    <RowGroup>
      <SwitchRow
        title="Voice"
        subtitle="Speaks each turn ahead of time"
        value={settings.voice}
        onChange={(voice) => changeSettings({ voice })}
      />
      <SettingControl title="Voice volume">
        <Stepper
          label="voice volume"
          value={Math.round(settings.volume * 100)}
          min={VOLUME_RANGE.min * 100}
          max={VOLUME_RANGE.max * 100}
          step={10}
          formatValue={(volumePct) => `${volumePct} %`}
          onChange={(volumePct) => changeSettings({ volume: volumePct / 100 })}
        />
      </SettingControl>
      <SwitchRow
        title="Vibration"
        subtitle="Two pulses left, three right"
        value={settings.haptics}
        onChange={(haptics) => changeSettings({ haptics })}
      />
    </RowGroup>
  );
}
