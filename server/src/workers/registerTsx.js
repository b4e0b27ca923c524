// Preloaded into workers that run from TypeScript source. On Node 20, `--import tsx` registers
// the loader on the main thread only.
import { register } from 'tsx/esm/api';

register();
