import { AppState } from 'react-native';

import { createObservableValue } from '../../common/observable-value';
import type { Observable } from '../../platform/core';

/** `AppState` starts as `background` in a process without a resumed Activity. */
export function observeForeground(): Observable<boolean> {
  const isForeground = createObservableValue(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => isForeground.set(state === 'active'));
  return isForeground;
}
