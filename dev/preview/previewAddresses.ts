export interface PreviewAddresses {
  apiUrl: string;
  printerUrl: string;
}

declare global {
  interface Window {
    /** Set by the end-to-end tests, whose ports are chosen after the bundle is built. */
    previewAddresses?: PreviewAddresses;
  }
}

export const previewAddresses: PreviewAddresses = window.previewAddresses ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  printerUrl: process.env.EXPO_PUBLIC_PRINTER_URL ?? '',
};
