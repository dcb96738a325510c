import type { ReactNode } from 'react';
import { formatDegrees, getNumberAttribute, presentEntity } from '../../../entities';
import { useConnection, useEntity, useHome, useObservable } from '../../../runtime/hooks';
import { Chip, ChipRow, Sheet, useOverlays } from '../../../ui';
import { ServerScope } from '../../controls';
import type { HomeOverview } from '../layout/home-overview';
import { SUMMARY_KINDS, type SummaryKind } from '../layout/summary';
import { SUMMARY_LABELS } from './summary-labels';
import { SummaryList } from './summary-list';

function WeatherChip({ entityId, onOpen }: { entityId: string; onOpen(entityId: string): void }): ReactNode {
  const weather = useEntity(entityId);
  const home = useHome();
  if (!weather) return null;
  const { icon, stateLabel } = presentEntity(weather, home);
  const temperature = getNumberAttribute(weather, 'temperature');
  const label = temperature === null ? stateLabel : formatDegrees(Math.round(temperature), home.locale);
  return <Chip icon={icon} label={label} onPress={() => onOpen(entityId)} />;
}

export interface SummaryChipsProps {
  overview: HomeOverview;
  onOpen(entityId: string): void;
}

/** What needs attention in the whole home, then the weather and who is home. */
export function SummaryChips({ overview, onOpen }: SummaryChipsProps): ReactNode {
  const { counts, personCount, weatherEntityId } = useObservable(overview.summary);
  const { serverId } = useConnection();
  const { showSheet } = useOverlays();

  async function showList(kind: SummaryKind): Promise<void> {
    overview.loadAll();
    const entityId = await showSheet<string>((close) => (
      <Sheet isTall title={SUMMARY_LABELS[kind].listTitle} onDismiss={() => close()}>
        <ServerScope serverId={serverId}>
          <SummaryList overview={overview} kind={kind} onOpen={close} />
        </ServerScope>
      </Sheet>
    ));
    if (entityId) onOpen(entityId);
  }

  function renderChip(kind: SummaryKind): ReactNode {
    const { icon, tone, formatCount } = SUMMARY_LABELS[kind];
    return (
      <Chip key={kind} icon={icon} tone={tone} label={formatCount(counts[kind])} onPress={() => void showList(kind)} />
    );
  }

  return (
    <ChipRow>
      {SUMMARY_KINDS.filter((kind) => kind !== 'peopleHome' && counts[kind] > 0).map(renderChip)}
      {weatherEntityId && <WeatherChip entityId={weatherEntityId} onOpen={onOpen} />}
      {personCount > 0 && renderChip('peopleHome')}
    </ChipRow>
  );
}
