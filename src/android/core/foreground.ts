import { AppState } from 'react-native';

import type { Observable } from '../../platform/core';
import { createObservable } from './observable';

/** `AppState` starts as `background` in a process without a resumed Activity. */
export function observeForeground(): Observable<boolean> {
  const isForeground = createObservable(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => isForeground.set(state === 'active'));
  return isForeground;
}
