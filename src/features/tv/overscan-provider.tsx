import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** With a screen's own padding, these keep the content out of the outer 5 % (48 x 27 dp) that a TV can crop. */
const OVERSCAN_INSETS = { top: 20, right: 32, bottom: 20, left: 32 };

/** Screens, sheets and the rail stay clear of the overscan as they do of a phone's system bars. */
export function OverscanProvider({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaInsetsContext value={OVERSCAN_INSETS}>{children}</SafeAreaInsetsContext>;
}
