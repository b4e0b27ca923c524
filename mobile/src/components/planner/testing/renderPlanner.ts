import { offsetPoint } from '@hoofway/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectRouteSummaries } from '../../../store/routesSlice';
import { renderApp, STABLE } from '../../../testing/renderApp';
import { fillField, pressButton } from '../../../testing/userActions';
import { createRoute } from '../../routes/testing/createRoute';

export const [A, B, C] = [100, 2_000, 3_000].map((northM) => offsetPoint(STABLE, 0, northM));
export const ROUTE = createRoute();
const LOOPS = [8_100, 7_600].map((distanceM) => createRoute({ distanceM }));

export function createRefusal(status: number, code: string, pointIndex?: number) {
  return () => ({ status, body: { error: { code, message: code, pointIndex } } });
}

export async function tapMap(app, ...points) {
  for (const point of points) {
    fireEvent(screen.getByLabelText('Map'), 'mapPress', point);
    await app.advanceClock();
  }
}

export async function renderPlanner(
  points = [],
  handleRoute = () => ({ status: 200, body: ROUTE }),
) {
  const app = await renderApp({ url: '/planner' });
  app.backend.setHandler('POST /routes', handleRoute);
  app.backend.setHandler('POST /loops', () => ({ status: 200, body: { routes: LOOPS } }));
  await tapMap(app, ...points);
  return app;
}

export async function saveRoute(app, name: string) {
  await pressButton(app, 'Save');
  await fillField(app, 'Route name', name);
  await pressButton(app, 'Save route');
}

export async function setOnline(app, isOnline: boolean) {
  act(() => app.device.network.setOnline(isOnline));
  await app.advanceClock();
}

export const getLastRequestBody = (app) => app.backend.requests.at(-1).body;
export const getSavedNames = (app) =>
  selectRouteSummaries(app.runtime.store.getState()).map(({ name }) => name);
