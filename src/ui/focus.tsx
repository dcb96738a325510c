import { createContext, type ReactNode, use, useEffect, useId, useState, useSyncExternalStore } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type FocusPriority, FocusScope } from './focus-scope';
import { useTheme } from './theme';

export type { FocusPriority };

const RING_WIDTH = 3;
const HIGH_CONTRAST_RING_WIDTH = 5;

const FocusScopeContext = createContext<FocusScope | null>(null);
const FocusPriorityContext = createContext<FocusPriority>('normal');

/** On a TV, one of the controls in `children` takes the focus when they mount. */
export function FocusScopeProvider({ children }: { children: ReactNode }): ReactNode {
  const [scope] = useState(() => new FocusScope());
  return (
    <FocusScopeContext value={scope}>
      <FocusPriorityContext value="normal">{children}</FocusPriorityContext>
    </FocusScopeContext>
  );
}

/** Ranks the controls in `children` for the first focus of their screen or sheet. */
export function FocusGroup({ priority, children }: { priority: FocusPriority; children: ReactNode }): ReactNode {
  return <FocusPriorityContext value={priority}>{children}</FocusPriorityContext>;
}

export interface TvFocus {
  /** Always false except on a TV. */
  isFocused: boolean;
  /** The value for `hasTVPreferredFocus`, which calls `requestFocus` on Android each time it becomes true. */
  isRequested: boolean;
  onFocus(): void;
  onBlur(): void;
}

const subscribeToNothing = () => () => undefined;

/**
 * `canRequest` is false for a disabled control, and for a text input, which ignores `hasTVPreferredFocus`.
 * `hasAutoFocus` keeps the other controls from requesting the focus that a text input takes by itself.
 */
export function useTvFocus({ canRequest, hasAutoFocus }: { canRequest: boolean; hasAutoFocus?: boolean }): TvFocus {
  const { isTv } = useTheme();
  const scope = use(FocusScopeContext);
  const priority = use(FocusPriorityContext);
  const id = useId();
  const [isFocused, setFocused] = useState(false);
  useEffect(() => (canRequest ? scope?.registerControl(id, priority) : undefined), [canRequest, scope, id, priority]);
  useEffect(() => {
    if (hasAutoFocus) scope?.handleFocus(id);
  }, [hasAutoFocus, scope, id]);
  const isRequested = useSyncExternalStore(
    scope?.requestedId.subscribe ?? subscribeToNothing,
    () => scope?.requestedId.get() === id,
  );
  return {
    isFocused,
    isRequested,
    onFocus() {
      setFocused(isTv);
      scope?.handleFocus(id);
    },
    onBlur: () => setFocused(false),
  };
}

/**
 * Covers its parent with the corners of `shape`. It has two colours, so that it contrasts with any fill, and it is a
 * view because Android draws an outline below the children.
 */
export function FocusRing({ shape }: { shape: StyleProp<ViewStyle> }): ReactNode {
  const { colors, isHighContrast } = useTheme();
  const borderWidth = isHighContrast ? HIGH_CONTRAST_RING_WIDTH : RING_WIDTH;
  const { borderRadius = 0 } = StyleSheet.flatten(shape) ?? {};
  return (
    <>
      <View style={[styles.ring, { borderRadius, borderWidth: borderWidth + 2, borderColor: colors.page }]} />
      <View testID="focus-ring" style={[styles.ring, { borderRadius, borderWidth, borderColor: colors.focusRing }]} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
