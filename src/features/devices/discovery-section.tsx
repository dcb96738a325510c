import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../common/error-messages';
import type { ServerConnection } from '../../connection/server-connection';
import { deleteConfigEntry, fetchPendingFlows, ignoreFlow, type PendingFlow } from '../../hub/config-flows';
import { fetchIntegrationNames } from '../../hub/devices';
import { fetchTranslations } from '../../hub/translations';
import { useConnection, useHome } from '../../runtime/hooks';
import { Button, ListRow, Notice, RowActions, SPACING, Surface, useOverlays } from '../../ui';
import { useHubQuery } from '../controls';
import { getIntegrationIcon } from './device-list';
import { getFlowTitle } from './flow-text';
import { GroupHeading } from './grouped-row';

const COLLAPSED_COUNT = 2;

interface Discovery {
  flow: PendingFlow;
  title: string;
  integrationName: string;
}

async function fetchDiscoveries(connection: ServerConnection, locale: string): Promise<Discovery[]> {
  const flows = await fetchPendingFlows(connection);
  if (flows.length === 0) return [];
  const handlers = [...new Set(flows.map(({ handler }) => handler))];
  const [translations, integrationNames] = await Promise.all([
    fetchTranslations(connection, { locale, category: 'config', integration: handlers }),
    fetchIntegrationNames(connection, handlers),
  ]);
  return flows.reverse().map((flow) => {
    const integrationName = integrationNames.get(flow.handler) ?? flow.handler;
    return { flow, integrationName, title: getFlowTitle(flow, translations, integrationName) };
  });
}

function DiscoveryCard({ discovery, onChange }: { discovery: Discovery; onChange(): void }): ReactNode {
  const { flow, title, integrationName } = discovery;
  const connection = useConnection();
  const { showSnackbar, runReportingErrors } = useOverlays();
  const [isIgnoring, setIgnoring] = useState(false);
  const isReauth = flow.context.source === 'reauth';

  async function undoIgnore(entryId: string): Promise<void> {
    await deleteConfigEntry(connection, entryId);
    showSnackbar(`${title} is offered again when your hub next finds it`);
    onChange();
  }

  async function ignoreDevice(): Promise<void> {
    setIgnoring(true);
    await runReportingErrors(async () => {
      const entryId = await ignoreFlow(connection, flow, title);
      const undo = entryId
        ? { label: 'Undo', onPress: () => void runReportingErrors(() => undoIgnore(entryId)) }
        : undefined;
      showSnackbar(`${title} ignored`, undo);
    });
    setIgnoring(false);
    onChange();
  }

  return (
    <Surface style={styles.card}>
      <ListRow
        icon={isReauth ? 'account-key-outline' : getIntegrationIcon(flow.handler)}
        tone={isReauth ? 'transition' : 'primary'}
        title={title}
        subtitle={isReauth ? `${integrationName} needs you to sign in again` : integrationName}
      />
      <RowActions name={title}>
        <Button
          variant="tonal"
          label={isReauth ? 'Sign in' : 'Set up'}
          isDisabled={isIgnoring}
          onPress={() => router.push(`/devices/setup/${flow.flow_id}`)}
        />
        {/* The hub remembers an ignored device by its unique id. */}
        {!isReauth && flow.context.unique_id !== undefined && (
          <Button variant="neutral" label="Ignore" isBusy={isIgnoring} onPress={() => void ignoreDevice()} />
        )}
      </RowActions>
    </Surface>
  );
}

/** What the hub has found and not yet set up, newest first. Render it for an admin only. */
export function DiscoverySection(): ReactNode {
  const connection = useConnection();
  const { locale } = useHome();
  const [isExpanded, setExpanded] = useState(false);
  const {
    data: discoveries = [],
    error,
    refetch,
  } = useHubQuery(['discoveries'], () => fetchDiscoveries(connection, locale));

  useFocusEffect(
    useCallback(() => {
      // The subscription starts with a snapshot. A hub that is too old for it is asked once instead.
      const reload = (): void => void refetch();
      return connection.subscribe({ type: 'config_entries/flow/subscribe' }, reload, reload);
    }, [connection, refetch]),
  );

  if (error) {
    return (
      <View style={styles.error}>
        <Notice
          kind="warning"
          icon="alert-circle-outline"
          title="Couldn't check for new devices"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      </View>
    );
  }
  if (discoveries.length === 0) return null;
  const shownDiscoveries = isExpanded ? discoveries : discoveries.slice(0, COLLAPSED_COUNT);
  const hiddenCount = discoveries.length - shownDiscoveries.length;
  return (
    <>
      <GroupHeading title="Discovered" count={discoveries.length} />
      <View style={styles.cards}>
        {shownDiscoveries.map((discovery) => (
          <DiscoveryCard key={discovery.flow.flow_id} discovery={discovery} onChange={() => void refetch()} />
        ))}
        {hiddenCount > 0 && (
          <Button variant="text" label={`Show ${hiddenCount} more`} onPress={() => setExpanded(true)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.gap },
  card: { paddingTop: 4 },
  error: { paddingTop: SPACING.gap },
});
