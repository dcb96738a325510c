import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { hasErrorCode } from '../../common/app-error';
import { getErrorMessage } from '../../common/error-messages';
import type { Server } from '../../connection/server';
import { useRuntime } from '../../runtime/context';
import { useSelector } from '../../runtime/hooks';
import { navigateBack, Notice, Screen, Skeleton } from '../../ui';
import { ServerScope } from '../controls';
import { AccountSection } from './account-section';
import { resetNavigation } from './navigation';
import { ServerSettingsForm } from './server-settings-form';

function ServerSettings({ server }: { server: Server }): ReactNode {
  const { credentials } = useRuntime();
  const {
    data: headers,
    error,
    refetch,
  } = useQuery({
    queryKey: ['customHeaders', server.id],
    queryFn: () =>
      credentials.get(server.id).then(
        (saved) => saved.headers,
        (cause: unknown) => (hasErrorCode(cause, 'authFailed') ? {} : Promise.reject(cause)),
      ),
    gcTime: 0,
  });
  if (headers) return <ServerSettingsForm server={server} headers={headers} />;
  return (
    <Screen title={server.name}>
      {error ? (
        <>
          <Notice
            kind="error"
            icon="alert-circle-outline"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
          <AccountSection server={server} />
        </>
      ) : (
        <Skeleton rowHeight={140} />
      )}
    </Screen>
  );
}

/** Leaves the screen of a server that no longer exists. */
function MissingServerRedirect(): ReactNode {
  const { serverRecords } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      if (serverRecords.get().length === 0) resetNavigation('/servers');
      else navigateBack();
    }, [serverRecords]),
  );
  return null;
}

export function ServerSettingsScreen(): ReactNode {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useSelector(useRuntime().serverRecords, (servers) => servers.find(({ id }) => id === serverId));
  if (!server) return <MissingServerRedirect />;
  return (
    <ServerScope serverId={serverId}>
      <ServerSettings server={server} />
    </ServerScope>
  );
}
