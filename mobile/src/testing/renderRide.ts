import { act } from '@testing-library/react-native';
import { createPath } from '../../../dev/simulation/simulateFixes';
import { createDrawnRoute } from '../lib/gpx/drawnRoute';
import { offsetPoint } from '@hoofway/core';
import { renderApp, STABLE } from './renderApp';

const STEP_M = 5;

/** 400 m north from the stable, then a left turn and 300 m west. */
export const LEFT_TURN_PLAN = {
  type: 'route',
  route: createDrawnRoute(
    createPath(STABLE, [
      [0, 0],
      [0, 400],
      [-300, 400],
    ]),
  ),
  routeId: null,
  routeName: null,
};

/** Renders a ride that has started at the stable. */
export async function renderRide({ plan = { type: 'free' }, hasFix = true, ...options } = {}) {
  const app = await renderApp(options);
  const alarmEnabled = options.contacts?.length !== 0;
  await act(() => app.runtime.ride.startRide({ plan, alarmEnabled }));
  if (hasFix) await act(() => app.device.location.emitPosition(STABLE));
  let current = { eastM: 0, northM: 0 };

  /** Rides in a straight line, at one fix a second, to an offset from the stable. */
  async function rideTo(eastM, northM) {
    const stepCount = Math.ceil(
      Math.hypot(eastM - current.eastM, northM - current.northM) / STEP_M,
    );
    for (let step = 1; step <= stepCount; step++) {
      const getOffset = (from, to) => from + ((to - from) * step) / stepCount;
      const position = offsetPoint(
        STABLE,
        getOffset(current.eastM, eastM),
        getOffset(current.northM, northM),
      );
      await app.advanceClock(1_000);
      await act(() => app.device.location.emitPosition(position));
    }
    current = { eastM, northM };
    await app.advanceClock();
  }

  return Object.assign(app, { rideTo });
}
