import type { EntityState } from '../../entities';
import { fetchServices } from '../../hub/services';
import { useHome } from '../../runtime/hooks';
import { useHubQuery } from '../controls';
import { getServiceDomain, listServiceOptions, type ServiceOption } from './service-options';

const STALE_TIME_MS = 5 * 60_000;

export type ServiceOptionsState =
  | { status: 'ready'; options: ServiceOption[] }
  | { status: 'loading' | 'offline' }
  | { status: 'failed'; error: unknown; retry(): void };

/** Loads the services of `entity` from the hub. Without an entity it loads nothing. */
export function useServiceOptions(entity: EntityState | undefined): ServiceOptionsState {
  const { locale } = useHome();
  const domain = getServiceDomain(entity?.domain ?? '');
  const query = useHubQuery(['services', domain], (connection) => fetchServices(connection, domain, locale), {
    staleTimeMs: STALE_TIME_MS,
    isEnabled: !!entity,
  });
  if (!entity) return { status: 'ready', options: [] };
  if (query.data) return { status: 'ready', options: listServiceOptions(entity, query.data) };
  if (query.isFetching) return { status: 'loading' };
  return query.isError
    ? { status: 'failed', error: query.error, retry: () => void query.refetch() }
    : { status: 'offline' };
}
