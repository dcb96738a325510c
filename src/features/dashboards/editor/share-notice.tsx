import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { getErrorMessage } from '../../../common/error-messages';
import { isOnline } from '../../../connection/connection-status';
import { useRuntime } from '../../../runtime/context';
import { useConnection, useSelector } from '../../../runtime/hooks';
import { Notice } from '../../../ui';

export interface ShareNoticeProps {
  /** Limits the notice to one dashboard. */
  dashboardId?: string;
  /** A `ConnectionBanner` on the same screen offers the way to reconnect. */
  hasConnectionBanner?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Appears while a change of a shared dashboard cannot reach the hub in scope. */
export function ShareNotice({ dashboardId, hasConnectionBanner, style }: ShareNoticeProps): ReactNode {
  const { dashboards } = useRuntime();
  const connection = useConnection();
  const { serverId } = connection;
  const isConnected = useSelector(connection.status, isOnline);
  const error = useSelector(dashboards.shareErrors, (errors) => errors[serverId]);
  const hasPendingChange = useSelector(dashboards.shares, (shares) =>
    shares.some(
      (share) => (dashboardId ? share.id === dashboardId : share.serverId === serverId) && share.pendingChangeId,
    ),
  );
  if (!hasPendingChange || (isConnected && !error)) return null;
  const retryAction = { label: 'Retry', onPress: () => connection.reconnect() };
  return (
    <View style={style}>
      <Notice
        kind={isConnected ? 'error' : 'warning'}
        icon="cloud-upload-outline"
        title="Your household doesn't have your changes yet"
        message={isConnected ? getErrorMessage(error) : 'They are saved here, and will be sent when your hub is back.'}
        action={isConnected || !hasConnectionBanner ? retryAction : undefined}
      />
    </View>
  );
}
