import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor, NetworkState } from '@/lib/session/deviceServices';

import { isSwitchOn } from './previewSwitches';

function readNetworkState(): NetworkState {
  return { isOnline: navigator.onLine, isWifi: navigator.onLine && !isSwitchOn('isConnectionCellular') };
}

export function createPreviewNetworkMonitor(): NetworkMonitor {
  const store = createStore(readNetworkState);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => store.setState(readNetworkState()));
  }
  return { getState: store.getState, subscribe: store.subscribe };
}
