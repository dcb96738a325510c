import { router } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { getStringListAttribute } from '../../entities';
import { useConnection } from '../../runtime/hooks';
import { EntityRow } from '../entity-browser';
import { ListCard } from './controls/cards';
import { PagedRows } from './controls/paged-rows';
import { useDetail } from './detail-context';

const PAGE_SIZE = 20;

/** Lists the entities of a group or a scene, or the people in a zone. Renders nothing for other entities. */
export function MembersSection(): ReactNode {
  const { entity } = useDetail();
  const connection = useConnection();
  const isZone = entity.domain === 'zone';
  const memberIds = useMemo(
    () => [...new Set(getStringListAttribute(entity, isZone ? 'persons' : 'entity_id'))],
    [entity, isZone],
  );
  useEffect(() => connection.watchEntities(memberIds), [connection, memberIds]);
  if (memberIds.length === 0) return null;

  function openMember(entityId: string): void {
    router.push({ pathname: '/entity/[entityId]', params: { entityId, serverId: connection.serverId } });
  }

  return (
    <ListCard title={isZone ? 'People here' : 'Members'}>
      <PagedRows
        items={memberIds}
        pageSize={PAGE_SIZE}
        renderItem={(entityId) => (
          <EntityRow key={entityId} entityId={entityId} hasChevron onPress={() => openMember(entityId)} />
        )}
      />
    </ListCard>
  );
}
