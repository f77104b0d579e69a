import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor, NetworkState } from '@/lib/session/deviceServices';

/** An unknown value counts as online, so that no "Offline" note appears while NetInfo is still checking. */
function toNetworkState({ isConnected, isInternetReachable, type }: NetInfoState): NetworkState {
  return {
    isOnline: isConnected !== false && isInternetReachable !== false,
    isWifi: type === 'wifi' || type === 'ethernet',
  };
}

/**
 * Android reports whether the internet is reachable. On iOS, NetInfo finds out by requesting `reachabilityUrl`, which
 * should be a server that the app uses anyway.
 */
export function createDeviceNetworkMonitor(reachabilityUrl: string): NetworkMonitor {
  // Any status proves reachability: a captive portal cannot answer for an HTTPS URL.
  NetInfo.configure({ reachabilityUrl, reachabilityTest: async () => true });

  const store = createStore<NetworkState>(() => ({ isOnline: true, isWifi: false }));
  NetInfo.addEventListener((netInfoState) => {
    const current = store.getState();
    const next = toNetworkState(netInfoState);
    if (next.isOnline !== current.isOnline || next.isWifi !== current.isWifi) store.setState(next);
  });
  return { getState: store.getState, subscribe: store.subscribe };
}
