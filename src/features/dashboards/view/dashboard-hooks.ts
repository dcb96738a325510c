import { useCallback, useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../../../runtime/context';
import { useConnection, useObservable, useSelector, useServer } from '../../../runtime/hooks';
import { useOverlays } from '../../../ui';
import { useEntityPicker } from '../../entity-browser';
import { HomeOverview } from '../layout/home-overview';
import type { ViewCard, ViewSection } from '../layout/sections';
import type { Dashboard } from '../service';

export function useHomeOverview(): HomeOverview {
  const runtime = useRuntime();
  const connection = useConnection();
  const overview = useMemo(() => new HomeOverview(runtime, connection), [runtime, connection]);
  useEffect(() => overview.start(), [overview]);
  return overview;
}

/** Undefined selects the generated dashboard, as does a dashboard that is deleted or belongs to another server. */
export function useSelectedDashboard(): Dashboard | undefined {
  const { dashboards, preferences } = useRuntime();
  const selectedId = useSelector(preferences, ({ selectedDashboardId }) => selectedDashboardId);
  return useSelector(dashboards.observeList(useConnection().serverId), (list) =>
    list.find(({ id }) => id === selectedId),
  );
}

/** The sections that have cards, or null while the generated layout is unknown. */
export function useSections(overview: HomeOverview, dashboard: Dashboard | undefined): readonly ViewSection[] | null {
  const { dashboards } = useRuntime();
  const generatedSections = useObservable(overview.sections);
  const storedSections = useObservable(dashboards.observeSections(dashboard?.id ?? ''));
  const viewSections = useMemo(
    () =>
      storedSections
        .filter(({ cards }) => cards.length > 0)
        .map((section) => ({
          ...section,
          cards: [...section.cards],
          icon: null,
          floorName: null,
          readingEntityIds: [],
        })),
    [storedSections],
  );
  return dashboard ? viewSections : generatedSections;
}

/** Lets an admin choose another entity for a card of a stored dashboard. Undefined for everyone else. */
export function useRepointCard(dashboardId: string | undefined): ((card: ViewCard) => void) | undefined {
  const { dashboards } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const isAdmin = useServer()?.userIsAdmin;
  // The picker changes identity with each render, and depends only on the server, which is fixed in a ServerScope.
  const picker = useEntityPicker();
  const [pickEntity] = useState(() => picker);

  const repointCard = useCallback(
    async ({ id }: ViewCard): Promise<void> => {
      const entityId = await pickEntity({ title: 'Choose a device' });
      if (!id || !dashboardId || !entityId) return;
      await runReportingErrors(() => dashboards.repointCard({ id, dashboardId }, entityId));
    },
    [dashboards, dashboardId, pickEntity, runReportingErrors],
  );
  return isAdmin && dashboardId ? repointCard : undefined;
}
