import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledRegionAdapter } from '../types/adapters';

type AssetContext = ReturnType<typeof require.context>;

/** `archiveContext` holds the module of the region's archive, or nothing. */
export function createBundledRegionAdapter(archiveContext: AssetContext): BundledRegionAdapter {
  function findArchiveAsset(): Asset | null {
    const [key] = archiveContext.keys();
    return key ? Asset.fromModule(archiveContext<number>(key)) : null;
  }

  return {
    getArchiveHash: async () => findArchiveAsset()?.hash ?? null,
    async readArchive() {
      // Android copies an embedded asset to the cache, and iOS returns its URL in the app bundle.
      const asset = await findArchiveAsset()?.downloadAsync();
      return asset?.localUri ? new File(asset.localUri).bytes() : null;
    },
  };
}
