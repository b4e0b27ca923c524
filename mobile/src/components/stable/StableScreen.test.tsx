import { getDistanceM, offsetPoint } from '@hoofway/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectStable } from '../../store/profileSlice';
import { renderApp, STABLE } from '../../testing/renderApp';
import { fillField, getHeading, pressButton } from '../../testing/userActions';

const DISTANT_POINT = offsetPoint(STABLE, 9_000, 0);
/** A fitted camera is offset by the strip of the map credit. */
const CAMERA_TOLERANCE_M = 100;

const getMap = () => screen.getByLabelText('Map');
const getCameraOffsetM = (point) => getDistanceM(getMap().props.cameraTarget.center, point);

async function saveStableAt(point) {
  const app = await renderApp({ url: '/stable' });
  fireEvent(getMap(), 'mapPress', point);
  await pressButton(app, 'This is my stable');
  return app;
}

async function renderDraggedMap() {
  const app = await renderApp({ url: '/stable' });
  fireEvent(getMap(), 'mapDrag');
  return app;
}

test('saving replaces the stable', async () => {
  const app = await saveStableAt(DISTANT_POINT);
  expect(selectStable(app.runtime.store.getState())).toEqual(DISTANT_POINT);
});

test('saving offers the offline map around the stable', async () => {
  await saveStableAt(DISTANT_POINT);
  expect(getHeading('Around your stable')).toBeOnTheScreen();
});

test("the first tap leaves the camera at the rider's position", async () => {
  const app = await renderApp({ url: '/stable', stable: null });
  await act(() => app.device.location.emitPosition(DISTANT_POINT));
  fireEvent(getMap(), 'mapPress', offsetPoint(DISTANT_POINT, 500, 0));
  await app.advanceClock();
  expect(getCameraOffsetM(DISTANT_POINT)).toBeLessThan(CAMERA_TOLERANCE_M);
});

test('a search result moves a dragged camera', async () => {
  const app = await renderDraggedMap();
  const place = { ...DISTANT_POINT, name: 'Oakley', description: 'Town', placeType: 'settlement' };
  app.backend.setHandler('GET /places', () => ({ status: 200, body: { places: [place] } }));
  await fillField(app, 'Search for a place or postal code', 'Oak');
  await screen.findByRole('button', { name: 'Oakley' });
  await pressButton(app, 'Oakley');
  expect(getCameraOffsetM(DISTANT_POINT)).toBeLessThan(CAMERA_TOLERANCE_M);
});

test('"Use my position" moves a dragged camera', async () => {
  const app = await renderDraggedMap();
  await pressButton(app, 'Use my position');
  await act(() => app.device.location.emitPosition(DISTANT_POINT));
  expect(getCameraOffsetM(DISTANT_POINT)).toBeLessThan(CAMERA_TOLERANCE_M);
});
