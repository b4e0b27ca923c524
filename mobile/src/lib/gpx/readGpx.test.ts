import fc from 'fast-check';
import { GpxError } from './gpxError';
import { readGpx } from './readGpx';
import { createGpx, createSegment } from './testing/gpxFixtures';

const TRACK = `<trk><name>Gäu</name>${createSegment([
  [48.5, 8.25],
  [48.75, -8.5],
])}</trk>`;
const CLEAN_GPX = createGpx(TRACK);
const EXPECTED_DOCUMENT = {
  name: 'Gäu',
  segments: [
    [
      { lat: 48.5, lon: 8.25 },
      { lat: 48.75, lon: -8.5 },
    ],
  ],
};

function readText(text: string) {
  return readGpx(Buffer.from(text));
}

function declareEncoding(encoding: string): string {
  return createGpx(TRACK, `<?xml version='1.0' encoding='${encoding}'?>`);
}

describe('readGpx', () => {
  it.each([
    ['as UTF-8', Buffer.from(CLEAN_GPX)],
    ['with a byte order mark', Buffer.from(`\ufeff${CLEAN_GPX}`)],
    ['as UTF-16', Buffer.from(`\ufeff${declareEncoding('UTF-16')}`, 'utf16le')],
    ['as UTF-8 that is declared as UTF-16', Buffer.from(declareEncoding('utf-16'))],
    ['as Latin-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['with blank lines before the declaration', Buffer.from(`\r\n\r\n${CLEAN_GPX}`)],
    ['without a declaration', Buffer.from(createGpx(TRACK, ''))],
    ['with namespace prefixes', Buffer.from(CLEAN_GPX.replace(/<(\/?)(?=\w)/g, '<$1g:'))],
    ['with decimal commas', Buffer.from(CLEAN_GPX.replace(/(8)\.(\d)/g, '$1,$2'))],
    ['with a character reference', Buffer.from(CLEAN_GPX.replace('ä', '&#228;'))],
    ['with CDATA', Buffer.from(CLEAN_GPX.replace('Gäu', '<![CDATA[Gäu]]>'))],
    [
      'with a point in a comment',
      Buffer.from(CLEAN_GPX.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->')),
    ],
    [
      'with points that have no fix',
      Buffer.from(CLEAN_GPX.replace('<trkseg>', '<trkseg><trkpt/><trkpt lat="0" lon="0"/>')),
    ],
    ['with an empty segment', Buffer.from(CLEAN_GPX.replace('<trkseg>', '<trkseg/><trkseg>'))],
    [
      'with a route beside the track',
      Buffer.from(createGpx(`<rte><name>R</name><rtept lat="1" lon="1"/></rte>${TRACK}`)),
    ],
  ])('reads a file saved %s', (_, bytes) => {
    expect(readGpx(bytes)).toEqual(EXPECTED_DOCUMENT);
  });

  it("reads a route with the geometry in Garmin's extension", () => {
    const route =
      '<rte><rtept lat="1" lon="1"><name>Start</name><extensions><gpxx:rpt lat="2" lon="2"/></extensions></rtept><rtept lat="3" lon="3"/></rte>';

    expect(readText(createGpx(route))).toEqual({
      name: null,
      segments: [[1, 2, 3].map((value) => ({ lat: value, lon: value }))],
    });
  });

  it('reads the time and accuracy of a point', () => {
    const point =
      '<trkpt lat="1" lon="2"><time> 2026-05-01T09:00:00Z </time><extensions><accuracy>3.5</accuracy></extensions></trkpt>';

    expect(readText(createGpx(`<trk><trkseg>${point}</trkseg></trk>`)).segments).toEqual([
      [{ lat: 1, lon: 2, time: '2026-05-01T09:00:00Z', acc: 3.5 }],
    ]);
  });

  it("takes the file's name, not its author's, when the track has none", () => {
    const metadata = '<metadata><author><name>Anna</name></author><name>Loop</name></metadata>';

    expect(readText(createGpx(`${metadata}<trk>${createSegment([[1, 1]])}</trk>`)).name).toBe(
      'Loop',
    );
  });

  it('does not expand declared entities', () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY a "aaaaaaaaaa"><!ENTITY b "&a;&a;&a;&a;">]>';

    expect(readText(createGpx(TRACK.replace('Gäu', '&b;'), doctype)).name).toBe('&b;');
  });

  it.each([
    ['empty_file', ' \n', 'This file is empty.'],
    ['not_gpx', '{"type":"FeatureCollection"}', 'This is not a GPX file.'],
    ['not_gpx', '<?xml version="1.0"?><kml></kml>', 'This is a KML file'],
    ['not_gpx', '<!DOCTYPE html><html><body>Log in</body></html>', 'This is a web page'],
    ['unsupported_encoding', declareEncoding('EBCDIC'), 'EBCDIC'],
    ['truncated', CLEAN_GPX.slice(0, -20), 'cut off'],
    [
      'invalid_coordinate',
      CLEAN_GPX.replace('48.75', '148.75'),
      'Point 2 in this file has an impossible latitude: "148.75".',
    ],
    ['invalid_coordinate', CLEAN_GPX.replace('8.25', '0x10'), 'longitude: "0x10"'],
    ['invalid_coordinate', CLEAN_GPX.replace('lon="8.25"', ''), 'Point 1'],
    ['waypoints_only', createGpx('<wpt lat="1" lon="1"/>'), 'only waypoints'],
    ['no_points', createGpx('<trk><trkseg/></trk>'), 'no route or track points'],
  ])('refuses with %s (%#)', (code, text, expectedMessage) => {
    expect(() => readText(text)).toThrow(
      expect.objectContaining({ code, message: expect.stringContaining(expectedMessage) }),
    );
  });

  it('refuses a file that is cut off at any length', () => {
    for (let length = 0; length < CLEAN_GPX.lastIndexOf('</gpx'); length++) {
      expect(() => readText(CLEAN_GPX.slice(0, length))).toThrow(GpxError);
    }
  });

  it('returns valid coordinates or throws GpxError for any corruption', () => {
    const editArbitrary = fc.record({
      index: fc.nat(CLEAN_GPX.length),
      deleteCount: fc.nat(12),
      insertion: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 4 }),
        fc.constantFrom('<', '>', '"', '&#', '<!--', '<![CDATA[', '</trk>', '<trkpt ', 'e999', '-'),
      ),
    });
    const property = fc.property(
      fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
      (edits) => {
        const text = edits.reduce(
          (current, { index, deleteCount, insertion }) =>
            current.slice(0, index) + insertion + current.slice(index + deleteCount),
          CLEAN_GPX,
        );
        try {
          const points = readText(text).segments.flat();
          return points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
        } catch (error) {
          return error instanceof GpxError;
        }
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});
