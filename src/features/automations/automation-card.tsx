import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createServiceCall, type EntityState, presentEntity } from '../../entities';
import { useCanControl, useConnection, useEntity, useHome } from '../../runtime/hooks';
import { Button, IconButton, ListRow, RowActions, SPACING, Surface, Switch, useOverlays, useTheme } from '../../ui';
import { useRunAction } from '../controls';
import { describeLastRun, fetchEditorPath, isEditable } from './automation-rules';

interface RunControl {
  label: string;
  icon: string;
  service: string;
  /** Follows the entity's name in the confirmation. */
  outcome: string;
}

function getRunControl({ domain, state }: EntityState): RunControl {
  if (domain === 'automation') return { label: 'Run now', icon: 'play', service: 'trigger', outcome: 'started' };
  if (domain === 'scene') return { label: 'Activate', icon: 'play', service: 'turn_on', outcome: 'activated' };
  if (state === 'on') return { label: 'Stop', icon: 'stop', service: 'turn_off', outcome: 'stopped' };
  return { label: 'Run', icon: 'play', service: 'turn_on', outcome: 'started' };
}

export interface AutomationCardProps {
  entityId: string;
  nowMs: number;
  /** Absent for a user who may not edit. */
  onEdit?(editorPath: string): void;
}

/** An automation, a scene or a script. */
export function AutomationCard({ entityId, nowMs, onEdit }: AutomationCardProps): ReactNode {
  const { colors } = useTheme();
  const { showSnackbar, runReportingErrors } = useOverlays();
  const connection = useConnection();
  const entity = useEntity(entityId);
  const home = useHome();
  const canControl = useCanControl();
  const runAction = useRunAction();
  // The list reuses a card for other entities, so a flag would not do.
  const [busyEntityId, setBusyEntityId] = useState<string | null>(null);
  if (!entity) return null;

  const { friendlyName: name, domain } = entity;
  const { icon, isAvailable } = presentEntity(entity, home);
  const isDisabled = !canControl || !isAvailable;
  const isOn = entity.state === 'on';
  const control = getRunControl(entity);

  async function runEntity(): Promise<void> {
    setBusyEntityId(entityId);
    const isConfirmed = await runAction(createServiceCall(entityId, control.service));
    setBusyEntityId(null);
    if (isConfirmed) showSnackbar(`${name} ${control.outcome}`);
  }

  const enabledSwitch = domain === 'automation' && (
    <Switch
      label={name}
      isOn={isOn}
      isDisabled={isDisabled}
      onChange={(shouldBeOn) => void runAction(createServiceCall(entityId, shouldBeOn ? 'turn_on' : 'turn_off'))}
    />
  );
  const editButton = onEdit && isEditable(entity) && (
    <IconButton
      icon="pencil-outline"
      label={`Edit ${name}`}
      color={colors.secondaryText}
      isDisabled={!canControl}
      onPress={() => void runReportingErrors(async () => onEdit(await fetchEditorPath(connection, entity)))}
    />
  );

  return (
    <Surface style={styles.card}>
      <ListRow
        icon={icon}
        tone={isDisabled || (domain === 'automation' && !isOn) ? 'neutral' : 'primary'}
        title={name}
        subtitle={describeLastRun(entity, nowMs)}
        onPress={() => router.push(`/entity/${entityId}`)}
        trailing={enabledSwitch}
      />
      <RowActions name={name}>
        <Button
          variant="tonal"
          icon={control.icon}
          label={control.label}
          isDisabled={isDisabled}
          isBusy={busyEntityId === entityId}
          onPress={() => void runEntity()}
        />
        {editButton}
      </RowActions>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap, paddingTop: 4 },
});
