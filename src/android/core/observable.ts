import type { Observable } from '../../platform/core';

export interface WritableObservable<T> extends Observable<T> {
  /** Stores `value` and notifies the listeners, unless it equals the current value. */
  set(value: T): void;
}

export function createObservable<T>(
  initialValue: T,
  isEqual: (first: T, second: T) => boolean = Object.is,
): WritableObservable<T> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    get: () => currentValue,
    set(value) {
      if (isEqual(currentValue, value)) return;
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
