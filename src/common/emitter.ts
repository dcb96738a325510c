import type { Unsubscribe } from '../platform/core';

export class Emitter<T = void> {
  // Replaced on each change, so that a listener can subscribe or unsubscribe during `emit`.
  private listeners: readonly ((value: T) => void)[] = [];

  get listenerCount(): number {
    return this.listeners.length;
  }

  readonly subscribe = (listener: (value: T) => void): Unsubscribe => {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter((candidate) => candidate !== listener);
    };
  };

  emit(value: T): void {
    for (const listener of this.listeners) listener(value);
  }
}
