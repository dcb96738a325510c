import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useObservable } from '../../../runtime/hooks';
import { EmptyState } from '../../../ui';
import type { HomeOverview } from '../layout/home-overview';
import type { SummaryKind } from '../layout/summary';
import { QuickRow } from './quick-row';
import { SUMMARY_LABELS } from './summary-labels';

export interface SummaryListProps {
  overview: HomeOverview;
  kind: SummaryKind;
  onOpen(entityId: string): void;
}

/** The entities that a chip counts, as they change. */
export function SummaryList({ overview, kind, onOpen }: SummaryListProps): ReactNode {
  useObservable(overview.summary);
  const entityIds = overview.getSummaryEntityIds(kind);
  if (entityIds.length === 0) {
    return <EmptyState icon="check" title={SUMMARY_LABELS[kind].emptyTitle} message="Nothing needs your attention." />;
  }
  return (
    <FlashList
      data={entityIds}
      keyExtractor={(entityId) => entityId}
      renderItem={({ item }) => <QuickRow entityId={item} onOpen={onOpen} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
