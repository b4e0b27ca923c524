import { getBoundsCenter } from '@hoofway/core';
import { listRegions, RegionError } from '@hoofway/regions';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { getRegionDirectory } from '../../packages/regions/src/cli/runCommand';
import { StartupError } from '../../server/src/startupError';
import { ensureSampleRegion } from '../sampleRegion/ensureSampleRegion';
import { SAMPLE_LANDMARKS } from '../sampleRegion/landmarks';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../server/database';
import { startDevServer, type DevServerOptions } from '../server/devServer';
import { buildWatcher } from '../server/watcherBuild';

export const SERVER_PORT = Number(process.env.PORT ?? 3000);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const INBOX_PORT = Number(process.env.INBOX_PORT ?? 8025);
const METRO_POLL_INTERVAL_MS = 200;

/** Every imported region, or the sample region if there is none. */
async function selectRegions() {
  const regionDirectory = getRegionDirectory();
  const regions = await listRegions(regionDirectory);
  if (regions.length > 0) {
    const startPosition = getBoundsCenter(regions[0].bounds);
    const description = regions.map(({ name }) => name).join(', ');
    return { regionDirectory, startPosition, description, isSample: false };
  }
  const { code, placeName } = SAMPLE_LANDMARKS.postalCode;
  return {
    regionDirectory: (await ensureSampleRegion()).regionDirectory,
    startPosition: SAMPLE_LANDMARKS.stable,
    description: `the fictional sample (search for ${placeName} or ${code})`,
    isSample: true,
  };
}

/** Starts the server on the dev database, with the watcher page, SMTP sink and inbox. */
export async function startDevServices(network: Pick<DevServerOptions, 'host' | 'publicUrl'>) {
  const databaseUrl = getDevDatabaseUrl();
  // First, so that an unreachable database fails before the slow steps.
  await createDatabaseIfMissing(databaseUrl);
  console.log('Preparing the map and the watcher page...');
  const [regions] = await Promise.all([selectRegions(), buildWatcher()]);
  const server = await startDevServer({
    ...network,
    databaseUrl,
    regionDirectory: regions.regionDirectory,
    port: SERVER_PORT,
    inboxPort: INBOX_PORT,
    logLevel: 'warn',
  });
  return { server, regions };
}

/** Resolves to true once Metro answers, or to false if it exits first. */
export async function waitUntilMetroAnswers(metro: ChildProcess): Promise<boolean> {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`http://localhost:${METRO_PORT}/status`).catch(() => null);
    if (response?.ok) return true;
    await sleep(METRO_POLL_INTERVAL_MS);
  }
  return false;
}

export function printSummary(entries: Record<string, string>) {
  const lines = Object.entries(entries).map(([label, value]) => `  ${label.padEnd(10)}${value}`);
  console.log(`\n${lines.join('\n')}\n\nPress Ctrl-C to stop.\n`);
}

/** Resolves when `metro` has exited, by itself or after SIGINT or SIGTERM to this process. */
export async function waitForShutdown(metro: ChildProcess) {
  process.on('SIGINT', () => metro.kill());
  process.on('SIGTERM', () => metro.kill());
  const [exitCode] = await once(metro, 'exit');
  process.exitCode = exitCode ?? 0;
}

/** An expected failure prints one message and sets exit code 1. */
export async function runDevCommand(command: () => Promise<void>) {
  try {
    await command();
  } catch (error) {
    const isPortInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    if (!(isPortInUse || error instanceof StartupError || error instanceof RegionError))
      throw error;
    const hint = isPortInUse ? '. Free the port, or set PORT or INBOX_PORT.' : '';
    console.error((error as Error).message + hint);
    process.exitCode = 1;
  }
}
