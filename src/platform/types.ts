import type { ComponentType } from 'react';

/**
 * Persistent string storage. A write rejects when the disk is full. Each value is written
 * atomically, but on iOS a crash or a full disk can leave `setItems` partly applied.
 */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns one value per key, in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  setItems(entries: readonly [key: string, value: string][]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface StoredTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens(): Promise<StoredTokens | null>;
  writeTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** WebAuthn options or a credential, in the JSON form of the WebAuthn specification. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies take the `publicKey` options and resolve to null when the user cancels. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Files that the app can make again. They are cleared at sign-out. */
export interface FileCache {
  /** Returns a URI that `PdfViewer` can open. */
  writeFile(file: FileContent): Promise<string>;
  readFile(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  clearFiles(): Promise<void>;
}

export interface AssetReader {
  /** `assetModule` is the value of a bundled file's import, such as a font. */
  readBase64(assetModule: number): Promise<string>;
}

export interface PdfPrinter {
  /** Prints `html` on A4 pages without margins. Fonts and images must be inlined. */
  printHtml(html: string): Promise<Uint8Array<ArrayBuffer>>;
}

export interface PdfViewerProps {
  uri: string;
  accessibilityLabel: string;
  onError(error: Error): void;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** The value to append to a `FormData` to upload the file. */
  formPart: Blob;
}

export interface FilePicker {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickedFile[]>;
}

/** `refused`: the user chose no location. `shared`: the platform saves through its share sheet. */
export type SaveOutcome = 'saved' | 'refused' | 'shared';

export interface FileSaver {
  saveFile(file: FileContent): Promise<SaveOutcome>;
}

export interface ShareSheet {
  shareFile(file: FileContent): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  /** `routeName` is the name of a screen, without its parameters. */
  recordNavigation(routeName: string): void;
}

export interface PlatformServices {
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  passkeys: Passkeys;
  connectivity: Connectivity;
  fileCache: FileCache;
  assetReader: AssetReader;
  pdfPrinter: PdfPrinter;
  PdfViewer: ComponentType<PdfViewerProps>;
  filePicker: FilePicker;
  fileSaver: FileSaver;
  shareSheet: ShareSheet;
  crashReporter: CrashReporter;
}
