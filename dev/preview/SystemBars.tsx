import { createPortal } from 'react-dom';
import { formatTimeOfDay } from '../../mobile/src/utils/timeFormat';
import type { FakeDevice } from '../fakes/createFakeDevice';
import './systemBars.css';
import type { PhoneModel } from './types';
import { usePolling } from './usePolling';

/** Call it before the app renders, which is when the insets are measured. */
export function applySafeArea({ insetTop, insetBottom }: PhoneModel) {
  const { classList, style } = document.documentElement;
  classList.add('phone-document');
  style.setProperty('--inset-top', `${insetTop}px`);
  style.setProperty('--inset-bottom', `${insetBottom}px`);
}

/** The status bar and the home bar, drawn over the app. */
export function SystemBars({ device }: { device: FakeDevice }) {
  usePolling();
  return createPortal(
    <div aria-hidden>
      <div className="status-bar">
        <span>{formatTimeOfDay(device.clock.getTimeMs())}</span>
        <span>
          {device.network.isOnline() ? '4G' : 'No service'} · {device.battery.getStatus().levelPct}%
        </span>
      </div>
      <div className="home-bar" />
    </div>,
    document.body,
  );
}
