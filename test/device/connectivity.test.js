import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from '../../src/device/connectivity';

test("disables NetInfo's probe of a Google URL", () => {
  subscribeToConnectivity(jest.fn());

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (networkState, expectedIsOnline) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  const [emitNetworkState] = addEventListener.mock.lastCall;

  emitNetworkState(networkState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('reads the network state again on return to the foreground', () => {
  subscribeToConnectivity(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
