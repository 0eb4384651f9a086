import { createTemporaryDatabase } from '../../dev/stack/database';
import { buildServer, startServer } from '../../dev/stack/goServer';
import { startPrinter } from '../../dev/stack/printer';
import { buildPreview, servePreview } from './previewBuild';
import { publishStackAddresses } from './stackAddresses';

/** Playwright's global set-up. Returns the tear-down. */
export default async function startStack(): Promise<() => Promise<void>> {
  if (!process.env.REUSE_PREVIEW_BUILD) buildPreview();
  const binaryPath = buildServer();
  const database = await createTemporaryDatabase();
  const server = await startServer({ binaryPath, databaseUrl: database.url, flags: ['-demo'] });
  const printer = await startPrinter();
  const preview = await servePreview();
  publishStackAddresses({
    apiUrl: server.url,
    printerUrl: printer.url,
    previewUrl: preview.url,
    databaseUrl: database.url,
  });
  return async () => {
    preview.stop();
    await Promise.all([printer.stop(), server.stop()]);
    await database.drop();
  };
}
