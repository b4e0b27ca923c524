import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';
import { selectShareLink } from '../../mobile/src/store/rideSelectors';
import { AppCard } from './AppCard';
import { ConditionsCard } from './ConditionsCard';
import { LogCard } from './LogCard';
import { PermissionsCard } from './PermissionsCard';
import { RiderCard } from './RiderCard';
import type { PanelConfig } from './types';
import { usePhoneFrame, type PhoneFrame } from './usePhoneFrame';

function PhoneCover({ frame: { phone, relaunch } }: { frame: PhoneFrame }) {
  if (!phone) return <div className="cover">Launching…</div>;
  if (!phone.device.isAppAlive()) {
    return (
      <div className="cover">
        The app is not running.
        <button onClick={() => relaunch()}>Launch Hoofway</button>
      </div>
    );
  }
  if (phone.device.appState.isForeground()) return null;
  return (
    <div className="cover">
      The screen is off.
      <button onClick={() => phone.simulator.setScreenOn(true)}>Unlock</button>
    </div>
  );
}

export function Panel({ config }: { config: PanelConfig }) {
  useFonts({ Manrope_500Medium, Manrope_700Bold });
  const frame = usePhoneFrame(config);
  const { phone, model } = frame;
  const shareLink = phone ? selectShareLink(phone.runtime.store.getState()) : null;

  return (
    <div className="simulator">
      <div className={`phone ${frame.display.modelName}`}>
        <iframe
          key={frame.launchCount}
          ref={frame.iframeRef}
          title="Hoofway"
          src="/"
          width={model.width}
          height={model.height}
        />
        <PhoneCover frame={frame} />
      </div>
      <main>
        <header>
          <h1>Hoofway simulator</h1>
          <a href={config.inboxUrl} target="_blank">
            Contacts’ inbox ↗
          </a>
          <a href={shareLink ?? undefined} target="_blank" title="Available during a ride">
            Watcher page ↗
          </a>
        </header>
        {phone && (
          <div className="cards">
            <RiderCard phone={phone} frame={frame} />
            <ConditionsCard phone={phone} />
            <PermissionsCard phone={phone} />
            <AppCard phone={phone} frame={frame} config={config} />
            <LogCard phone={phone} />
          </div>
        )}
      </main>
    </div>
  );
}
