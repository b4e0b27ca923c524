import { selectStable } from '../../mobile/src/store/profileSlice';
import { selectFollowedRoute } from '../../mobile/src/store/rideSelectors';
import type { PhoneHandle } from '../preview/types';
import { Card, Choice } from './controls';
import type { PhoneFrame } from './usePhoneFrame';

const MOVEMENTS = [
  ['stationary', 'Stand still'],
  ['route', 'Ride the route'],
  ['offRoute', 'Go off route'],
] as const;
const GAITS = [
  ['walk', 'Walk'],
  ['trot', 'Trot'],
  ['canter', 'Canter'],
] as const;
const CLOCK_SPEEDS = [
  [0, 'Stop'],
  [1, '1×'],
  [10, '10×'],
  [60, '60×'],
] as const;

export function RiderCard({ phone, frame }: { phone: PhoneHandle; frame: PhoneFrame }) {
  const { rider } = phone.simulator;
  const { movement, gait } = rider.getState();
  const state = phone.runtime.store.getState();
  const stable = selectStable(state);
  const routeStart = selectFollowedRoute(state)?.points[0] ?? null;

  return (
    <Card title="Rider">
      <Choice label="Movement" value={movement} options={MOVEMENTS} onChange={rider.setMovement} />
      <Choice label="Gait" value={gait} options={GAITS} onChange={rider.setGait} />
      <Choice
        label="Clock speed"
        value={frame.clockSpeed}
        options={CLOCK_SPEEDS}
        onChange={frame.changeClockSpeed}
      />
      <div className="actions">
        <button disabled={!stable} onClick={() => rider.setPosition(stable)}>
          Move to stable
        </button>
        <button disabled={!routeStart} onClick={() => rider.setPosition(routeStart)}>
          Move to route start
        </button>
      </div>
    </Card>
  );
}
