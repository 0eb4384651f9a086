import path from 'node:path';

// npm starts every script from the repository root.
export const ROOT_DIRECTORY = process.cwd();
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
