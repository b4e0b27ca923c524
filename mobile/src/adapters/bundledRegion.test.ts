import { getAssetByID } from '@react-native/assets-registry/registry';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createBundledRegionAdapter } from './bundledRegion';

// jest-expo replaces the asset registry and the file system, but its native download returns no URI.
const downloadAsync = jest.spyOn(Asset.prototype, 'downloadAsync');

const ARCHIVE_BYTES = new Uint8Array([0x50, 0x4b, 3, 4]);
/** What Metro registers for the archive in a release bundle. */
const ARCHIVE_METADATA = {
  httpServerLocation: '/assets/assets/region',
  scales: [1],
  hash: '1022da2e53c2e934fcba8f452d5e5c04',
  name: 'region',
  type: 'zip',
};

function createAdapter(moduleIdsByKey) {
  const context = (key) => moduleIdsByKey[key];
  context.keys = () => Object.keys(moduleIdsByKey);
  return createBundledRegionAdapter(context);
}

beforeEach(() => {
  const localFile = new File(Paths.cache, 'ExponentAsset-region.zip');
  localFile.write(ARCHIVE_BYTES);
  downloadAsync.mockClear().mockImplementation(async function () {
    return Object.assign(this, { localUri: localFile.uri });
  });
  jest.mocked(getAssetByID).mockImplementation((id) => (id === 7 ? ARCHIVE_METADATA : undefined));
});

describe('bundled region adapter', () => {
  const adapter = createAdapter({ './region.zip': 7 });

  it("reports the archive's hash without copying the archive", async () => {
    expect(await adapter.getArchiveHash()).toBe(ARCHIVE_METADATA.hash);
    expect(downloadAsync).not.toHaveBeenCalled();
  });

  it('reads the local file that expo-asset provides', async () => {
    expect(await adapter.readArchive()).toEqual(ARCHIVE_BYTES);
  });

  it('rejects when the archive cannot be copied', async () => {
    downloadAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(adapter.readArchive()).rejects.toThrow('No space left on device');
  });

  it.each(['getArchiveHash', 'readArchive'])('%s is null without an archive', async (method) => {
    expect(await createAdapter({})[method]()).toBeNull();
  });
});
