import type { ReactNode } from 'react';
import { presentEntity } from '../../entities';
import { useEntity, useHome } from '../../runtime/hooks';
import { ListRow, type ListRowProps } from '../../ui';

export interface EntityRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  entityId: string;
  /** The name to show when the entity no longer exists. */
  fallbackName?: string;
  /** The area that the screen already names. The row names only another one. */
  impliedAreaId?: string | null;
}

/** A live list row with an entity's icon, name, state and area. */
export function EntityRow({
  entityId,
  fallbackName = entityId,
  impliedAreaId,
  ...rowProps
}: EntityRowProps): ReactNode {
  const entity = useEntity(entityId);
  const home = useHome();
  if (!entity) return <ListRow {...rowProps} icon="help" title={fallbackName} subtitle="No longer on your hub" />;
  const { icon, tone, summary } = presentEntity(entity, home);
  const area = home.getArea(entityId);
  const subtitle = [summary, area?.id !== impliedAreaId && area?.name].filter(Boolean).join(' · ');
  return <ListRow {...rowProps} icon={icon} tone={tone} title={entity.friendlyName} subtitle={subtitle} />;
}
