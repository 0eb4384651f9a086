// Bundles the app for iOS and Android and runs the config plugins. Neither needs a platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../dev/stack/paths';

const API_HOST = 'api.adret.test';
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_PUBLIC_API_URL: `https://${API_HOST}` },
    stdio: 'inherit',
  });
}

function checkBundles(outputDirectory: string): void {
  const platforms = ['ios', 'android'];
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(ROOT_DIRECTORY, [
    'export',
    ...platformFlags,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of platforms) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
    assert(mapName, `the ${platform} bundle has no source map`);
    const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')) as {
      sources: string[];
    };
    assert(sources.includes('/src/App.tsx'), `the ${platform} bundle lacks src/App.tsx`);
    const standIns = sources.filter((source) => /^\/(dev|e2e|bench)\//.test(source));
    assert.deepEqual(standIns, [], `the ${platform} bundle contains development code`);
  }
}

function checkNativeProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);

  const readProjectFile = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(readProjectFile('android/gradle.properties'), /AsyncStorage_db_size_in_MB=500/);
  assert(readProjectFile('ios/Adret/Adret.entitlements').includes(`webcredentials:${API_HOST}`));
}

const bundleDirectory = path.join(ROOT_DIRECTORY, 'build/native');
const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'adret-prebuild-'));
try {
  checkNativeProjects(scratchDirectory);
  checkBundles(bundleDirectory);
} finally {
  rmSync(scratchDirectory, { recursive: true });
}
