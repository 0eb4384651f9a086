import { Asset } from 'expo-asset';

import type { AssetReader } from '@/platform/types';

export const browserAssetReader: AssetReader = {
  async readBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
};
