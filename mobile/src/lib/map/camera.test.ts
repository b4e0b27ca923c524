import { getDistanceM, offsetPoint } from '@hoofway/core';
import { getCenteredCamera, getFittedCamera, projectToView, unprojectFromView } from './camera';

const ORIGIN = { lat: 48.6, lon: 8.8 };
const size = { width: 400, height: 600 };
const viewport = { size, insets: { top: 100, right: 40, bottom: 20, left: 0 } };

test('unprojectFromView inverts projectToView', () => {
  const camera = { center: ORIGIN, zoom: 13.4 };
  const point = offsetPoint(ORIGIN, 700, -300);
  const result = unprojectFromView(projectToView(point, camera, size), camera, size);
  expect(getDistanceM(result, point)).toBeLessThan(0.001);
});

test('getCenteredCamera centres the point in the uncovered part of the view', () => {
  const { x, y } = projectToView(ORIGIN, getCenteredCamera(ORIGIN, 15, viewport), size);
  expect(x).toBeCloseTo(180);
  expect(y).toBeCloseTo(340);
});

test('getFittedCamera stretches a wide line between the horizontal insets', () => {
  const points = [ORIGIN, offsetPoint(ORIGIN, 8_000, 500)];
  const camera = getFittedCamera(points, 15, viewport);
  expect(projectToView(points[0], camera, size).x).toBeCloseTo(0);
  expect(projectToView(points[1], camera, size).x).toBeCloseTo(360);
});

test('getFittedCamera stretches a tall line between the vertical insets', () => {
  const points = [ORIGIN, offsetPoint(ORIGIN, 500, 8_000)];
  const camera = getFittedCamera(points, 15, viewport);
  expect(projectToView(points[0], camera, size).y).toBeCloseTo(580);
  expect(projectToView(points[1], camera, size).y).toBeCloseTo(100);
});

test('getFittedCamera shows a single point at maxZoom', () => {
  expect(getFittedCamera([ORIGIN], 15, viewport).zoom).toBe(15);
});

test('getFittedCamera stays finite when the insets cover the whole view', () => {
  const covered = { size, insets: { top: 500, right: 0, bottom: 500, left: 0 } };
  const camera = getFittedCamera([ORIGIN, offsetPoint(ORIGIN, 900, 900)], 15, covered);
  expect([camera.zoom, camera.center.lat, camera.center.lon].every(Number.isFinite)).toBe(true);
});
