import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY } from './paths';
import { findFreePort, hasExited, stopProcess, waitUntil } from './processes';

/** Builds the dev or the production entry point, and returns the path of the binary. */
export function buildServer(packagePath: './dev' | './cmd/adret' = './dev'): string {
  const binaryPath = path.join(BUILD_DIRECTORY, `server-${path.basename(packagePath)}`);
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, packagePath], {
    stdio: 'inherit',
  });
  return binaryPath;
}

export interface RunningServer {
  url: string;
  port: number;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerOptions {
  binaryPath: string;
  databaseUrl: string;
  host?: string;
  port?: number;
  flags?: string[];
  environment?: Record<string, string>;
  /** Without it, the output is appended to build/server.log. */
  printsOutput?: boolean;
}

function openLogFile(): number {
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  return openSync(path.join(BUILD_DIRECTORY, 'server.log'), 'a');
}

/** Starts the dev entry point and resolves when it answers. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { binaryPath, databaseUrl, host = '127.0.0.1', flags = [], environment } = options;
  const port = options.port ?? (await findFreePort());
  const output = options.printsOutput ? 'inherit' : openLogFile();
  const child = spawn(binaryPath, ['-listen', `${host}:${port}`, ...flags], {
    env: { ...process.env, DATABASE_URL: databaseUrl, ...environment },
    stdio: ['ignore', output, output],
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntil(`answer from ${url}`, async () => {
    if (hasExited(child)) throw new Error('the server exited; see its output or build/server.log');
    const response = await fetch(`${url}/health`).catch(() => undefined);
    return response?.ok ?? false;
  });
  return { url, port, child, stop: (signal) => stopProcess(child, signal) };
}
