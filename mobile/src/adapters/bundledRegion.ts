import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledRegionAdapter } from '../types/adapters';

/** A context, unlike an import, also resolves when `region:bundle` has written nothing. */
function findArchiveAsset(): Asset | null {
  const context = require.context('../../assets/region', false, /^\.\/region\.zip$/);
  const [key] = context.keys();
  return key ? Asset.fromModule(context<number>(key)) : null;
}

export const bundledRegionAdapter: BundledRegionAdapter = {
  getArchiveHash: async () => findArchiveAsset()?.hash ?? null,
  async readArchive() {
    // For an embedded asset, this copies the file out of the binary without using the network.
    const asset = await findArchiveAsset()?.downloadAsync();
    return asset?.localUri ? new File(asset.localUri).bytes() : null;
  },
};
