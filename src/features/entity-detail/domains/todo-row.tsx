import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime, hasFeature, TODO_FEATURES } from '../../../entities';
import { createTodoMoveCommand, type TodoItem } from '../../../hub/todo';
import { useConnection } from '../../../runtime/hooks';
import { Icon, IconButton, type MenuItem, RADIUS, SPACING, Text, Touchable, useOverlays, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';

interface TodoRowProps {
  item: TodoItem;
  /** The items of the same status, `item` included, in their order. */
  siblings: readonly TodoItem[];
}

function useItemMenu({ item, siblings }: TodoRowProps): MenuItem[] {
  const { entity, callService } = useDetail();
  const connection = useConnection();
  const { askText, askConfirmation, runReportingErrors } = useOverlays();
  const index = siblings.indexOf(item);

  async function renameItem(): Promise<void> {
    const name = await askText({
      title: 'Rename item',
      label: 'Name',
      confirmLabel: 'Save',
      initialValue: item.summary,
      validate: (text) => (text === '' ? 'Enter a name' : undefined),
    });
    if (name) await callService('update_item', { item: item.uid, rename: name });
  }

  async function deleteItem(): Promise<void> {
    const options = { title: `Delete "${item.summary}"?`, confirmLabel: 'Delete', isDestructive: true };
    if (await askConfirmation(options)) await callService('remove_item', { item: item.uid });
  }

  function moveBehind(previousItem: TodoItem | undefined): Promise<boolean> {
    const command = createTodoMoveCommand(entity.entityId, item.uid, previousItem?.uid);
    return runReportingErrors(() => connection.sendCommand(command));
  }

  return [
    { feature: TODO_FEATURES.update, title: 'Rename', icon: 'pencil-outline', onPress: renameItem },
    {
      feature: TODO_FEATURES.move,
      title: 'Move up',
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => moveBehind(siblings[index - 2]),
    },
    {
      feature: TODO_FEATURES.move,
      title: 'Move down',
      icon: 'arrow-down',
      isDisabled: index === siblings.length - 1,
      onPress: () => moveBehind(siblings[index + 1]),
    },
    { feature: TODO_FEATURES.delete, title: 'Delete', icon: 'delete-outline', onPress: deleteItem },
  ].filter(({ feature }) => hasFeature(entity, feature));
}

export function TodoRow({ item, siblings }: TodoRowProps): ReactNode {
  const { colors } = useTheme();
  const { entity, home, isDisabled, callService } = useDetail();
  const { showMenu } = useOverlays();
  const menuItems = useItemMenu({ item, siblings });
  const isCompleted = item.status === 'completed';
  const dueText = item.due && formatDateTime(item.due, home.locale);
  const note = [dueText && `Due ${dueText}`, item.description].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={note ? `${item.summary}, ${note}` : item.summary}
        aria-checked={isCompleted}
        disabled={isDisabled || !hasFeature(entity, TODO_FEATURES.update)}
        onPress={() =>
          void callService('update_item', { item: item.uid, status: isCompleted ? 'needs_action' : 'completed' })
        }
        style={styles.checkbox}
      >
        <Icon
          name={isCompleted ? 'check-circle' : 'circle-outline'}
          color={isCompleted ? colors.primary : colors.secondaryText}
        />
        <View style={styles.text}>
          <Text isSecondary={isCompleted} style={isCompleted && styles.completed}>
            {item.summary}
          </Text>
          {note !== '' && (
            <Text variant="state" isSecondary>
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      {menuItems.length > 0 && (
        <IconButton
          icon="dots-vertical"
          label={`Options for ${item.summary}`}
          color={colors.secondaryText}
          isDisabled={isDisabled}
          onPress={() => showMenu(item.summary, menuItems)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  checkbox: {
    flex: 1,
    minHeight: 52,
    paddingStart: SPACING.margin,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: { flex: 1 },
  completed: { textDecorationLine: 'line-through' },
});
