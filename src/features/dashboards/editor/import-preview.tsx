import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, Notice, SPACING, SwitchRow, Text } from '../../../ui';
import type { ImportedView } from '../store/lovelace-import';
import { countCards, MAX_CARD_COUNT, type SectionDraft } from '../store/records';
import { formatCardLimitMessage, formatCardTypes, formatCount } from './texts';

export interface ImportPreviewProps {
  views: readonly ImportedView[];
  requiresAdmin: boolean;
  onImport(sections: SectionDraft[]): void;
}

/** Says what an import will and will not contain, and lets the user leave out views. */
export function ImportPreview({ views, requiresAdmin, onImport }: ImportPreviewProps): ReactNode {
  const [excludedIndexes, setExcludedIndexes] = useState<readonly number[]>([]);
  const includedViews = views.filter((_, index) => !excludedIndexes.includes(index));
  const sections = includedViews.flatMap((view) => view.sections);
  const skippedTypes = includedViews.flatMap((view) => view.skippedTypes);
  const cardCount = countCards(sections);
  const isOverLimit = cardCount > MAX_CARD_COUNT;

  function setIncluded(viewIndex: number, isIncluded: boolean): void {
    setExcludedIndexes((indexes) =>
      isIncluded ? indexes.filter((index) => index !== viewIndex) : [...indexes, viewIndex],
    );
  }

  return (
    <>
      <Text isSecondary>The copy is yours to edit. The dashboard on your hub stays as it is.</Text>
      {views.length > 1 && (
        <View style={{ marginHorizontal: -SPACING.margin }}>
          {views.map((view, index) => (
            <SwitchRow
              key={index}
              icon="tab"
              title={view.title || `View ${index + 1}`}
              subtitle={formatCount(countCards(view.sections), 'card')}
              isOn={!excludedIndexes.includes(index)}
              onChange={(isOn) => setIncluded(index, isOn)}
            />
          ))}
        </View>
      )}
      {skippedTypes.length > 0 && (
        <Notice
          kind="warning"
          icon="card-off-outline"
          title={`No equivalent for ${formatCount(skippedTypes.length, 'card')}`}
          message={formatCardTypes(skippedTypes)}
        />
      )}
      {includedViews.some((view) => view.hasConditions) && (
        <Notice icon="eye-outline" message="Cards that your hub shows only under a condition will always be shown." />
      )}
      {requiresAdmin && (
        <Notice
          icon="shield-account-outline"
          message="On your hub, only administrators see this dashboard. If you share the copy, everyone will."
        />
      )}
      {isOverLimit && (
        <Notice
          kind="error"
          icon="alert-circle-outline"
          title={formatCardLimitMessage(cardCount)}
          message={views.length > 1 ? 'Switch off some views.' : 'Split it into views on your hub first.'}
        />
      )}
      <Button
        isLarge
        label={`Import ${formatCount(cardCount, 'card')}`}
        isDisabled={cardCount === 0 || isOverLimit}
        onPress={() => onImport(sections)}
      />
    </>
  );
}
