import { getDistanceM, MINUTE_MS } from '@hoofway/core';
import { describe, expect, it } from 'vitest';
import { RideSession } from '../simulation/RideSession';
import { getTestDataPath } from '../testData';
import { replayFixes } from './replayFixes';
import { readTrackFile } from './trackFile';

const THRESHOLD_MS = 10 * MINUTE_MS;

function readFixes(relativePath: string) {
  return readTrackFile(getTestDataPath(relativePath)).fixes;
}

function getCountdownTimesMs(fixes): number[] {
  return replayFixes(fixes)
    .filter(({ type }) => type === 'countdownStarted')
    .map(({ elapsedMs }) => elapsedMs);
}

describe.each(['stationary-low-noise.csv', 'stationary-outliers.csv'])('the log %s', (name) => {
  it('reaches the countdown in the 10 min window that starts at each of its minutes', () => {
    const fixes = readFixes(`gps/${name}`);
    const lastStartMs = fixes.at(-1).timestampMs - THRESHOLD_MS;
    for (let startMs = 0; startMs <= lastStartMs; startMs += MINUTE_MS) {
      const endMs = startMs + THRESHOLD_MS;
      const session = new RideSession({ startMs });
      session.deliverFixes(
        fixes.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs),
      );
      session.advanceTime(endMs - session.nowMs);

      expect(session.getCountdownTimesMs(), `startMs=${startMs}`).toEqual([THRESHOLD_MS]);
    }
  });
});

describe('recorded walks', () => {
  it.each(['opentracks-walk.gpx', 'osmand-walk.gpx', 'runnerup-android-1hz-stop.gpx'])(
    '%s, which has no 10 min stop, reaches no countdown',
    (name) => {
      expect(getCountdownTimesMs(readFixes(`gpx/${name}`))).toEqual([]);
    },
  );

  it('ios-open-gpx-tracker-walk.gpx reaches it once, during its stop', () => {
    const fixes = readFixes('gpx/ios-open-gpx-tracker-walk.gpx');
    const countdownTimesMs = getCountdownTimesMs(fixes);
    const countdownAtMs = fixes[0].timestampMs + countdownTimesMs[0];
    const stop = fixes.filter(
      ({ timestampMs }) =>
        timestampMs > countdownAtMs - 9 * MINUTE_MS && timestampMs <= countdownAtMs,
    );

    expect(countdownTimesMs).toHaveLength(1);
    expect(Math.max(...stop.map((fix) => getDistanceM(fix, stop.at(-1))))).toBeLessThan(30);
  });
});
