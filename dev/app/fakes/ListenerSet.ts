/** The subscribers of one fake event source. */
export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns the unsubscribe function. */
  add(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  }
}
