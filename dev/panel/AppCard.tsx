import { useState } from 'react';
import { selectStable } from '../../mobile/src/store/profileSlice';
import { createDemoData } from '../demo/demoData';
import type { PhoneHandle } from '../preview/types';
import { Card, Choice } from './controls';
import type { PanelConfig } from './types';
import type { PhoneFrame } from './usePhoneFrame';

const MODELS = [
  ['regular', '390 × 844'],
  ['small', '320 × 568'],
] as const;
const FONT_SCALES = [
  [1, '100%'],
  [2, '200%'],
] as const;

interface AppCardProps {
  phone: PhoneHandle;
  frame: PhoneFrame;
  config: PanelConfig;
}

export function AppCard({ phone, frame, config }: AppCardProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadDemoData() {
    const stable = selectStable(phone.runtime.store.getState()) ?? config.startPosition;
    try {
      await frame.reinstall(await createDemoData(config.serverUrl, stable, Date.now()));
    } catch (error) {
      setErrorMessage(`The demo routes could not be planned. ${error}`);
    }
  }

  return (
    <Card title="App">
      <Choice
        label="Screen size"
        value={frame.display.modelName}
        options={MODELS}
        onChange={(modelName) => frame.relaunch({ modelName })}
      />
      <Choice
        label="Text size"
        value={frame.display.fontScale}
        options={FONT_SCALES}
        onChange={(fontScale) => frame.relaunch({ fontScale })}
      />
      <div className="actions">
        <button onClick={phone.pressBackButton}>Android back</button>
        <button disabled={!phone.device.isAppAlive()} onClick={phone.killApp}>
          Kill the app
        </button>
        <button onClick={() => frame.reinstall(null)}>Reinstall</button>
        <button onClick={loadDemoData}>Reinstall with demo data</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Card>
  );
}
