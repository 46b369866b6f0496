import type { LiveUpdates } from '../../../frontend/src/platform/liveUpdates';
import { ListenerSet } from './ListenerSet';

/** Emits nothing by itself, not even the null that follows a real connection. */
export class FakeLiveUpdates implements LiveUpdates {
  /** The token of the open connection, or null when there is none. */
  connectedToken: string | null = null;
  private readonly listeners = new ListenerSet<number | null>();

  connect(token: string, onChange: (version: number | null) => void): () => void {
    this.connectedToken = token;
    const unsubscribe = this.listeners.add(onChange);
    return () => {
      this.connectedToken = null;
      unsubscribe();
    };
  }

  emitChange(version: number | null): void {
    this.listeners.emit(version);
  }
}
