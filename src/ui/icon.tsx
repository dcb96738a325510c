import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { Tone } from '../entities/presentation';
import { useTheme } from './theme';
import { FONTS } from './tokens';

const CODE_POINTS: Record<string, number> = glyphMap;

export interface IconProps {
  /** A Material Design Icons name. */
  name: string;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  const style = { fontFamily: FONTS.icons, fontSize: size, lineHeight: size, width: size, color: color ?? colors.text };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(CODE_POINTS[name] ?? glyphMap['help-circle-outline'])}
    </Text>
  );
}

export function IconCircle({
  name,
  tone = 'neutral',
  size = 40,
}: {
  name: string;
  tone?: Tone | 'primary';
  size?: number;
}): ReactNode {
  const { colors, outline } = useTheme();
  const { fill, text } =
    tone === 'primary' ? { fill: colors.primaryContainer, text: colors.onPrimaryContainer } : colors.tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }, outline]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
}
