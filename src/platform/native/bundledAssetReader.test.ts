import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { bundledAssetReader } from './bundledAssetReader';

function mockAsset(localUri: string | null) {
  const asset = { downloadAsync: async () => ({ name: 'Lato', localUri }) } as Asset;
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
}

test("returns the asset's bytes in base64", async () => {
  const file = new File(Paths.cache, 'Lato.ttf');
  file.create();
  file.write(new Uint8Array([1, 2, 3]));
  mockAsset(file.uri);

  expect(await bundledAssetReader.readBase64(1)).toBe('AQID');
});

test('rejects when the asset has no local file', async () => {
  mockAsset(null);

  await expect(bundledAssetReader.readBase64(1)).rejects.toThrow('"Lato" has no local file');
});
