import { type ReactNode, type Ref, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type HostInstance, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<HostInstance>;
}

/** The base of every control: a button role, pressed feedback, and the focus ring on a TV. */
export function Touchable({ style, onFocus, onBlur, ...props }: TouchableProps): ReactNode {
  const { colors, isTv } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const focusRing: ViewStyle = { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: -3, outlineColor: colors.text };
  return (
    <Pressable
      role="button"
      {...props}
      onFocus={(event) => {
        setFocused(isTv);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, isFocused && focusRing]}
    />
  );
}
