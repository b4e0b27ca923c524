import { getCompassDirection, offsetPoint } from '@hoofway/core';
import { getDirectionArrows } from './directionArrows';

test('each side of a square has an arrow along it', () => {
  const corners = [
    [0, 0],
    [0, 1_000],
    [1_000, 1_000],
    [1_000, 0],
    [0, 0],
  ];
  const points = corners.map(([eastM, northM]) => offsetPoint({ lat: 48, lon: 8 }, eastM, northM));
  const directions = getDirectionArrows(points).map(({ bearingDeg }) =>
    getCompassDirection(bearingDeg),
  );
  expect(directions).toEqual(['north', 'east', 'south', 'west']);
});
