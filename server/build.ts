/** Bundles the server and its workers into the directory given as an argument, or dist/. */
import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { MIGRATION_DIRECTORY } from './src/paths';

const outputDirectory = path.resolve(process.argv[2] ?? path.join(import.meta.dirname, 'dist'));

/** Only the workspaces are bundled, because they export TypeScript source. */
const externalizeNpmPackages: Plugin = {
  name: 'externalize-npm-packages',
  setup({ onResolve }) {
    onResolve({ filter: /^[^.]/ }, (module) => {
      const isBundled = module.kind === 'entry-point' || module.path.startsWith('@hoofway/');
      return isBundled ? undefined : { external: true };
    });
  },
};

const sourceDirectory = path.join(import.meta.dirname, 'src');
const workerEntries = (await readdir(sourceDirectory, { recursive: true }))
  .filter((file) => file.endsWith('.worker.ts') && !file.split(path.sep).includes('testing'))
  .map((file) => path.join(sourceDirectory, file));

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [path.join(sourceDirectory, 'main.ts'), ...workerEntries],
  // Flat, because `getWorkerPath` looks for a worker beside the module that starts it.
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  plugins: [externalizeNpmPackages],
  logLevel: 'warning',
});
await cp(MIGRATION_DIRECTORY, path.join(outputDirectory, 'migrations'), { recursive: true });
