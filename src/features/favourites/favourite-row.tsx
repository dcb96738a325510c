import { type ReactNode, useEffect } from 'react';
import type { Binding } from '../../actions/binding';
import { getDomain, getDomainIcon, presentEntity } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useConnection, useEntity, useHome, useServer } from '../../runtime/hooks';
import { ListRow, useOverlays } from '../../ui';
import { validateLabel } from '../bindings';
import { useRemoveFavourite } from './use-remove-favourite';

/** Needs the favourite's server in scope. */
export function FavouriteRow({ favourite, hasServerName }: { favourite: Binding; hasServerName: boolean }): ReactNode {
  const { id, entityId, label } = favourite;
  const { favourites } = useRuntime();
  const { askText, runReportingErrors, showMenu } = useOverlays();
  const removeFavourite = useRemoveFavourite();
  const connection = useConnection();
  const server = useServer();
  const home = useHome();
  const entity = useEntity(entityId);
  // A server that is not selected sends only the entities that are watched.
  useEffect(() => connection.watchEntities([entityId]), [connection, entityId]);

  async function renameFavourite(): Promise<void> {
    const newLabel = await askText({
      title: 'Rename favourite',
      label: 'Label',
      confirmLabel: 'Save',
      initialValue: label,
      validate: validateLabel,
    });
    if (newLabel) await runReportingErrors(() => favourites.rename(id, newLabel));
  }

  const showOptions = (): void =>
    showMenu(label, [
      { title: 'Rename', icon: 'pencil-outline', onPress: () => void renameFavourite() },
      { title: 'Remove', icon: 'star-off-outline', tone: 'alert', onPress: () => void removeFavourite(favourite) },
    ]);

  const presentation = entity && presentEntity(entity, home);
  const details = [
    presentation?.summary ?? 'Not found on your hub',
    home.getArea(entityId)?.name,
    hasServerName && server?.name,
  ];
  return (
    <ListRow
      title={label}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={presentation?.icon ?? getDomainIcon(getDomain(entityId))}
      tone={presentation?.tone}
      onPress={showOptions}
    />
  );
}
