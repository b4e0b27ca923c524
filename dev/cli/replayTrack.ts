/** Feeds a GPX track or a CSV log through the ride engine and prints its events as JSON lines. */
import path from 'node:path';
import { GpxError } from '../../mobile/src/lib/gpx/gpxError';
import { replayFixes } from '../replay/replayFixes';
import { readTrackFile, TrackFileError } from '../replay/trackFile';

const USAGE = `Usage: npm run -s track:replay -- FILE
FILE is a GPX track with times, or a CSV log with the columns elapsedMs, lat, lon and acc.`;

function printReplay(filePath: string): void {
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const { fixes, untimedPointCount } = readTrackFile(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  const lines = replayFixes(fixes);
  if (untimedPointCount > 0) {
    console.error(`${filePath}: points skipped because they have no <time>: ${untimedPointCount}.`);
  }
  console.log(lines.map((line) => JSON.stringify(line)).join('\n'));
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === '--help' || filePath === '-h') {
  console.log(USAGE);
} else if (!filePath || extraArguments.length > 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  try {
    printReplay(filePath);
  } catch (error) {
    const isSystemError = error instanceof Error && 'syscall' in error;
    if (!(error instanceof GpxError || error instanceof TrackFileError || isSystemError))
      throw error;
    console.error(`${filePath}: ${error.message}`);
    process.exitCode = 1;
  }
}
