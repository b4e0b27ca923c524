// The asm.js build needs no WebAssembly, which `node --jitless` lacks. Later releases deprecate it.
import initSqlJs from 'sql.js/dist/sql-asm-memory-growth.js';
import { assembleDevice, type FakeDevice, type FakeDeviceOptions } from './assembleDevice';

export { DEFAULT_START_TIME_MS, FAKE_PUSH_TOKEN, type FakeDevice } from './assembleDevice';

/** The fake device for Node and Jest. The browser preview loads the WebAssembly SQLite. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  return assembleDevice(options, initSqlJs);
}
