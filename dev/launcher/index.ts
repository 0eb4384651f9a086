// Usage: npm run dev [-- --lan]
import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEMO_EMAILS } from '../demo/demoAccounts';
import { seedDemo } from '../demo/seedDemo';
import { getDatabaseUrl } from '../stack/database';
import { buildServer, startServer } from '../stack/goServer';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { startPrinter } from '../stack/printer';
import { stopProcess } from '../stack/processes';
import { spawnMetro, waitForMetro, type MetroOptions } from './metro';
import { preparePrerequisites } from './prerequisites';

const API_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const children: ChildProcess[] = [];

async function stopAll(exitCode: number): Promise<never> {
  await Promise.all(children.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network, and this machine has no address.');
  return lanInterface.address;
}

async function startMetro(options: MetroOptions): Promise<void> {
  const child = spawnMetro(options);
  children.push(child);
  await waitForMetro(child, options.port);
}

async function startAll(isLan: boolean): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await preparePrerequisites(databaseUrl);
  const host = isLan ? findLanAddress() : 'localhost';

  console.log('Building the server…');
  const server = await startServer({
    binaryPath: buildServer(),
    databaseUrl,
    host: isLan ? '0.0.0.0' : '127.0.0.1',
    port: API_PORT,
    flags: ['-demo'],
    printsOutput: true,
  });
  children.push(server.child);
  await seedDemo(server.url);

  const printer = await startPrinter();
  await Promise.all([
    startMetro({
      projectDirectory: ROOT_DIRECTORY,
      port: METRO_PORT,
      flags: ['--dev-client', isLan ? '--lan' : '--localhost'],
      environment: { EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}` },
    }),
    startMetro({
      projectDirectory: PREVIEW_DIRECTORY,
      port: PREVIEW_PORT,
      flags: ['--localhost'],
      environment: { EXPO_PUBLIC_API_URL: server.url, EXPO_PUBLIC_PRINTER_URL: printer.url },
    }),
  ]);

  console.log(`
Adret is running. Ctrl-C stops everything.

  Browser preview    http://localhost:${PREVIEW_PORT}
  Development build  http://${host}:${METRO_PORT}
  API                http://${host}:${API_PORT}

  Demo logins        ${Object.values(DEMO_EMAILS).join(', ')}
  Sign-in codes are printed here.
`);
}

const { values: options } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
process.once('SIGINT', () => stopAll(0));
process.once('SIGTERM', () => stopAll(0));
startAll(options.lan).catch((error: Error) => {
  console.error(error.message);
  return stopAll(1);
});
