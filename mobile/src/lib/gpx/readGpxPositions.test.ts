import fc from 'fast-check';
import { runTaskSync } from '../incrementalTask';
import { readGpx, readGpxPositions } from './readGpx';
import { createGpx } from './testing/gpxFixtures';

const PLAIN_POINT = '<trkpt lat="48.5" lon="-8.25"><ele>3</ele><time>09:00</time></trkpt>\n';
const FRAGMENTS = [
  PLAIN_POINT,
  PLAIN_POINT.repeat(3),
  '<trkpt lat="48.75" lon="8"/>',
  '<trkpt lon="9" lat="47"/>',
  '<trkpt lat="0" lon="0"/>',
  '<trkpt lat="148" lon="8"/>',
  '<trkpt lat="46" lon="7">',
  '<trkpt lat="45" lon="6"><!-- </trkpt> --><name>Gate</name></trkpt>',
  `<!-- ${PLAIN_POINT.repeat(3)} -->`,
  `<desc><![CDATA[${PLAIN_POINT.repeat(3)}]]></desc>`,
  '<trkpt lat="44" lon="5"><extensions><gpxx:rpt lat="43" lon="4"/></extensions></trkpt>',
  '<trkpt lat="42" lon="3"></TRKPT><TRKPT lat="41" lon="2"></trkpt>',
  '</trkseg><trkseg>',
  '<!--',
];

/** The name and positions that `read` returns, or its error's message. */
function getOutcome(read) {
  try {
    const { name, segments } = read();
    return { name, segments: segments.map((line) => line.map(({ lat, lon }) => [lat, lon])) };
  } catch (error) {
    return error.message;
  }
}

test('agrees with readGpx for any mix of points, comments and chunk sizes', () => {
  const property = fc.property(
    fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 8 }),
    fc.integer({ min: 1, max: 1_000 }),
    (fragments, chunkSizeBytes) => {
      const bytes = Buffer.from(createGpx(`<trk><trkseg>${fragments.join('')}</trkseg></trk>`));
      expect(getOutcome(() => runTaskSync(readGpxPositions(bytes, chunkSizeBytes)))).toEqual(
        getOutcome(() => readGpx(bytes)),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});

test.each(['utf8', 'utf16le'] as const)('splits no character of a %s file', (encoding) => {
  const name = 'Gäu 🐎 森 🐼';
  const track = `<trk><name>${name}</name><trkseg>${PLAIN_POINT}</trkseg></trk>`;
  const bytes = Buffer.from(`\ufeff${createGpx(track)}`, encoding);
  expect(runTaskSync(readGpxPositions(bytes, 1)).name).toBe(name);
});

test.each(['', ' \n'])('refuses the blank file %j', (text) => {
  expect(() => runTaskSync(readGpxPositions(Buffer.from(text)))).toThrow('This file is empty.');
});
