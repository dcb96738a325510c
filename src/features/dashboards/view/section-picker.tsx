import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ListRow, Sheet } from '../../../ui';
import type { ViewSection } from '../layout/sections';

export interface SectionPickerProps {
  title: string;
  sections: readonly ViewSection[];
  onClose(sectionId?: string): void;
}

function describeSection({ floorName, cards }: ViewSection): string {
  const countText = cards.length === 1 ? '1 device' : `${cards.length} devices`;
  return floorName ? `${floorName} · ${countText}` : countText;
}

export function SectionPicker({ title, sections, onClose }: SectionPickerProps): ReactNode {
  return (
    <Sheet isTall title={title} onDismiss={() => onClose()}>
      <FlashList
        data={sections.filter((section) => section.title !== '')}
        keyExtractor={({ id }) => id}
        renderItem={({ item: section }) => (
          <ListRow
            icon={section.icon ?? 'view-grid-outline'}
            title={section.title}
            subtitle={describeSection(section)}
            onPress={() => onClose(section.id)}
          />
        )}
      />
    </Sheet>
  );
}
