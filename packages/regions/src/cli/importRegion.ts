import { Presets, SingleBar } from 'cli-progress';
import { program } from 'commander';
import { importRegion, type ImportProgress } from '../importer/importRegion';
import { getRegionDirectory, runCommand } from './runCommand';

const PHASE_LABELS: Record<ImportProgress['phase'], string> = {
  download: 'Downloading',
  read: 'Reading',
  build: 'Building',
};

interface CommandOptions {
  country: string;
  name?: string;
  postalCodes?: string;
}

async function runImport(source: string, options: CommandOptions): Promise<void> {
  const regionDirectory = getRegionDirectory();
  const progressBar = new SingleBar(
    {
      format: '{label} {bar} {percentage}% ({duration_formatted})',
      clearOnComplete: true,
      // The default turns wrapping off in the terminal, where it would stay off after Ctrl-C.
      linewrap: true,
    },
    Presets.shades_classic,
  );
  progressBar.start(1, 0, { label: 'Starting' });
  const region = await importRegion({
    source,
    regionDirectory,
    country: options.country,
    name: options.name,
    postalCodesPath: options.postalCodes,
    onProgress: ({ phase, fraction }) =>
      progressBar.update(fraction, { label: PHASE_LABELS[phase] }),
  }).finally(() => progressBar.stop());

  const sizeBytes = Object.values(region.files).reduce((sum, file) => sum + file.sizeBytes, 0);
  console.log(
    `Imported region "${region.name}" (${region.country}, ${(sizeBytes / 1e6).toFixed(1)} MB) ` +
      `into ${regionDirectory}. A running server uses it after a restart.`,
  );
}

program
  .name('npm run region:import --')
  .description('Builds a region in REGION_DIRECTORY from an OpenStreetMap extract.')
  .argument('<source>', 'path or URL of an .osm.pbf file')
  .requiredOption('--country <code>', 'ISO 3166-1 code such as DE; selects the default access')
  .option('--name <name>', 'region name (default: the file name without its extensions)')
  .option('--postal-codes <file>', 'GeoNames postal code file, or CSV with postcode, lat and lon')
  .action(runImport);

await runCommand(() => program.parseAsync());
