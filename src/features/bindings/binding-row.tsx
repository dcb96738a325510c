import type { ReactNode } from 'react';
import type { Binding } from '../../actions/binding';
import { describeServiceCall, type EntityState, getDefaultAction } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { ServerScopeContext, useEntity, useHome, useObservable, useServer } from '../../runtime/hooks';
import { IconButton, ListRow, useOverlays, useTheme } from '../../ui';
import { presentBinding } from './binding-item';
import type { BindingDraft } from './binding-records';

export interface BindingRowProps {
  binding: Binding;
  /** Replaces the description of the action. */
  warning?: string;
  onPress(): void;
  onShowOptions(): void;
}

/** What a binding would do now, in the user's words: "Unlock Front door". */
export function describeBinding({ call }: Pick<BindingDraft, 'call'>, entity: EntityState | undefined): string {
  if (!entity) return 'No longer on your hub';
  const currentCall = call ?? getDefaultAction(entity);
  return currentCall ? describeServiceCall(currentCall, entity.friendlyName) : entity.friendlyName;
}

function ScopedBindingRow({ binding, warning, onPress, onShowOptions }: BindingRowProps): ReactNode {
  const { colors } = useTheme();
  const entity = useEntity(binding.entityId);
  const server = useServer();
  const hasSeveralServers = useObservable(useRuntime().serverRecords).length > 1;
  const { icon, tone, stateText } = presentBinding(binding, entity, useHome());
  const description = entity && binding.kind === 'sensorWidget' ? stateText : describeBinding(binding, entity);
  const details = [description, hasSeveralServers && server?.name];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={binding.label}
      subtitle={warning ?? details.filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${binding.label}`}
          color={colors.secondaryText}
          onPress={onShowOptions}
        />
      }
    />
  );
}

/** A live row for a binding of any server. */
export function BindingRow(props: BindingRowProps): ReactNode {
  const connection = useRuntime().connections.find(props.binding.serverId);
  if (!connection) return null;
  return (
    <ServerScopeContext value={connection}>
      <ScopedBindingRow {...props} />
    </ServerScopeContext>
  );
}

/** Returns a function that deletes a binding after asking, with `message` as the consequence. */
export function useDeleteBinding(): (binding: Binding, message: string) => Promise<void> {
  const { bindings } = useRuntime();
  const { askConfirmation, runReportingErrors } = useOverlays();
  return async ({ id, label }, message) => {
    const options = { title: `Delete ${label}?`, message, confirmLabel: 'Delete', isDestructive: true };
    if (await askConfirmation(options)) await runReportingErrors(() => bindings.remove(id));
  };
}
