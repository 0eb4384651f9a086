import { createElement } from 'react';
import { View } from 'react-native';

import type { PdfViewerProps, PlatformServices } from '@/platform/types';

import { createManualConnectivity } from '../standIns/createManualConnectivity';
import { createMemoryFileCache } from '../standIns/createMemoryFileCache';
import { createMemoryStorage } from '../standIns/createMemoryStorage';
import { createMemoryTokenStorage } from '../standIns/createMemoryTokenStorage';

function EmptyPdfViewer({ accessibilityLabel }: PdfViewerProps) {
  return createElement(View, { accessibilityLabel });
}

/** In-memory storage, and Jest mocks for whatever opens a system dialog. */
export function createTestPlatformServices() {
  return {
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    passkeys: {
      isSupported: jest.fn().mockReturnValue(false),
      createCredential: jest.fn().mockResolvedValue(null),
      getAssertion: jest.fn().mockResolvedValue(null),
    },
    connectivity: createManualConnectivity(),
    fileCache: createMemoryFileCache(({ name }) => `file:///cache/${name}`),
    assetReader: { readBase64: jest.fn().mockResolvedValue('AAAA') },
    pdfPrinter: { printHtml: jest.fn().mockResolvedValue(new TextEncoder().encode('%PDF-1.7')) },
    PdfViewer: EmptyPdfViewer,
    filePicker: { pickFiles: jest.fn().mockResolvedValue([]) },
    fileSaver: { saveFile: jest.fn().mockResolvedValue('saved') },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    crashReporter: { reportError: jest.fn(), recordNavigation: jest.fn() },
  } satisfies PlatformServices;
}
