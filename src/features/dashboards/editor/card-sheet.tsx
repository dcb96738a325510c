import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDomain } from '../../../entities';
import { Button, ButtonRow, Inert, ListRow, Notice, RADIUS, Sheet, SPACING, Text, useTheme } from '../../../ui';
import { EntityCard } from '../cards/entity-card';
import { getMinColumnSpan } from '../layout/rows';
import { getCardKinds } from '../store/card-kinds';
import type { CardRow } from './editor-rows';
import { CARD_KIND_TEXTS } from './texts';
import type { CardActions } from './use-card-actions';
import { useCardPresentation } from './use-card-presentation';

/** About the width of one dashboard column on a phone. */
const COLUMN_WIDTH = 180;

/** The card as the dashboard shows it. It is inert, so that editing never operates a device. */
function CardPreview({ row: { card, section } }: { row: CardRow }): ReactNode {
  const { colors, hasLargeFont } = useTheme();
  // At a large font size, a phone has one column.
  const maxWidth = hasLargeFont ? undefined : COLUMN_WIDTH * getMinColumnSpan(card);
  return (
    <View style={[styles.preview, { backgroundColor: colors.page }]}>
      <Text variant="caption" isSecondary>
        Preview
      </Text>
      <Inert style={[styles.previewCard, { maxWidth }]}>
        <EntityCard entityId={card.entityId} kind={card.kind} sectionTitle={section.title} />
      </Inert>
    </View>
  );
}

export interface CardSheetProps {
  row: CardRow;
  actions: CardActions;
  onClose(): void;
}

export function CardSheet({ row, actions, onClose }: CardSheetProps): ReactNode {
  const { card } = row;
  const { title, isGone } = useCardPresentation(card);

  function removeCard(): void {
    onClose();
    actions.removeWithUndo(row);
  }

  return (
    <Sheet title={title} onDismiss={onClose}>
      {isGone ? (
        <Notice
          kind="warning"
          icon="alert-outline"
          title="No longer on your hub"
          message="It may have been renamed or replaced. Point this card at another device, or remove it."
        />
      ) : (
        <>
          <CardPreview row={row} />
          <View role="radiogroup" aria-label="Card type" style={styles.kinds}>
            {getCardKinds({ domain: getDomain(card.entityId) }).map((kind) => (
              <ListRow
                key={kind}
                icon={CARD_KIND_TEXTS[kind].icon}
                tone={kind === card.kind ? 'primary' : 'neutral'}
                title={CARD_KIND_TEXTS[kind].name}
                subtitle={CARD_KIND_TEXTS[kind].description}
                isSelected={kind === card.kind}
                onPress={() => actions.setKind(card, kind)}
              />
            ))}
          </View>
        </>
      )}
      <ButtonRow>
        <Button isLarge isEqualWidth variant="danger" label="Remove card" onPress={removeCard} />
        <Button
          isLarge
          isEqualWidth
          variant={isGone ? 'filled' : 'tonal'}
          label="Change device"
          onPress={() => void actions.pickEntity(card)}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.gap, padding: SPACING.margin, borderRadius: RADIUS.card },
  previewCard: { width: '100%' },
  kinds: { marginHorizontal: -SPACING.margin },
});
