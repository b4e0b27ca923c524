import { fileURLToPath } from 'node:url';

// These hold from source and from the bundle, because src/ and dist/ are siblings.
export const MIGRATION_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));
export const WATCHER_DIRECTORY = fileURLToPath(new URL('../../watcher/dist', import.meta.url));
