import { format } from 'date-fns/format';
import type { VibrationCue } from '../../mobile/src/types/adapters';
import type { OutputEntry } from '../fakes/outputs';
import type { PhoneHandle } from '../preview/types';
import { Card } from './controls';

const MAX_ENTRY_COUNT = 100;
const CUE_DESCRIPTIONS: Record<VibrationCue, string> = {
  left: '● ●  left',
  right: '● ● ●  right',
  offRoute: '▬  off route',
  countdown: '▬ ▬  countdown',
};

function describeEntry(entry: OutputEntry): [label: string, text: string] {
  switch (entry.type) {
    case 'speech':
      return ['Voice', `“${entry.text}”`];
    case 'vibration':
      return ['Vibration', CUE_DESCRIPTIONS[entry.cue]];
    case 'tone':
      return ['Tone', `Volume ${Math.round(entry.volume * 100)}%`];
    case 'shareText':
      return ['Share', entry.message];
    case 'shareFile':
      return ['Share', entry.name];
    case 'sms':
      return ['SMS', `${entry.phoneNumbers.join(', ')}: ${entry.message}`];
    case 'openUrl':
      return ['Open', entry.url];
    case 'openSystemSettings':
      return ['Open', `System settings: ${entry.page}`];
  }
}

export function LogCard({ phone: { device } }: { phone: PhoneHandle }) {
  const entries = device.outputs.log.slice(-MAX_ENTRY_COUNT).reverse();

  return (
    <Card title="Voice, vibration and notifications">
      {device.notifications.getPresented().map(({ id, title, body, category, alarmId = null }) => (
        <div key={id} className="notification">
          <div>
            <strong>{title}</strong>
            <p>{body}</p>
          </div>
          {category === 'countdown' && (
            <button onClick={() => device.notifications.respond({ action: 'confirmOk', alarmId })}>
              I’m OK
            </button>
          )}
        </div>
      ))}
      {entries.length === 0 && <p>Start a ride, then choose “Ride the route”.</p>}
      <ol className="log">
        {entries.map((entry, index) => {
          const [label, text] = describeEntry(entry);
          return (
            <li key={index}>
              <time>{format(entry.timeMs, 'HH:mm:ss')}</time>
              <strong>{label}</strong>
              <span>{text}</span>
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
