import { createStore } from 'zustand/vanilla';
import type { Observable } from '../platform/core';

export interface ObservableValue<T> extends Observable<T> {
  /** Notifies listeners unless `value` is identical to the current value. */
  set(value: T): void;
}

export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const store = createStore<T>(() => initialValue);
  return {
    get: store.getState,
    subscribe: (listener) => store.subscribe(() => listener()),
    set: (value) => store.setState(() => value, true),
  };
}
