import { Platform } from 'react-native';

import type { FileSaver, PlatformServices, ShareSheet } from '../types';
import { asyncKeyValueStorage } from './asyncKeyValueStorage';
import { bundledAssetReader } from './bundledAssetReader';
import { createDirectoryFileSaver } from './createDirectoryFileSaver';
import { createNetInfoConnectivity } from './createNetInfoConnectivity';
import { createSentryCrashReporter } from './createSentryCrashReporter';
import { createSystemShareSheet } from './createSystemShareSheet';
import { diskFileCache } from './diskFileCache';
import { expoPdfPrinter } from './expoPdfPrinter';
import { nativePasskeys } from './nativePasskeys';
import { NativePdfViewer } from './NativePdfViewer';
import { secureTokenStorage } from './secureTokenStorage';
import { systemFilePicker } from './systemFilePicker';

/** On iOS, "Save to Files" is an action of the share sheet. */
function createShareSheetFileSaver(shareSheet: ShareSheet): FileSaver {
  return { saveFile: (file) => shareSheet.shareFile(file).then(() => 'shared') };
}

export function createNativeServices(options: {
  apiUrl: string;
  sentryDsn: string | undefined;
}): PlatformServices {
  const shareSheet = createSystemShareSheet(diskFileCache);
  return {
    crashReporter: createSentryCrashReporter(options.sentryDsn),
    keyValueStorage: asyncKeyValueStorage,
    tokenStorage: secureTokenStorage,
    passkeys: nativePasskeys,
    connectivity: createNetInfoConnectivity(options.apiUrl),
    fileCache: diskFileCache,
    assetReader: bundledAssetReader,
    pdfPrinter: expoPdfPrinter,
    PdfViewer: NativePdfViewer,
    filePicker: systemFilePicker,
    fileSaver:
      Platform.OS === 'android'
        ? createDirectoryFileSaver(asyncKeyValueStorage)
        : createShareSheetFileSaver(shareSheet),
    shareSheet,
  };
}
