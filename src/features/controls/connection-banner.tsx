import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { getCodeMessage } from '../../common/error-messages';
import type { ConnectionStatus } from '../../connection/connection-status';
import type { ServerConnection } from '../../connection/server-connection';
import { formatTimeAgo } from '../../entities';
import { useRuntime } from '../../runtime/context';
import { useConnection, useConnectionStatus, useNowMs } from '../../runtime/hooks';
import { Notice } from '../../ui';
import { openSignIn } from './open-sign-in';

type OfflineStatus = Extract<ConnectionStatus, { state: 'offline' }>;

function describeUpdate(lastOnlineMs: number | null, nowMs: number): string {
  return lastOnlineMs === null ? 'Not connected yet' : `Updated ${formatTimeAgo(nowMs - lastOnlineMs)}`;
}

function OfflineNotice({ status: { cause, retryAtMs } }: { status: OfflineStatus }): ReactNode {
  const { permissions } = useRuntime().platform;
  const connection = useConnection();
  const nowMs = useNowMs(1_000);
  const { serverId } = connection;
  const lastOnlineMs = connection.getLastOnlineMs();

  async function allowLocalNetwork(): Promise<void> {
    if (await permissions.request('localNetwork')) connection.reconnect();
    else await permissions.openSettings();
  }

  const notice = {
    kind: 'warning',
    icon: 'cloud-off-outline',
    title: lastOnlineMs === null ? 'Offline' : 'Offline – showing last known state',
    message: getCodeMessage(cause),
  } as const;
  const retryAction = { label: 'Retry', onPress: () => connection.reconnect() };
  switch (cause) {
    case 'identityUnverified':
      return (
        <Notice
          {...notice}
          icon="shield-alert-outline"
          title="Can't verify this hub"
          action={{ label: 'Sign in', onPress: () => openSignIn(serverId) }}
        />
      );
    case 'localNetworkDenied':
      return <Notice {...notice} action={{ label: 'Allow', onPress: () => void allowLocalNetwork() }} />;
    case 'noEndpoint':
      return <Notice {...notice} action={{ label: 'Add', onPress: () => router.push(`/servers/${serverId}`) }} />;
    case 'unreachable':
    case 'timeout': {
      const retryText =
        retryAtMs === null ? 'retrying…' : `retrying in ${Math.max(1, Math.floor((retryAtMs - nowMs) / 1000))} s`;
      return (
        <Notice {...notice} message={`${describeUpdate(lastOnlineMs, nowMs)} · ${retryText}`} action={retryAction} />
      );
    }
    default:
      return <Notice {...notice} action={retryAction} />;
  }
}

function renderNotice(status: ConnectionStatus, connection: ServerConnection): ReactNode {
  if (status.state === 'offline') return <OfflineNotice status={status} />;
  if (status.state === 'authFailed' || status.state === 'signedOut') {
    return (
      <Notice
        kind={status.state === 'authFailed' ? 'error' : 'warning'}
        icon="account-lock-outline"
        title={status.state === 'authFailed' ? 'Your session has ended' : 'You are signed out'}
        message={connection.getLastOnlineMs() === null ? 'Sign in to see your home' : 'Showing last known state'}
        action={{ label: 'Sign in', onPress: () => openSignIn(connection.serverId) }}
      />
    );
  }
  if ('isHubStarting' in status && status.isHubStarting) {
    return <Notice icon="timer-sand" title="Your hub is starting" message="Some devices may be missing for a moment" />;
  }
  return null;
}

/** Explains why the server in scope is not live, and offers the way on. Renders nothing while all is well. */
export function ConnectionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const notice = renderNotice(useConnectionStatus(), useConnection());
  return notice && <View style={style}>{notice}</View>;
}
