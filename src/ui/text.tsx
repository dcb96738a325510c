import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { MAX_FONT_SCALES, TYPE_SCALE } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isSecondary, isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textColor = color ?? (isSecondary ? colors.secondaryText : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TYPE_SCALE[variant],
        { color: textColor },
        variant === 'value' && { fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
