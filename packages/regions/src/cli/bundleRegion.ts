import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Presets, SingleBar } from 'cli-progress';
import { program } from 'commander';
import { writeRegionBundle } from '../offline/regionBundle';
import { openRegion } from '../store/readRegion';
import { getRegionDirectory, runCommand } from './runCommand';

const OUTPUT_PATH = fileURLToPath(
  new URL('../../../../mobile/assets/region/region.zip', import.meta.url),
);

async function runBundle(name: string): Promise<void> {
  const region = await openRegion(getRegionDirectory(), name);
  const progressBar = new SingleBar(
    { format: 'Rendering {bar} {percentage}% ({duration_formatted})', clearOnComplete: true },
    Presets.shades_classic,
  );
  progressBar.start(1, 0);
  await writeRegionBundle(region, OUTPUT_PATH, (fraction) => progressBar.update(fraction)).finally(
    () => progressBar.stop(),
  );
  const { size } = await stat(OUTPUT_PATH);
  console.log(`Bundled region "${name}" (${(size / 1e6).toFixed(1)} MB) into ${OUTPUT_PATH}.`);
}

program
  .name('npm run region:bundle --')
  .description("Writes a region's tiles and graph into the app's assets.")
  .argument('<name>', 'a region in REGION_DIRECTORY')
  .action(runBundle);

await runCommand(() => program.parseAsync());
