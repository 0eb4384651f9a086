import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetReader } from '../types';

export const bundledAssetReader: AssetReader = {
  async readBase64(assetModule) {
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`asset "${name}" has no local file`);
    return new File(localUri).base64();
  },
};
