import { Linking } from 'react-native';

import { App } from '@/App';

import type { SignedInOptions } from './createSignedInServices';
import { renderSignedIn } from './renderSignedIn';

interface RenderAppOptions extends SignedInOptions {
  /** The link that opens the app, such as `/projects/<id>`. */
  path?: string;
}

/** Renders the whole app, signed in to an `InMemoryServer`. */
export function renderApp({ path = '/', ...options }: RenderAppOptions = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`adret:/${path}`);
  return renderSignedIn((services) => <App services={services} />, options);
}
