import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const SERVER_URL = 'https://server.example/';

function emitState(type: string, isConnected: boolean | null, isInternetReachable: boolean | null): void {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ type, isConnected, isInternetReachable } as NetInfoState);
}

test.each([
  ['wifi', true, true, { isOnline: true, isWifi: true }],
  ['cellular', true, true, { isOnline: true, isWifi: false }],
  ['wifi', true, false, { isOnline: false, isWifi: true }],
  ['wifi', true, null, { isOnline: true, isWifi: true }],
  ['none', false, null, { isOnline: false, isWifi: false }],
])('maps type %s, isConnected %s and isInternetReachable %s', (type, isConnected, isReachable, expectedState) => {
  const monitor = createDeviceNetworkMonitor(SERVER_URL);

  emitState(type, isConnected, isReachable);

  expect(monitor.getState()).toEqual(expectedState);
});

test('notifies a listener only when the state changes', () => {
  const listener = jest.fn();
  createDeviceNetworkMonitor(SERVER_URL).subscribe(listener);

  emitState('wifi', true, null);
  emitState('wifi', true, true);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('checks reachability against the given server', () => {
  createDeviceNetworkMonitor(SERVER_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(expect.objectContaining({ reachabilityUrl: SERVER_URL }));
});
