import type { ReactNode } from 'react';
import { getErrorMessage } from '../../common/error-messages';
import { canControl } from '../../connection/connection-status';
import type { ServerConnection } from '../../connection/server-connection';
import { fetchDevices, type HubDevice } from '../../hub/devices';
import { TV_MODEL_SUFFIX } from '../../hub/registration';
import { useConnection, useConnectionStatus } from '../../runtime/hooks';
import { ButtonListRow, ListRow, Section } from '../../ui';
import { openSignIn, useHubQuery } from '../controls';

async function fetchTvs(connection: ServerConnection): Promise<HubDevice[]> {
  const devices = await fetchDevices(connection);
  return devices.filter(({ integration, model }) => integration === 'mobile_app' && model?.endsWith(TV_MODEL_SUFFIX));
}

function describeTv({ model = '' }: HubDevice): string {
  return `Registered · ${model.slice(0, -TV_MODEL_SUFFIX.length)}`;
}

function TvRows(): ReactNode {
  const { serverId } = useConnection();
  const status = useConnectionStatus();
  const { data: tvs, error, refetch } = useHubQuery(['tvs'], fetchTvs);
  if (tvs?.length === 0) {
    return <ListRow icon="television" title="No TV yet" subtitle="Install this app on an Android TV and sign in." />;
  }
  if (tvs) {
    return tvs.map((tv) => (
      <ListRow key={tv.id} icon="television" tone="media" title={tv.name} subtitle={describeTv(tv)} />
    ));
  }
  if (status.state === 'offline') {
    return <ListRow icon="cloud-off-outline" title="Your hub is offline" subtitle="Your TVs appear when it is back." />;
  }
  if (!canControl(status)) {
    return (
      <ButtonListRow
        icon="account-lock-outline"
        title="You are signed out"
        subtitle="Sign in to see your TVs."
        button={{ label: 'Sign in', onPress: () => openSignIn(serverId) }}
      />
    );
  }
  if (!error) return <ListRow icon="television" title="Checking…" subtitle="Asking your hub" />;
  return (
    <ButtonListRow
      icon="alert-circle-outline"
      tone="alert"
      title="Couldn't load your TVs"
      subtitle={getErrorMessage(error)}
      button={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

export function TvSection(): ReactNode {
  return (
    <Section
      title="TV"
      footnote="Each TV connects to your hub by itself and has its own favourites. Your hub lists it, but can't tell whether it is on."
    >
      <TvRows />
    </Section>
  );
}
