import { offsetPoint } from '@hoofway/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { PixelRatio, Platform, View } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { projectToView } from '../lib/map/camera';
import { NativeMapView } from './mapView';

const mockCommands = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('./mapGridTile', () => ({ prepareGridTile: () => 'file:///cache/map-grid.png' }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    default: function MapView({ ref, children }) {
      useImperativeHandle(ref, () => mockCommands);
      return children;
    },
    Circle: () => null,
    Marker: ({ children }) => children,
    Polyline: jest.fn(() => null),
    UrlTile: () => null,
  };
});

const CENTER = { lat: 48.6, lon: 8.8 };
const COORDINATE = { latitude: 48.61, longitude: 8.81 };
const LINE = {
  id: 'route',
  points: [CENTER, offsetPoint(CENTER, 99, 0)],
  color: 'blue',
  width: 4,
  cap: 'round',
};
const MARKER = { id: 'start', label: 'Start point', position: CENTER, content: <View /> };

function renderMap(platform: 'ios' | 'android', overrides = {}, hasAndroidMapsKey = true) {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  const props = {
    size: { width: 400, height: 600 },
    cameraTarget: { center: CENTER, zoom: 14, isPanOnly: false },
    tiles: {
      urlTemplate: 'https://hoofway.test/tiles/{z}/{x}/{y}',
      directory: '/tiles',
      revision: 1,
    },
    lines: [LINE],
    circle: null,
    markers: [MARKER],
    onPress: jest.fn(),
    onDrag: jest.fn(),
    onCameraChange: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  return { props, update: (changes) => screen.rerender(<NativeMapView {...props} {...changes} />) };
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getTileOverlays = () => screen.UNSAFE_getAllByType(UrlTile);

afterEach(() => jest.clearAllMocks());

describe('tiles', () => {
  test('the grid lies beneath the stored tiles, the server tiles and the lines', () => {
    renderMap('android');
    const overlays = [...getTileOverlays(), screen.UNSAFE_getByType(Polyline)];
    expect(overlays.map(({ props }) => props.zIndex)).toEqual([0, 1, 2, 4]);
    expect(overlays[0].props.urlTemplate).toBe('file:///cache/map-grid.png');
  });

  test('only the offline overlay gets the tile directory', () => {
    renderMap('ios');
    const cachingOverlays = getTileOverlays().filter(({ props }) => props.tileCachePath);
    expect(cachingOverlays.map(({ props }) => props)).toMatchObject([
      { tileCachePath: '/tiles', offlineMode: true, maximumNativeZ: 16, tileSize: 512 },
    ]);
  });

  test('a new revision changes the template of the mounted overlay', () => {
    const { props, update } = renderMap('android');
    const storedOverlay = getTileOverlays()[1];
    update({ tiles: { ...props.tiles, revision: 2 } });
    expect(storedOverlay.props.urlTemplate).toBe('https://hoofway.test/tiles/{z}/{x}/{y}#2');
  });

  test('Android hides the base map with mapType', () => {
    renderMap('android');
    expect(getMap().props.mapType).toBe('none');
  });

  test('iOS hides the base map with the grid overlay', () => {
    renderMap('ios');
    expect(getTileOverlays()[0].props.shouldReplaceMapContent).toBe(true);
  });
});

describe('camera', () => {
  test('no command is sent before the map is ready', () => {
    renderMap('ios').update({ cameraTarget: { center: CENTER, zoom: 12, isPanOnly: false } });
    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  });

  test('a zoom survives the round trip through a region', () => {
    const { props } = renderMap('ios');
    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'regionChangeComplete', mockCommands.animateToRegion.mock.calls[0][0]);
    expect(props.onCameraChange).toHaveBeenCalledWith({ center: CENTER, zoom: expect.closeTo(14) });
  });

  test('a pan sends only the centre', () => {
    const { update } = renderMap('ios');
    fireEvent(getMap(), 'mapReady');
    update({ cameraTarget: { center: { lat: 48.61, lon: 8.81 }, zoom: 14, isPanOnly: true } });
    expect(mockCommands.animateCamera.mock.calls[0][0]).toEqual({ center: COORDINATE });
  });
});

describe('overlays', () => {
  test('a line with the same points is not rendered again', () => {
    renderMap('android').update({ lines: [{ ...LINE }] });
    expect(Polyline).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['android', [15, 12]],
    ['ios', [5, 4]],
  ] as const)('%s gets a dash pattern in its own unit', (platform, expectedPattern) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    renderMap(platform, { lines: [{ ...LINE, cap: 'butt', dashPattern: [5, 4] }] });
    expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toEqual(expectedPattern);
  });

  test('a tap on the map reports its position', () => {
    const { props } = renderMap('ios');
    getMap().props.onPress({ nativeEvent: { coordinate: COORDINATE } });
    expect(props.onPress).toHaveBeenCalledWith({ lat: 48.61, lon: 8.81 });
  });

  test('a marker press that bubbles to the map is not a tap on the map', () => {
    const { props } = renderMap('ios');
    getMap().props.onPress({ nativeEvent: { coordinate: COORDINATE, action: 'marker-press' } });
    expect(props.onPress).not.toHaveBeenCalled();
  });

  test('a dragged marker reports its new position', () => {
    const onDragEnd = jest.fn();
    renderMap('ios', { markers: [{ ...MARKER, onDragEnd }] });
    fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', {
      nativeEvent: { coordinate: COORDINATE },
    });
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 48.61, lon: 8.81 });
  });

  test.each([
    ['android', 90, undefined],
    ['ios', 0, [{ rotate: '90deg' }]],
  ] as const)(
    '%s rotates a marker exactly once',
    (platform, expectedRotation, expectedTransform) => {
      renderMap(platform, { markers: [{ ...MARKER, rotationDeg: 90 }] });
      const marker = screen.UNSAFE_getByType(Marker);
      expect(marker.props.rotation).toBe(expectedRotation);
      expect(marker.findAllByType(View)[1].props.style.transform).toEqual(expectedTransform);
    },
  );
});

describe('without an Android key', () => {
  const TOUCH = { pageX: 50, pageY: 80, locationX: 50, locationY: 80 };

  function performGesture(endTouch) {
    const { props } = screen.getByLabelText('Map');
    props.onResponderGrant({ nativeEvent: TOUCH });
    act(() => props.onResponderMove({ nativeEvent: endTouch }));
    screen.getByLabelText('Map').props.onResponderRelease({ nativeEvent: endTouch });
  }

  test('iOS still mounts the map', () => {
    renderMap('ios', {}, false);
    expect(screen.UNSAFE_queryByType(MapView)).not.toBeNull();
  });

  test('Android draws lines and markers without mounting the map', () => {
    renderMap('android', {}, false);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(screen.getByTestId('map-line-route')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start point')).toBeOnTheScreen();
  });

  test('a tap on the grid reports the position under the finger', () => {
    const { props } = renderMap('android', {}, false);
    performGesture(TOUCH);
    expect(projectToView(props.onPress.mock.calls[0][0], props.cameraTarget, props.size)).toEqual({
      x: expect.closeTo(50),
      y: expect.closeTo(80),
    });
  });

  test('a drag to the right pans the grid to the west and is no tap', () => {
    const { props } = renderMap('android', {}, false);
    performGesture({ ...TOUCH, pageX: 150 });
    expect(props.onCameraChange.mock.lastCall[0].center.lon).toBeLessThan(CENTER.lon);
    expect(props.onPress).not.toHaveBeenCalled();
  });
});
