import { createContext, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

/** True below `Inert`. Android has no prop that takes the focus from a subtree, so each `Touchable` reads this. */
export const InertContext = createContext(false);

/** Shows `children` as a picture: out of reach of touch, TalkBack, the keyboard and the D-pad. */
export function Inert({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={[style, { pointerEvents: 'none' }]}>
      <InertContext value>{children}</InertContext>
    </View>
  );
}
