/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import { cleanupAsync } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants, {
  // The preset reports version 1000, for which the drawer loads the deprecated InteractionManager.
  reactNativeVersion: { major, minor, patch },
  // `Animated` then jumps to its end value, and renders no frames outside `act`.
  isDisableAnimations: true,
});

// The library's own clean-up first yields to timers, whose state updates would be outside `act`.
afterEach(cleanupAsync);
