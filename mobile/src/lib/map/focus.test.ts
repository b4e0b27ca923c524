import { offsetPoint } from '@hoofway/core';
import { arePointsVisible } from './camera';
import { createCameraState, isSameFocus, updateCameraState, type MapFocus } from './focus';

const ORIGIN = { lat: 48.6, lon: 8.8 };
const NEAR_POINT = offsetPoint(ORIGIN, 100, 100);
const FAR_POINT = offsetPoint(ORIGIN, 9_000, 0);
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const viewport = { size: { width: 400, height: 600 }, insets };
const smallViewport = { size: { width: 200, height: 200 }, insets };

const createFollowFocus = (point, zoom = 14): MapFocus => ({ type: 'follow', point, zoom });
const followState = createCameraState(createFollowFocus(ORIGIN), viewport);

describe('follow', () => {
  test('pans to a new point without changing the zoom', () => {
    const { target } = updateCameraState(followState, createFollowFocus(NEAR_POINT), viewport);
    expect(target.isPanOnly).toBe(true);
    expect(target.center.lat).toBeCloseTo(NEAR_POINT.lat, 8);
  });

  test('applies a new zoom', () => {
    const { target } = updateCameraState(followState, createFollowFocus(ORIGIN, 16), viewport);
    expect(target).toMatchObject({ zoom: 16, isPanOnly: false });
  });

  test('leaves a dragged camera alone', () => {
    const dragged = { ...followState, isDetached: true };
    const { target } = updateCameraState(dragged, createFollowFocus(NEAR_POINT), viewport);
    expect(target).toBe(followState.target);
  });
});

describe('fit', () => {
  const focus: MapFocus = { type: 'fit', points: [ORIGIN, FAR_POINT] };
  const fitState = createCameraState(focus, viewport);

  test('fits again when the view shrinks', () => {
    const { target } = updateCameraState(fitState, focus, smallViewport);
    expect(arePointsVisible(focus.points, target, smallViewport)).toBe(true);
  });

  test('leaves a dragged camera alone when only the view changes', () => {
    const { target } = updateCameraState({ ...fitState, isDetached: true }, focus, smallViewport);
    expect(target).toBe(fitState.target);
  });

  test('takes a dragged camera to new points', () => {
    const newFocus: MapFocus = { type: 'fit', points: [ORIGIN, NEAR_POINT] };
    const state = updateCameraState({ ...fitState, isDetached: true }, newFocus, viewport);
    expect(state).toMatchObject({ isDetached: false, target: { zoom: 15 } });
  });
});

describe('reveal', () => {
  test('leaves the camera alone while all points are visible', () => {
    const focus: MapFocus = { type: 'reveal', points: [ORIGIN, NEAR_POINT] };
    expect(updateCameraState(followState, focus, viewport).target).toBe(followState.target);
  });

  test('fits the points when one is out of view', () => {
    const focus: MapFocus = { type: 'reveal', points: [ORIGIN, FAR_POINT] };
    const { target } = updateCameraState(followState, focus, viewport);
    expect(arePointsVisible(focus.points, target, viewport)).toBe(true);
  });
});

test('isSameFocus compares points by value', () => {
  const focus: MapFocus = { type: 'fit', points: [ORIGIN] };
  expect(isSameFocus(focus, { type: 'fit', points: [{ ...ORIGIN }] })).toBe(true);
  expect(isSameFocus(focus, { type: 'fit', points: [NEAR_POINT] })).toBe(false);
});
