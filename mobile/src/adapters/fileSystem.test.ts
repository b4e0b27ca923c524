import { fileSystemAdapter } from './fileSystem';

// jest-expo replaces the native module with the library's own in-memory file system.
const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => fileSystemAdapter.remove('maps'));

describe('file system adapter', () => {
  it('creates missing parent directories on a write', async () => {
    await fileSystemAdapter.writeBytes('maps/tiles/15', BYTES);
    expect(await fileSystemAdapter.readBytes('maps/tiles/15')).toEqual(BYTES);
  });

  it('reads a missing file as null', async () => {
    expect(await fileSystemAdapter.readBytes('maps/missing')).toBeNull();
  });

  it('replaces the destination of a move', async () => {
    await fileSystemAdapter.writeBytes('maps/source', BYTES);
    await fileSystemAdapter.writeBytes('maps/destination', new Uint8Array([9]));
    await fileSystemAdapter.move('maps/source', 'maps/destination');
    expect(await fileSystemAdapter.readBytes('maps/destination')).toEqual(BYTES);
  });

  it('lists files and directories by name', async () => {
    await fileSystemAdapter.writeBytes('maps/graph', BYTES);
    await fileSystemAdapter.writeBytes('maps/tiles/15', BYTES);
    expect((await fileSystemAdapter.listDirectory('maps')).sort()).toEqual(['graph', 'tiles']);
  });

  it('removes a directory tree', async () => {
    await fileSystemAdapter.writeBytes('maps/tiles/15', BYTES);
    await fileSystemAdapter.remove('maps');
    expect(await fileSystemAdapter.exists('maps/tiles/15')).toBe(false);
  });

  it('gives an absolute path without scheme or percent-encoding', () => {
    expect(fileSystemAdapter.getAbsolutePath('maps/my tiles')).toMatch(/^\/.*\/maps\/my tiles$/);
  });
});
