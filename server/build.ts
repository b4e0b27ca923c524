/** Bundles the server and its workers into the directory given as an argument, or dist/. */
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { MIGRATION_DIRECTORY } from './src/paths';

const outputDirectory = path.resolve(process.argv[2] ?? path.join(import.meta.dirname, 'dist'));

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/**/*.worker.ts'],
  // Flat, because `getWorkerPath` looks for a worker beside the module that starts it.
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The workspaces export TypeScript source, so only they are bundled.
  packages: 'external',
  alias: {
    '@hoofway/core': '../packages/core/src/index.ts',
    '@hoofway/regions': '../packages/regions/src/index.ts',
    '@hoofway/routing': '../packages/routing/src/index.ts',
  },
  logLevel: 'warning',
});
await cp(MIGRATION_DIRECTORY, path.join(outputDirectory, 'migrations'), { recursive: true });
