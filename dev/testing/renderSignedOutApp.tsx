import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { InMemoryServer } from '../inMemory/InMemoryServer';
import { createInMemoryServices } from './createSignedInServices';

/** Renders the whole app on a device where nobody has signed in. */
export async function renderSignedOutApp({
  server = new InMemoryServer(),
  supportsPasskeys = false,
} = {}) {
  const services = createInMemoryServices(server);
  services.passkeys.isSupported.mockReturnValue(supportsPasskeys);
  render(<App services={services} />);
  await screen.findByLabelText('Email');
  return { server, services };
}
