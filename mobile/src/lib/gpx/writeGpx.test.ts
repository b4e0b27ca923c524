import fc from 'fast-check';
import { createDrawnRoute } from './drawnRoute';
import { readGpx } from './readGpx';
import { createRideGpxFile, createRouteGpxFile } from './writeGpx';

const POINTS = [
  { lat: 48.1234567, lon: -0.0000001 },
  { lat: 48.2, lon: 0.1 },
];
const ROUTE = createDrawnRoute(POINTS);

function readFile({ text }) {
  return readGpx(Buffer.from(text));
}

describe('writing GPX', () => {
  it('keeps the name and geometry of a route', () => {
    const file = createRouteGpxFile('Forest loop', ROUTE);

    expect(file).toMatchObject({ name: 'Forest loop.gpx', mimeType: 'application/gpx+xml' });
    expect(readFile(file)).toEqual({ name: 'Forest loop', segments: [POINTS] });
  });

  it("writes a route's waypoints", () => {
    const { text } = createRouteGpxFile('Loop', { ...ROUTE, waypoints: [POINTS[1]] });

    expect(text).toContain('<wpt lat="48.2000000" lon="0.1000000"/>');
  });

  it('keeps the times of a ride', () => {
    const time = '2026-05-01T09:00:00.000Z';
    const file = createRideGpxFile('Ride', [{ ...POINTS[0], t: time, acc: 5 }]);

    expect(readFile(file).segments).toEqual([[{ ...POINTS[0], time }]]);
  });

  it('keeps any name as text', () => {
    const unit = fc.constantFrom('<', '>', '&', '"', '</name>', '&amp;', ']]>', 'ä', '🐎');
    const property = fc.property(fc.string({ unit, minLength: 1 }), (name) => {
      expect(readFile(createRouteGpxFile(name, ROUTE)).name).toBe(name);
    });

    fc.assert(property, { seed: 1 });
  });

  it('drops characters that XML cannot hold', () => {
    expect(readFile(createRouteGpxFile('a\u0000b\ud800', ROUTE)).name).toBe('ab');
  });

  it.each([
    ['../Up/down: why?', 'Up down why.gpx'],
    ['...', 'Hoofway.gpx'],
  ])('makes a safe file name from %j', (name, expectedName) => {
    expect(createRouteGpxFile(name, ROUTE).name).toBe(expectedName);
  });
});
