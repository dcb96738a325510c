import { useEffect, useState } from 'react';
import { Timer } from '../../common/timer';
import type { ServerConnection } from '../../connection/server-connection';
import { useRuntime } from '../../runtime/context';
import { useConnection } from '../../runtime/hooks';
import { generateSections, type ViewSection } from '../dashboards';

/** Merges a burst of changes, such as those of an integration that is loading, into one update. */
const UPDATE_DELAY_MS = 100;

function readSections({ home, entities }: ServerConnection): ViewSection[] | null {
  return home.get().isKnown ? generateSections(home.get(), entities) : null;
}

/** The areas of the server in scope with their entities, or null until the hub's areas are known. */
export function useAreaSections(): ViewSection[] | null {
  const { scheduler } = useRuntime().platform;
  const connection = useConnection();
  const [sections, setSections] = useState(() => readSections(connection));

  useEffect(() => {
    const timer = new Timer(scheduler);
    function scheduleUpdate(): void {
      if (!timer.isPending) timer.start(UPDATE_DELAY_MS, () => setSections(readSections(connection)));
    }
    const unsubscribeHome = connection.home.subscribe(scheduleUpdate);
    const unsubscribeEntities = connection.entities.onBulkChange.subscribe(scheduleUpdate);
    // Covers a change between the first render and this subscription.
    scheduleUpdate();
    return () => {
      unsubscribeHome();
      unsubscribeEntities();
      timer.cancel();
    };
  }, [connection, scheduler]);
  return sections;
}
