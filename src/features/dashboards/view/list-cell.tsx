import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that reports its layout under its current index, and not at all once unmounted. FlashList throws
 * on a late layout event for an index that no longer exists, as happens when more columns make fewer rows.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
