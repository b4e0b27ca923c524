import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';
import { encodeOsmPbf } from '../../../../dev/sampleRegion/encodeOsmPbf';
import { listRegions } from '../store/readRegion';
import { createDocument, createTestDirectory, writeTestFile } from '../testing/testExtract';

function runImportCommand(regionDirectory: string, ...commandArguments: string[]) {
  const scriptPath = path.join(import.meta.dirname, 'importRegion.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    env: { ...process.env, REGION_DIRECTORY: regionDirectory },
    encoding: 'utf8',
  });
}

test('imports into REGION_DIRECTORY under the given name and country', async () => {
  const regionDirectory = createTestDirectory();
  const source = writeTestFile(encodeOsmPbf(createDocument()));

  const { status } = runImportCommand(
    regionDirectory,
    source,
    '--country',
    'AT',
    '--name',
    'tirol',
  );

  expect(status).toBe(0);
  expect(await listRegions(regionDirectory)).toMatchObject([{ name: 'tirol', country: 'AT' }]);
});

test('prints one line and exits with 1 for a missing extract', () => {
  expect(
    runImportCommand(createTestDirectory(), 'missing.osm.pbf', '--country', 'DE'),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'The extract missing.osm.pbf does not exist.\n',
  });
});
