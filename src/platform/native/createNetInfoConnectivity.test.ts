import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './createNetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("probes the server's health route", () => {
  createNetInfoConnectivity('https://api.adret.test');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.adret.test/health' }),
  );
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: false, expected: false },
])(
  'connected $isConnected and reachable $isInternetReachable is online: $expected',
  ({ expected, ...state }) => {
    (NetInfo.addEventListener as jest.Mock).mockImplementation((notify) => notify(state));
    const listener = jest.fn();

    createNetInfoConnectivity('https://api.adret.test').subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
