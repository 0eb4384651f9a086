import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Services } from '@/platform/services';
import { SyncEngine } from '@/sync/engine/SyncEngine';
import type { Account } from '@/sync/types';

import { createSignedInServices, type SignedInOptions } from './createSignedInServices';

const MAX_SETTLE_COUNT = 50;

/** Runs `action`, then lets the engine's work and react-query's notifications reach the screen. */
export async function settle(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await new Promise((resolve) => setTimeout(resolve, 5));
  });
}

/** Renders a tree that mounts a `SyncProvider`, and waits until its engine has loaded the cache. */
export async function renderSignedIn(
  createTree: (services: Services, account: Account) => ReactElement,
  options: SignedInOptions,
) {
  const { server, account, services } = await createSignedInServices(options);
  const startSpy = jest.spyOn(SyncEngine.prototype, 'start');
  const view = render(createTree(services, account));
  for (let i = 0; i < MAX_SETTLE_COUNT && startSpy.mock.calls.length === 0; i++) await settle();
  const [engine] = startSpy.mock.contexts as SyncEngine[];
  startSpy.mockRestore();
  if (!engine) throw new Error('The rendered tree did not start a SyncEngine');
  await settle();

  const setOnline = (isOnline: boolean) => settle(() => services.connectivity.setOnline(isOnline));
  return { ...view, server, account, services, engine, setOnline };
}
