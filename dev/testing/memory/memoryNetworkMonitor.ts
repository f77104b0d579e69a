import type { NetworkMonitor, NetworkState } from '@/lib/session/deviceServices';

export class MemoryNetworkMonitor implements NetworkMonitor {
  private state: NetworkState = { isOnline: true, isWifi: true };
  private readonly listeners = new Set<() => void>();

  getState(): NetworkState {
    return this.state;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    [...this.listeners].forEach((listener) => listener());
  }
}
