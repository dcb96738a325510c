import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { isOnline } from '../../connection/connection-status';
import { useRuntime } from '../../runtime/context';
import { useConnectionStatus, useObservable, useServer } from '../../runtime/hooks';
import { Notice, useOverlays } from '../../ui';

/** Offers to renew the registration of the server in scope after its deletion on the hub. Otherwise renders nothing. */
export function RegistrationBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { servers } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const server = useServer();
  const status = useConnectionStatus();
  const deletedIds = useObservable(servers.deletedRegistrationIds);
  const [isRenewing, setRenewing] = useState(false);
  if (!server || !deletedIds.has(server.registrationId) || !isOnline(status)) return null;

  async function renewRegistration(serverId: string): Promise<void> {
    setRenewing(true);
    await runReportingErrors(() => servers.renewRegistration(serverId));
    setRenewing(false);
  }

  return (
    <View style={style}>
      <Notice
        kind="warning"
        icon="cellphone-remove"
        title="This device was removed from your hub"
        message={isRenewing ? 'Registering…' : 'Alerts, sensors and widgets have stopped.'}
        action={isRenewing ? undefined : { label: 'Register again', onPress: () => void renewRegistration(server.id) }}
      />
    </View>
  );
}
