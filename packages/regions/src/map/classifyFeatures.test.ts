import { expect, test } from 'vitest';
import { classifyMapArea, classifyMapLine, classifyMapPoint } from './classifyFeatures';

test.each([
  [{ highway: 'bridleway' }, 'DE', 'bridleway'],
  [{ highway: 'cycleway', horse: 'yes' }, 'DE', 'bridleway'],
  [{ highway: 'bridleway', horse: 'no' }, 'DE', 'forbidden'],
  [{ highway: 'residential', horse: 'yes' }, 'DE', 'lane'],
  [{ highway: 'residential', horse: 'no' }, 'DE', 'closedRoad'],
  [{ highway: 'track' }, 'DE', 'track'],
  [{ highway: 'track' }, 'GB', 'unconfirmedWay'],
  [{ highway: 'track', surface: 'asphalt' }, 'DE', 'pavedTrack'],
  [{ highway: 'track', access: 'private' }, 'DE', 'privateWay'],
  [{ highway: 'path' }, 'DE', 'path'],
  [{ highway: 'path' }, 'GB', 'forbidden'],
  [{ highway: 'footway' }, 'DE', 'forbidden'],
  [{ highway: 'steps', horse: 'yes' }, 'DE', 'steps'],
  [{ highway: 'secondary' }, 'DE', 'mainRoad'],
  [{ highway: 'primary', motorroad: 'yes' }, 'DE', 'motorway'],
  [{ highway: 'proposed' }, 'DE', null],
  [{ railway: 'rail' }, 'DE', 'railway'],
  [{ railway: 'abandoned' }, 'DE', null],
])('the way %j in %s has line type %s', (tags, country, expectedType) => {
  expect(classifyMapLine(tags, country)).toBe(expectedType);
});

test.each([
  [{ barrier: 'gate' }, 'gate'],
  [{ barrier: 'gate', locked: 'yes' }, 'barrier'],
  [{ barrier: 'stile' }, 'barrier'],
  [{ barrier: 'bollard' }, null],
  [{ ford: 'yes' }, 'ford'],
  [{ leisure: 'horse_riding' }, 'stable'],
  [{ amenity: 'drinking_water' }, 'drinkingWater'],
  [{ place: 'village', name: 'Haslach' }, 'village'],
  [{ place: 'village' }, null],
])('the node %j has point type %s', (tags, expectedType) => {
  expect(classifyMapPoint(tags)).toBe(expectedType);
});

test.each([
  [{ natural: 'wood' }, 'forest'],
  [{ building: 'barn', landuse: 'farmyard' }, 'building'],
  [{ building: 'no' }, null],
  [{ landuse: 'constructor' }, null],
])('the outline %j has area type %s', (tags, expectedType) => {
  expect(classifyMapArea(tags)).toBe(expectedType);
});
