import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../src/ui';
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
    <Section isPadded title={title} footnote={footnote}>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 }}>{children}</View>
    </Section>
  );
}
