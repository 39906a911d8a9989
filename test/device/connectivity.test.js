import { addEventListener, configure } from '@react-native-community/netinfo';

import { subscribeToConnectivity } from '../../src/device/connectivity';
import { API_URL } from '../support/fakeServices';

test("probes the app's own server", () => {
  subscribeToConnectivity(API_URL, jest.fn());

  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: `${API_URL}/health`,
    useNativeReachability: false,
  });
});

test('counts a 503 response as reachable', async () => {
  subscribeToConnectivity(API_URL, jest.fn());

  const [{ reachabilityTest }] = configure.mock.lastCall;

  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (networkState, expectedIsOnline) => {
  const listener = jest.fn();
  subscribeToConnectivity(API_URL, listener);
  const [emitNetworkState] = addEventListener.mock.lastCall;

  emitNetworkState(networkState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
