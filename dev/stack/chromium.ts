import type { LaunchOptions } from '@playwright/test';

import { findExecutable } from './processes';

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome'])
  );
}

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      // Software WebGL, for machines without a GPU.
      '--use-gl=angle',
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      // Compositing whole pages through the software GPU costs several times more CPU.
      '--disable-gpu-compositing',
    ],
  };
}
