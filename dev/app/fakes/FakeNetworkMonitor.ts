import type { NetworkMonitor } from '../../../frontend/src/platform/networkMonitor';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}
