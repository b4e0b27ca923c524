import { getDistanceM, offsetPoint } from '@hoofway/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeMapView } from '../../../../dev/map/FakeMapView';
import { AdaptersContext } from '../../hooks/useAdapters';
import { RuntimeContext } from '../../hooks/useRuntime';
import { AppMap } from './AppMap';

const ORIGIN = { lat: 48.6, lon: 8.8 };
const MOVED_POINT = offsetPoint(ORIGIN, 300, 0);

function createWrapper(areas = []) {
  const state = { areas, tileRevision: 0 };
  const offlineMaps = {
    getState: () => state,
    subscribe: () => () => {},
    getTileDirectory: () => '/tiles',
  };
  const adapters = { MapView: FakeMapView, config: { serverUrl: 'https://hoofway.test' } };
  return ({ children }) => (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={{ offlineMaps }}>{children}</RuntimeContext>
    </AdaptersContext>
  );
}

const createMap = (point, props = {}) => (
  <AppMap focus={{ type: 'follow', point, zoom: 16 }} {...props} />
);
const renderMap = (props = {}) => render(createMap(ORIGIN, props), { wrapper: createWrapper() });
const getCameraOffsetM = (point) =>
  getDistanceM(screen.getByLabelText('Map').props.cameraTarget.center, point);

test('credits OpenStreetMap', () => {
  renderMap();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('follows a moving point', () => {
  renderMap().rerender(createMap(MOVED_POINT));
  expect(getCameraOffsetM(MOVED_POINT)).toBeCloseTo(0);
});

test('stops following after a drag, until Recentre is pressed', () => {
  renderMap();
  fireEvent(screen.getByLabelText('Map'), 'mapDrag');
  screen.rerender(createMap(MOVED_POINT));
  expect(getCameraOffsetM(ORIGIN)).toBeCloseTo(0);
  fireEvent.press(screen.getByRole('button', { name: 'Recentre' }));
  expect(getCameraOffsetM(MOVED_POINT)).toBeCloseTo(0);
  expect(screen.queryByRole('button', { name: 'Recentre' })).toBeNull();
});

test('without a focus, opens on the first stored area', () => {
  render(<AppMap focus={null} />, { wrapper: createWrapper([{ center: MOVED_POINT }]) });
  expect(getCameraOffsetM(MOVED_POINT)).toBeCloseTo(0);
});

test('a new track point leaves the finished chunks untouched', () => {
  const track = Array.from({ length: 300 }, (_, index) => offsetPoint(ORIGIN, index * 5, 0));
  renderMap({ track });
  const finishedPoints = screen.getByTestId('map-line-track-0').props.points;
  screen.rerender(createMap(ORIGIN, { track: [...track, MOVED_POINT] }));
  expect(screen.getByTestId('map-line-track-0').props.points).toBe(finishedPoints);
  expect(screen.getByTestId('map-line-track-1').props.points.at(-1)).toBe(MOVED_POINT);
});

test('the rider turns with the heading', () => {
  renderMap({ rider: { ...ORIGIN, acc: 5, headingDeg: 120 }, isHeadingShown: true });
  expect(screen.getByLabelText('Your position')).toHaveStyle({ transform: [{ rotate: '120deg' }] });
});
