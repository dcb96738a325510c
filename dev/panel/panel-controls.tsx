import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle, SPACING, Text } from '../../src/ui';
import type { PreviewHandle } from '../preview/preview-handle';

export type PanelProps = PreviewHandle;

/** A titled group of the device panel whose controls flow in rows. */
export function PanelGroup({
  title,
  footnote,
  children,
}: {
  title: string;
  footnote?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={{ gap: 4 }}>
      <SectionTitle>{title}</SectionTitle>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: 2 }}>{children}</View>
      {footnote && (
        <Text variant="state" isSecondary style={{ paddingHorizontal: 4 }}>
          {footnote}
        </Text>
      )}
    </View>
  );
}
