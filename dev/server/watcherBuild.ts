import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { WATCHER_DIRECTORY } from '../../server/src/paths';

const WATCHER_ROOT = fileURLToPath(new URL('../../watcher', import.meta.url));

export async function buildWatcher(outputDirectory = WATCHER_DIRECTORY): Promise<void> {
  await build({
    root: WATCHER_ROOT,
    logLevel: 'warn',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}
