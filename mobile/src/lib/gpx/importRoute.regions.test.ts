import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { evaluateGuidance } from '../../../../dev/simulation/evaluateGuidance';
import { GAIT_SPEEDS_MPS } from '../../../../dev/simulation/simulateFixes';
import { getTestDataPath } from '../../../../dev/testData';
import { importGpxRoute } from './importRoute';

/** Length of the longest connected line, measured with another XML parser, and its line count. */
const EXPECTED_ROUTES = {
  'bikerouter-untimed-track.gpx': [3_655, 1],
  'caltopo-two-tracks.gpx': [10_967, 2],
  'cerknicko-8-segments.gpx': [2_810, 4],
  'empty-segment.gpx': [86, 1],
  'graphhopper-trk-and-rte-leipzig.gpx': [9_552, 1],
  'ios-open-gpx-tracker-walk.gpx': [1_325, 1],
  'korita-partly-untimed.gpx': [8_636, 2],
  'missing-values.gpx': [214, 3],
  'opencpn-rte-only.gpx': [62_606, 1],
  'opentracks-walk.gpx': [1_088, 1],
  'osmand-walk.gpx': [1_269, 1],
  'runnerup-android-1hz-stop.gpx': [3_036, 1],
  'strava-route.gpx': [4_530, 1],
};
const EXPECTED_ERRORS = {
  'garmin-bom-waypoints-only.gpx': 'waypoints_only',
  'osmand-empty-track.gpx': 'no_points',
};
/** The route leaves out the GPS drift that these recordings collected during stops. */
const MAX_DRIFT_FRACTIONS = {
  'cerknicko-8-segments.gpx': 0.03,
  'ios-open-gpx-tracker-walk.gpx': 0.2,
  'osmand-walk.gpx': 0.2,
  'runnerup-android-1hz-stop.gpx': 0.03,
};

function importFile(name: string) {
  const bytes = readFileSync(getTestDataPath(`gpx/${name}`));
  return importGpxRoute({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
}

describe('GPX files from other apps', () => {
  it('all have an expected result', () => {
    expect(readdirSync(getTestDataPath('gpx')).sort()).toEqual(
      Object.keys({ ...EXPECTED_ROUTES, ...EXPECTED_ERRORS }).sort(),
    );
  });

  it.each(Object.entries(EXPECTED_ROUTES))('%s is imported', async (name, [lengthM, lineCount]) => {
    const { route, notice } = await importFile(name);

    expect(Math.abs(route.distanceM / lengthM - 1)).toBeLessThan(
      MAX_DRIFT_FRACTIONS[name] ?? 0.002,
    );
    expect(notice).toEqual(lineCount > 1 ? expect.stringContaining(`${lineCount} tracks`) : null);
  });

  it.each(Object.keys(EXPECTED_ROUTES))('%s can be ridden to its end', async (name) => {
    const { route } = await importFile(name);

    expect(evaluateGuidance(route, { speedMps: GAIT_SPEEDS_MPS.trot, errorM: 5 })).toMatchObject({
      repeatedPromptCount: 0,
      offRouteCueCount: 0,
      hasArrived: true,
    });
  });

  it.each(Object.entries(EXPECTED_ERRORS))('%s is refused with %s', async (name, code) => {
    await expect(importFile(name)).rejects.toMatchObject({ code });
  });
});
