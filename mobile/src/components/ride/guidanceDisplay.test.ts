import { getGuidanceDisplay } from './guidanceDisplay';

const LEFT_TURN = { type: 'left', text: 'Turn left onto the track', distanceM: 120 };
const VIEW = {
  phase: 'recording',
  gpsStatus: 'good',
  guidanceStatus: 'guiding',
  isHeadingHome: false,
  nextInstruction: LEFT_TURN,
  followingInstruction: null,
  bearing: null,
};

test('gives the turn distance in yards for miles', () => {
  expect(getGuidanceDisplay(VIEW, 'mi')).toMatchObject({ headline: '130', unit: 'yd' });
});

test.each([
  [150, 'Turn left onto the track, then right'],
  [400, 'Turn left onto the track'],
])('with a second turn at %d m the text is "%s"', (distanceM, expected) => {
  const followingInstruction = { type: 'right', text: 'Turn right', distanceM };
  expect(getGuidanceDisplay({ ...VIEW, followingInstruction }, 'km').text).toBe(expected);
});

test('shows no stale turn after GPS is lost', () => {
  expect(getGuidanceDisplay({ ...VIEW, gpsStatus: 'lost' }, 'km').headline).toBe('No GPS');
});

test('labels a bearing as not a route', () => {
  const view = {
    ...VIEW,
    guidanceStatus: 'bearing',
    isHeadingHome: true,
    nextInstruction: null,
    bearing: { bearingDeg: 44, distanceM: 2_000 },
  };
  expect(getGuidanceDisplay(view, 'km').text).toBe(
    'Stable is north-east. Straight line, not a route',
  );
});
