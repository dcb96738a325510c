import type { ReactNode } from 'react';
import type { Tone } from '../../../entities';
import { Text, useTheme } from '../../../ui';

/** The dial has a fixed size, so its text grows less than other text. */
const MAX_FONT_SCALE = 1.15;
const MAX_LARGE_VALUE_LENGTH = 7;

export interface DialReadoutProps {
  status: string;
  tone: Tone;
  value: string;
  caption?: string | null;
}

export function DialReadout({ status, tone, value, caption }: DialReadoutProps): ReactNode {
  const { colors } = useTheme();
  const textProps = { isCentered: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <>
      <Text {...textProps} variant="name" color={colors.tones[tone].text}>
        {status}
      </Text>
      <Text {...textProps} variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'value'}>
        {value}
      </Text>
      {caption && (
        <Text {...textProps} isSecondary>
          {caption}
        </Text>
      )}
    </>
  );
}
