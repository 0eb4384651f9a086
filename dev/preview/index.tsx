import { registerRootComponent } from 'expo';

import { createHttpApiClient } from '@/api/createHttpApiClient';
import { App } from '@/App';
import type { Services } from '@/platform/services';

import { createMemoryFileCache } from '../standIns/createMemoryFileCache';
import { previewAddresses } from './previewAddresses';
import { browserAssetReader } from './services/browserAssetReader';
import { browserConnectivity } from './services/browserConnectivity';
import { browserFilePicker, downloadFile } from './services/browserFiles';
import { browserPasskeys } from './services/browserPasskeys';
import { browserTokenStorage } from './services/browserTokenStorage';
import { createChromiumPdfPrinter } from './services/createChromiumPdfPrinter';
import { FramePdfViewer } from './services/FramePdfViewer';
import { indexedDbStorage } from './services/indexedDbStorage';

const services: Services = {
  apiClient: createHttpApiClient({
    baseUrl: previewAddresses.apiUrl,
    tokenStorage: browserTokenStorage,
  }),
  keyValueStorage: indexedDbStorage,
  tokenStorage: browserTokenStorage,
  passkeys: browserPasskeys,
  connectivity: browserConnectivity,
  fileCache: createMemoryFileCache(({ bytes, mimeType }) =>
    URL.createObjectURL(new Blob([bytes], { type: mimeType })),
  ),
  assetReader: browserAssetReader,
  pdfPrinter: createChromiumPdfPrinter(previewAddresses.printerUrl),
  PdfViewer: FramePdfViewer,
  filePicker: browserFilePicker,
  fileSaver: { saveFile: (file) => downloadFile(file).then(() => 'saved') },
  shareSheet: { shareFile: downloadFile },
  crashReporter: { reportError: console.error, recordNavigation: () => undefined },
};

registerRootComponent(() => <App services={services} />);
