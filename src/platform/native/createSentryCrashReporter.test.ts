import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './createSentryCrashReporter';

// The real SDK runs; only its transport is replaced.
const mockSend = jest.fn();
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn((options) => sentry.init({ ...options, enableNative: false, transport })),
  };
});

const DSN = 'https://key@sentry.adret.test/1';
const client = {
  name: 'Lefèvre',
  address: '12 rue des Lilas/bâtiment B',
  email: 'lefevre@adret.test',
  income: '17363',
};

async function getSentEnvelopes() {
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.calls);
}

async function reportFailureWithClientData() {
  const reporter = createSentryCrashReporter(DSN);
  const text = Object.values(client).join('\n');
  Sentry.addBreadcrumb({
    type: 'http',
    category: 'xhr',
    data: { url: `https://api.adret.test/sync?q=${text}`, status_code: 500, body: text },
  });
  Sentry.addBreadcrumb({ type: 'navigation', category: 'navigation', data: client });
  Sentry.addBreadcrumb({ category: 'console', message: text });
  reporter.recordNavigation('ProjectDetail');
  const cause = new Error(text);
  reporter.reportError(Object.assign(new TypeError(text, { cause }), { config: { data: text } }));
  reporter.reportError(client);
  return getSentEnvelopes();
}

beforeEach(() => {
  mockSend.mockReset().mockResolvedValue({ statusCode: 200 });
  // In development the SDK asks Metro to symbolicate, and would wait for it.
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
});

test('is not initialised without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("an event holds none of a client's data", async () => {
  const envelopes = await reportFailureWithClientData();

  expect(mockSend).toHaveBeenCalledTimes(2);
  expect(envelopes).not.toMatch(/Lefèvre|Lilas|lefevre@|"17363|17363\\n|\\n17363/);
});

test('an event keeps the error type, the screen and the failed request', async () => {
  const envelopes = await reportFailureWithClientData();

  expect(envelopes).toContain('"type":"TypeError"');
  expect(envelopes).toContain('"message":"ProjectDetail"');
  expect(envelopes).toContain('"url":"https://api.adret.test/sync","status_code":500');
});

test('drops an event silently when Sentry is unreachable', async () => {
  mockSend.mockRejectedValue(new Error('Network request failed'));
  const consoleError = jest.spyOn(console, 'error');

  createSentryCrashReporter(DSN).reportError(new Error('failure'));
  await getSentEnvelopes();

  expect(mockSend).toHaveBeenCalledTimes(1);
  expect(consoleError).not.toHaveBeenCalled();
});
