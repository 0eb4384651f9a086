import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createHttpApiClient } from '@/api/createHttpApiClient';
import { App } from '@/App';
import { createNativeServices } from '@/platform/native/createNativeServices';
import { installRandomSource } from '@/platform/native/installRandomSource';
import { parseApiUrl } from '@/platform/parseApiUrl';

installRandomSource();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });
const nativeServices = createNativeServices({
  apiUrl,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});
const services = {
  ...nativeServices,
  apiClient: createHttpApiClient({ baseUrl: apiUrl, tokenStorage: nativeServices.tokenStorage }),
};

registerRootComponent(() => createElement(App, { services }));
