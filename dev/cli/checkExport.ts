// Exports the production entry for both systems, and checks each bundle's sources and size.
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../paths';
import { runExpo } from './expoCommand';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 6_000_000;
// Source paths are relative to the repository root.
const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench)\/|^\/(mobile|packages)\/.*(\/testing\/|\.test\.)/;
const ENTRY_SOURCE = '/mobile/index.tsx';
// hermesc has no build for Linux on Arm.
const HAS_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

async function findProblems(platform: string): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'))!;
  const mapPath = path.join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(mapPath, 'utf8'));
  const { size } = await stat(mapPath.replace(/\.map$/, ''));
  const format = HAS_BYTECODE ? 'Hermes bytecode' : 'JavaScript (no hermesc on this machine)';
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(`The ${platform} source map lacks ${ENTRY_SOURCE}; its path format has changed.`);
  }
  if (size >= MAX_BUNDLE_BYTES) {
    problems.push(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  return problems;
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await runExpo(MOBILE_DIRECTORY, [
  'export',
  '--source-maps',
  ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
]);
const problems = (await Promise.all(PLATFORMS.map(findProblems))).flat();
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
