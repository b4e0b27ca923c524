import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { replayFixes } from './replayFixes';
import { readTrackFile } from './trackFile';

const CLEAN_CSV = 'elapsedMs,lat,lon,acc,speedMps\n0,48.5,8.5,5.5,0\n660000,48.501,8.5,5.5,0\n';
const directory = mkdtempSync(path.join(tmpdir(), 'hoofway-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTrackFile(content: string | Buffer): string {
  const filePath = path.join(directory, 'track');
  writeFileSync(filePath, content);
  return filePath;
}

function createGpx(...times: string[]): string {
  const points = times.map((time) => `<trkpt lat="48" lon="8"><time>${time}</time></trkpt>`);
  return `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

describe('readTrackFile', () => {
  it.each([
    ['as it is', CLEAN_CSV],
    ['with CRLF and a byte order mark', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
    ['as UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['with semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['with a title and empty rows', `Log of 1 May\n\n${CLEAN_CSV.replaceAll('\n', '\n,,,,\n')}`],
    ['with other column order', 'Acc,"LON",lat,elapsed_ms\n5.5,8.5,48.5,0\n5.5,8.5,48.501,660000'],
  ])('reads a CSV log %s', (_, content) => {
    expect(readTrackFile(writeTrackFile(content)).fixes).toMatchObject([
      { timestampMs: 0, lat: 48.5, lon: 8.5, acc: 5.5 },
      { timestampMs: 660_000, lat: 48.501, lon: 8.5, acc: 5.5 },
    ]);
  });

  it.each(['2026-05-01T09:00:00Z', '2026-05-01T11:00:00.0+02:00', '2026-05-01 09:00:00'])(
    'reads the GPX time %s',
    (time) => {
      const [fix] = readTrackFile(writeTrackFile(createGpx(time))).fixes;

      expect(fix.timestampMs).toBe(Date.UTC(2026, 4, 1, 9));
    },
  );

  it('counts the GPX points that have no time', () => {
    const filePath = writeTrackFile(createGpx('', '2026-05-01T09:00:00Z'));

    expect(readTrackFile(filePath).untimedPointCount).toBe(1);
  });

  it.each([
    ['time,x,y\n1,2,3', 'neither GPX nor a CSV log'],
    ['elapsedMs,lat,lon,acc\n', 'no rows'],
    [CLEAN_CSV.replace('48.501', 'north'), 'Line 3: "north" is not a valid lat.'],
    [CLEAN_CSV.replace('660000', '"660,000"'), 'Line 3: elapsedMs "660,000" is ambiguous'],
    [createGpx(''), 'None of the 1 points has a <time>'],
    [createGpx('01/02/2026'), '"01/02/2026" is not an ISO 8601'],
  ])('refuses %j', (content, expectedMessage) => {
    expect(() => readTrackFile(writeTrackFile(content))).toThrow(expectedMessage);
  });
});

it('replayFixes refuses fixes that span more than 31 days', () => {
  const filePath = writeTrackFile(createGpx('1970-01-01T00:00:00Z', '2026-05-01T09:00:00Z'));

  expect(() => replayFixes(readTrackFile(filePath).fixes)).toThrow('Fix 2 is more than 31 days');
});

describe('npm run track:replay', () => {
  function runReplay(filePath: string) {
    return spawnSync('npm', ['run', '-s', 'track:replay', '--', filePath], { encoding: 'utf8' });
  }

  it('prints each event and then the summary as JSON lines', () => {
    const { stdout } = runReplay(writeTrackFile(CLEAN_CSV));

    expect(
      stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toEqual([
      { type: 'rideStarted', elapsedMs: 0 },
      { type: 'pointAccepted', elapsedMs: 0 },
      { type: 'countdownStarted', elapsedMs: 600_000 },
      { type: 'countdownCancelled', elapsedMs: 600_000 },
      { type: 'pointAccepted', elapsedMs: 660_000 },
      { type: 'rideEnded', elapsedMs: 660_000 },
      { type: 'summary', distanceM: 111.2, pointCount: 2 },
    ]);
  });

  it('fails with one line that names the file', () => {
    expect(runReplay('missing.gpx')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'missing.gpx: No such file.\n',
    });
  });
});
