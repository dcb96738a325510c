import { type ReactNode, type Ref, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type HostInstance, View, type ViewStyle } from 'react-native';
import { FocusRing, useTvFocus } from './focus';
import { InertContext } from './inert';
import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<HostInstance>;
}

function BaseTouchable({ style, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && { opacity: 0.7 }]} />;
}

function TvTouchable({ onFocus, onBlur, children, ...props }: TouchableProps): ReactNode {
  const focus = useTvFocus({ canRequest: !props.disabled && props.focusable !== false });
  return (
    <BaseTouchable
      {...props}
      hasTVPreferredFocus={focus.isRequested}
      onFocus={(event) => {
        focus.onFocus();
        onFocus?.(event);
      }}
      onBlur={(event) => {
        focus.onBlur();
        onBlur?.(event);
      }}
    >
      {children}
      {focus.isFocused && <FocusRing shape={props.style} />}
    </BaseTouchable>
  );
}

/** The base of every control: a button role, pressed feedback, and on a TV the first focus and the focus ring. */
export function Touchable(props: TouchableProps): ReactNode {
  const { isTv } = useTheme();
  if (use(InertContext)) return <View style={props.style}>{props.children}</View>;
  return isTv ? <TvTouchable {...props} /> : <BaseTouchable {...props} />;
}
