import { type ReactNode, useMemo } from 'react';
import { hasFeature, TODO_FEATURES } from '../../../entities';
import { createTodoSubscription, parseTodoEvent, type TodoItem } from '../../../hub/todo';
import { Button, ListRow, Surface, useOverlays } from '../../../ui';
import { ListCard } from '../controls/cards';
import { Hero, StateHeader } from '../controls/hero';
import { PagedRows } from '../controls/paged-rows';
import { SubscriptionStatus } from '../controls/subscription-status';
import { ValueForm } from '../controls/value-form';
import { useDetail } from '../detail-context';
import { parseRequiredText } from '../input-parsing';
import { useHubSubscription } from '../use-hub-subscription';
import { TodoRow } from './todo-row';

const PAGE_SIZE = 50;

function ItemCard({ title, items, accessory }: { title: string; items: TodoItem[]; accessory?: ReactNode }): ReactNode {
  if (items.length === 0) return null;
  return (
    <ListCard title={title} accessory={accessory}>
      <PagedRows
        items={items}
        pageSize={PAGE_SIZE}
        renderItem={(item) => <TodoRow key={item.uid} item={item} siblings={items} />}
      />
    </ListCard>
  );
}

function ClearButton(): ReactNode {
  const { entity, isDisabled, callService } = useDetail();
  const { askConfirmation } = useOverlays();
  if (!hasFeature(entity, TODO_FEATURES.delete)) return null;

  async function clearCompletedItems(): Promise<void> {
    const options = { title: 'Delete all completed items?', confirmLabel: 'Delete', isDestructive: true };
    if (await askConfirmation(options)) await callService('remove_completed_items');
  }

  return <Button variant="text" label="Clear" isDisabled={isDisabled} onPress={() => void clearCompletedItems()} />;
}

export function TodoControls(): ReactNode {
  const { entity, callService } = useDetail();
  const command = useMemo(() => createTodoSubscription(entity.entityId), [entity.entityId]);
  const subscription = useHubSubscription(command, parseTodoEvent);
  const items = subscription.data;
  return (
    <>
      <Hero>
        <StateHeader />
      </Hero>
      {hasFeature(entity, TODO_FEATURES.create) && (
        <ValueForm
          label="New item"
          buttonLabel="Add"
          parseInput={(text) => parseRequiredText(text, 'Type what to add')}
          onSubmit={(item) => callService('add_item', { item })}
        />
      )}
      {!items && <SubscriptionStatus subscription={subscription} subject="this list" />}
      {items?.length === 0 && (
        <Surface>
          <ListRow
            icon="check-all"
            tone="secure"
            title="Nothing on this list"
            subtitle="New items appear here for everyone at home"
          />
        </Surface>
      )}
      <ItemCard title="To do" items={items?.filter(({ status }) => status !== 'completed') ?? []} />
      <ItemCard
        title="Completed"
        items={items?.filter(({ status }) => status === 'completed') ?? []}
        accessory={<ClearButton />}
      />
    </>
  );
}
