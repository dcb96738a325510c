import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOnline } from '../../connection/connection-status';
import { useRuntime } from '../../runtime/context';
import { ServerScopeContext, useConnectionStatus, useObservable, useServer } from '../../runtime/hooks';
import {
  Button,
  EmptyState,
  FocusScopeProvider,
  IconButton,
  ListRow,
  RowActions,
  Screen,
  Section,
  SPACING,
  useOverlays,
  useTheme,
} from '../../ui';
import { resetNavigation } from './navigation';
import { STATUS_LABELS } from './status-label';

function AddServerButton(): ReactNode {
  return <Button isLarge icon="plus" label="Add server" onPress={() => router.push('/servers/add')} />;
}

function NoServerPage(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={styles.illustration}>
        <EmptyState
          icon="home-outline"
          satelliteIcons={['lightbulb', 'fire', 'lock', 'roller-shade']}
          size={280}
          title="No hub connected"
          message="Connect to your Home Assistant to control your home from this device."
        />
      </ScrollView>
      <View style={styles.footer}>
        <FocusScopeProvider>
          <AddServerButton />
        </FocusScopeProvider>
      </View>
    </View>
  );
}

function ServerRow({ isSelected }: { isSelected: boolean }): ReactNode {
  const { servers } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const { hasLargeFont } = useTheme();
  const server = useServer();
  const status = useConnectionStatus();
  if (!server) return null;

  async function switchServer(serverId: string): Promise<void> {
    if (await runReportingErrors(() => servers.selectServer(serverId))) resetNavigation('/');
  }

  const openSettings = (): void => router.push(`/servers/${server.id}`);
  return (
    <>
      <ListRow
        icon={isOnline(status) ? 'home' : 'home-alert-outline'}
        tone={isOnline(status) ? 'primary' : 'transition'}
        title={server.name}
        subtitle={[STATUS_LABELS[status.state], server.userName].filter(Boolean).join(' · ')}
        isSelected={isSelected}
        onPress={() => void switchServer(server.id)}
        trailing={
          !hasLargeFont && <IconButton icon="cog-outline" label={`Settings of ${server.name}`} onPress={openSettings} />
        }
      />
      {hasLargeFont && (
        <RowActions name={server.name}>
          <Button variant="neutral" label="Settings" onPress={openSettings} />
        </RowActions>
      )}
    </>
  );
}

export function ServerListScreen(): ReactNode {
  const { connections } = useRuntime();
  const allConnections = useObservable(connections.all);
  const selectedConnection = useObservable(connections.selected);
  if (allConnections.length === 0) return <NoServerPage />;
  return (
    <Screen title="Servers" footer={<AddServerButton />}>
      <Section footnote="The app shows the selected home. Alerts, widgets and tags keep working for all of them.">
        {allConnections.map((connection) => (
          <ServerScopeContext key={connection.serverId} value={connection}>
            <ServerRow isSelected={connection === selectedConnection} />
          </ServerScopeContext>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1 },
  footer: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: SPACING.margin },
});
