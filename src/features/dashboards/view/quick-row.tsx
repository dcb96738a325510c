import type { ReactNode } from 'react';
import { describeServiceCall, type EntityState, getDefaultAction } from '../../../entities';
import { useCanControl, useEntity } from '../../../runtime/hooks';
import { IconButton, Switch, useTheme } from '../../../ui';
import { useRunAction } from '../../controls';
import { EntityRow } from '../../entity-browser';

const SERVICE_ICONS = new Map([
  ['lock', 'lock'],
  ['unlock', 'lock-open-variant'],
  ['open_cover', 'arrow-up'],
  ['close_cover', 'arrow-down'],
  ['stop_cover', 'stop'],
  ['media_play', 'play'],
  ['media_pause', 'pause'],
]);

function QuickControl({ entity }: { entity: EntityState }): ReactNode {
  const { colors } = useTheme();
  const runAction = useRunAction();
  const isDisabled = !useCanControl();
  const call = getDefaultAction(entity);
  if (!call) return null;
  const run = (): void => void runAction(call);
  if (entity.state === 'on' || entity.state === 'off') {
    return <Switch label={entity.friendlyName} isOn={entity.state === 'on'} isDisabled={isDisabled} onChange={run} />;
  }
  const icon = SERVICE_ICONS.get(call.service);
  const label = describeServiceCall(call, entity.friendlyName);
  return icon && <IconButton icon={icon} label={label} fill={colors.raised} isDisabled={isDisabled} onPress={run} />;
}

/** A list row that opens an entity's details, with its default action at the end. */
export function QuickRow({ entityId, onOpen }: { entityId: string; onOpen(entityId: string): void }): ReactNode {
  const entity = useEntity(entityId);
  // The key keeps a recycled row's switch from animating between two entities' states.
  const control = entity && <QuickControl key={entityId} entity={entity} />;
  return <EntityRow entityId={entityId} onPress={() => onOpen(entityId)} trailing={control} />;
}
