import { createId } from '@/sync/createId';

import { installRandomSource } from './installRandomSource';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x11) }));

test('an engine without a crypto global makes ids from the bytes of expo-crypto', () => {
  Reflect.deleteProperty(globalThis, 'crypto');

  installRandomSource();

  expect(createId()).toBe('11111111-1111-4111-9111-111111111111');
});
