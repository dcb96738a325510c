import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../common/error-messages';
import type { EntityState } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useCanControl, useConnectionStatus, useEntity, useHome } from '../../runtime/hooks';
import { Button, IconCircle, SegmentedControl, Skeleton, Surface, Text } from '../../ui';
import { useHubQuery } from '../controls';
import { getHistorySource, type HistorySource } from './history-source';
import { loadHistory } from './load-history';
import { NumericChart } from './numeric-chart';
import { DAY_PERIOD, formatMoment, type Period, PERIODS } from './periods';
import { TimelineChart } from './timeline-chart';
import { useRefetchAfterChange } from './use-refetch-after-change';

const BODY_HEIGHT = 220;
const PERIOD_OPTIONS = PERIODS.map((period) => ({ value: period, label: period.label }));
/** A timeline follows a change once the hub has committed it, within 5 s. A sensor changes too often for that. */
const REFETCH_DELAY_MS = { timeline: 6_000, numeric: 5 * 60_000 };
const STALE_TIME_MS = { timeline: 0, numeric: 60_000 };

interface MessageProps {
  icon: string;
  title: string;
  message: string;
  onRetry?(): void;
}

function Message({ icon, title, message, onRetry }: MessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <IconCircle name={icon} size={48} />
      <Text variant="name" isCentered>
        {title}
      </Text>
      <Text variant="state" isSecondary isCentered>
        {message}
      </Text>
      {onRetry && <Button variant="tonal" label="Retry" onPress={onRetry} />}
    </View>
  );
}

interface HistoryBodyProps {
  entity: EntityState;
  source: HistorySource;
  period: Period;
}

function HistoryBody({ entity, source, period }: HistoryBodyProps): ReactNode {
  const { entityId } = entity;
  const { scheduler } = useRuntime().platform;
  const { locale } = useHome();
  const isReachable = useCanControl();
  const isOffline = useConnectionStatus().state === 'offline';
  const query = useHubQuery(
    ['history', entityId, source.kind, period.label],
    (connection) => {
      const endMs = scheduler.getTimeMs();
      return loadHistory(connection, entityId, source, { startMs: endMs - period.durationMs, endMs });
    },
    { staleTimeMs: STALE_TIME_MS[source.kind] },
  );
  useRefetchAfterChange(entityId, REFETCH_DELAY_MS[source.kind], query.refetch);

  const history = query.data;
  if (history) {
    return (
      <>
        {history.kind === 'timeline' && <TimelineChart entity={entity} history={history} period={period} />}
        {history.kind === 'numeric' && source.kind === 'numeric' && (
          <NumericChart entityId={entityId} source={source} history={history} period={period} />
        )}
        {history.dataStartMs !== null && (
          <Text variant="state" isSecondary>{`Data starts ${formatMoment(history.dataStartMs, locale)}.`}</Text>
        )}
        {(!isReachable || query.isError) && (
          <Text variant="state" isSecondary>{`Last updated ${formatMoment(history.range.endMs, locale)}.`}</Text>
        )}
      </>
    );
  }
  if (!isReachable) {
    const message = isOffline ? 'It loads when your hub is back.' : 'Sign in to your hub to see it.';
    return <Message icon="cloud-off-outline" title="History is kept on your hub" message={message} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Message
        icon="alert-circle-outline"
        title="Couldn't load the history"
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (history === null) {
    const message = `Your hub has no readings from the last ${period.name}.`;
    return <Message icon="chart-timeline-variant" title="No history" message={message} />;
  }
  return <Skeleton rowCount={1} rowHeight={BODY_HEIGHT} />;
}

/** The history card of an entity: a chart or a timeline, or nothing when its history would say nothing. */
export function HistorySection({ entityId }: { entityId: string }): ReactNode {
  const entity = useEntity(entityId);
  const home = useHome();
  const [period, setPeriod] = useState(DAY_PERIOD);
  const source = entity && getHistorySource(entity, home);
  if (!source) return null;
  return (
    <Surface isPadded>
      <View style={styles.header}>
        <Text variant="section" role="heading">
          History
        </Text>
        <SegmentedControl label="History range" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
      <HistoryBody key={`${entityId}/${period.label}`} entity={entity} source={source} period={period} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  message: { minHeight: BODY_HEIGHT, paddingVertical: 12, alignItems: 'center', justifyContent: 'center', gap: 8 },
});
