import { offsetPoint } from '@hoofway/core';
import { estimateGaitDurationsMs } from './gaits';

/** One point per second for each `[speedMps, durationSec]` stage. */
function createTrack(...stages: [number, number][]) {
  const speedsMps = [
    0,
    ...stages.flatMap(([speedMps, durationSec]) => Array(durationSec).fill(speedMps)),
  ];
  let eastM = 0;
  return speedsMps.map((speedMps, second) => {
    eastM += speedMps;
    return {
      ...offsetPoint({ lat: 48.6, lon: 8.8 }, eastM, 0),
      t: new Date(second * 1_000).toISOString(),
      acc: 5,
    };
  });
}

test('each stage counts for the gait of its speed', () => {
  const track = createTrack([1.7, 120], [3.6, 60], [6, 30]);
  expect(estimateGaitDurationsMs(track)).toEqual({ walk: 120_000, trot: 60_000, canter: 30_000 });
});

test('stationary time counts for no gait', () => {
  expect(estimateGaitDurationsMs(createTrack([0, 300]))).toEqual({ walk: 0, trot: 0, canter: 0 });
});

test('an empty track has no gait', () => {
  expect(estimateGaitDurationsMs([])).toEqual({ walk: 0, trot: 0, canter: 0 });
});
