import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useEntity } from '../../../runtime/hooks';
import { Button, Icon, Notice, RADIUS, Sheet, SPACING, Touchable, useTheme } from '../../../ui';
import { EntityBrowser, EntityRow } from '../../entity-browser';
import { MAX_CARD_COUNT } from '../store/records';
import { formatCardLimitMessage, formatCount } from './texts';

interface CheckboxRowProps {
  entityId: string;
  isChecked: boolean;
  onPress(): void;
}

function CheckboxRow({ entityId, isChecked, onPress }: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const name = useEntity(entityId)?.friendlyName;
  const checkbox = isChecked ? (
    <Icon name="checkbox-marked" color={colors.primary} />
  ) : (
    <Icon name="checkbox-blank-outline" color={colors.secondaryText} />
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isChecked}
      onPress={onPress}
      style={{ borderRadius: RADIUS.field, paddingEnd: SPACING.gap }}
    >
      <EntityRow entityId={entityId} trailing={checkbox} />
    </Touchable>
  );
}

export interface CardPickerSheetProps {
  /** The number of cards that the dashboard has already. */
  cardCount: number;
  /** Receives the ids in the order of selection, or nothing when the sheet is dismissed. */
  onClose(entityIds?: readonly string[]): void;
}

/** Selects several entities of the server in scope. The selection survives a change of search or filter. */
export function CardPickerSheet({ cardCount, onClose }: CardPickerSheetProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const totalCount = cardCount + selectedIds.length;
  const isOverLimit = totalCount > MAX_CARD_COUNT;

  function toggleEntity(entityId: string): void {
    setSelectedIds((ids) => (ids.includes(entityId) ? ids.filter((id) => id !== entityId) : [...ids, entityId]));
  }

  return (
    <Sheet isTall title="Add cards" onDismiss={() => onClose()}>
      <EntityBrowser
        renderRow={(entityId) => (
          <CheckboxRow
            entityId={entityId}
            isChecked={selectedIds.includes(entityId)}
            onPress={() => toggleEntity(entityId)}
          />
        )}
      />
      <View style={{ padding: SPACING.margin, gap: SPACING.gap }}>
        {isOverLimit && <Notice kind="error" icon="alert-circle-outline" title={formatCardLimitMessage(totalCount)} />}
        <Button
          isLarge
          label={selectedIds.length === 0 ? 'Select one or more' : `Add ${formatCount(selectedIds.length, 'card')}`}
          isDisabled={selectedIds.length === 0 || isOverLimit}
          onPress={() => onClose(selectedIds)}
        />
      </View>
    </Sheet>
  );
}
