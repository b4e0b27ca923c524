import { CHUNK_SEGMENT_COUNT, splitTrack } from './trackChunks';

function createTrack(pointCount: number, lon = 8.8) {
  return Array.from({ length: pointCount }, (_, index) => ({ lat: 48.6 + index * 1e-4, lon }));
}

test.each([0, 1])('a track of %i points has no chunk', (pointCount) => {
  expect(splitTrack(createTrack(pointCount), [])).toEqual([]);
});

test.each([2, CHUNK_SEGMENT_COUNT + 1, CHUNK_SEGMENT_COUNT + 2, 1_234])(
  'the chunks of %i points share their end points and cover the track',
  (pointCount) => {
    const track = createTrack(pointCount);
    const [firstChunk, ...otherChunks] = splitTrack(track, []);
    expect([...firstChunk, ...otherChunks.flatMap((chunk) => chunk.slice(1))]).toEqual(track);
  },
);

test('a growing track replaces only its last chunk', () => {
  const previousChunks = splitTrack(createTrack(600), []);
  const chunks = splitTrack(createTrack(601), previousChunks);
  expect(chunks.map((chunk, index) => chunk === previousChunks[index])).toEqual([
    true,
    true,
    false,
  ]);
});

test('another track of the same length reuses no chunk', () => {
  const otherTrack = createTrack(100, 9.1);
  expect(splitTrack(otherTrack, splitTrack(createTrack(100), []))).toEqual([otherTrack]);
});
