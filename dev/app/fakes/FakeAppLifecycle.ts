import type { AppLifecycle, AppLifecycleState } from '../../../frontend/src/platform/appLifecycle';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<AppLifecycleState>();

  subscribe(listener: (state: AppLifecycleState) => void): () => void {
    return this.listeners.add(listener);
  }

  setState(state: AppLifecycleState): void {
    this.listeners.emit(state);
  }
}
