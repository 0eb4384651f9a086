import { spawn, type ChildProcess } from 'node:child_process';

import { EXPO_CLI_PATH } from '../stack/paths';
import { hasExited, waitUntil } from '../stack/processes';

export interface MetroOptions {
  projectDirectory: string;
  port: number;
  flags: string[];
  environment: Record<string, string>;
}

export function spawnMetro({ projectDirectory, port, flags, environment }: MetroOptions) {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port), ...flags], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export function waitForMetro(child: ChildProcess, port: number): Promise<void> {
  return waitUntil(`answer from Metro on port ${port}`, async () => {
    if (hasExited(child)) throw new Error(`Metro exited; is port ${port} in use?`);
    const response = await fetch(`http://localhost:${port}/status`).catch(() => undefined);
    return response?.ok ?? false;
  });
}
