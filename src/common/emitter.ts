import type { Unsubscribe } from '../platform/core';

interface Subscription<T> {
  /** Null after unsubscribing, so that an `emit` in progress skips it. */
  listener: ((value: T) => void) | null;
}

export class Emitter<T = void> {
  // Replaced on each change, so that a listener can subscribe or unsubscribe during `emit`.
  private subscriptions: readonly Subscription<T>[] = [];

  get listenerCount(): number {
    return this.subscriptions.length;
  }

  readonly subscribe = (listener: (value: T) => void): Unsubscribe => {
    const subscription: Subscription<T> = { listener };
    this.subscriptions = [...this.subscriptions, subscription];
    return () => {
      subscription.listener = null;
      this.subscriptions = this.subscriptions.filter((candidate) => candidate !== subscription);
    };
  };

  emit(value: T): void {
    for (const { listener } of this.subscriptions) listener?.(value);
  }
}
