import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { EXPO_CLI_PATH, PREVIEW_DIRECTORY } from '../../dev/stack/paths';
import { listenOnLoopback } from '../../dev/stack/processes';

const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'build');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

export function buildPreview(): void {
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

/** Serves the exported preview. A path that is not a file is a route of the app. */
export async function servePreview(): Promise<{ url: string; stop(): void }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(OUTPUT_DIRECTORY, pathname);
    const isFile = path.extname(pathname) !== '' && existsSync(requestedPath);
    const filePath = isFile ? requestedPath : path.join(OUTPUT_DIRECTORY, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', contentType).end(readFileSync(filePath));
  });
  // WebAuthn accepts localhost as a relying party, and no IP address.
  return { url: `http://localhost:${await listenOnLoopback(server)}`, stop: () => server.close() };
}
