import { Redirect, router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { Server } from '../../connection/server';
import { useRuntime } from '../../runtime/context';
import { Button, EmptyState, navigateBack, Screen, useOverlays } from '../../ui';
import { ServerScope } from '../controls';
import { findSavedHub, type HubTarget, type SavedHubTarget } from './find-hub';
import { resetNavigation } from './navigation';
import { discardSignIn, findDuplicateServer, type SignIn } from './sign-in';
import { signInAgain } from './sign-in-again';
import { SignInPage } from './sign-in-page';

function DuplicateServerPage({ server, target }: { server: Server; target: HubTarget }): ReactNode {
  const { serverRecords, servers } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const { urlKind, address } = target;

  async function saveUrl(): Promise<void> {
    const { name, internalUrl, externalUrl, isCloudEnabled, homeSsids } = serverRecords.getById(server.id) ?? server;
    const urls = urlKind === 'internal' ? { internalUrl: address.url } : { externalUrl: address.url };
    const settings = { name, internalUrl, externalUrl, isCloudEnabled, homeSsids, ...urls };
    const hasHeaders = Object.keys(address.headers).length > 0;
    const isSaved = await runReportingErrors(() =>
      hasHeaders
        ? servers.saveSettings(server.id, { ...settings, headers: address.headers })
        : serverRecords.update(server.id, urls),
    );
    if (isSaved) resetNavigation('/');
  }

  const footer = (
    <>
      <Button isLarge label={`Use as ${urlKind} URL`} onPress={() => void saveUrl()} />
      <Button variant="text" label="Keep its settings" onPress={() => resetNavigation('/')} />
    </>
  );
  return (
    <Screen title="Add server" subtitle={address.url} footer={footer}>
      <EmptyState
        icon="home-plus-outline"
        title="Already added"
        message={`This is the same hub as “${server.name}”. You can save this address as its ${urlKind} URL.`}
      />
    </Screen>
  );
}

function NewServerSignIn(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [target] = useState(runtime.servers.pendingTarget.get);
  const [duplicateServer, setDuplicateServer] = useState<Server>();
  if (!target) return <Redirect href="/servers/add" />;
  if (duplicateServer) return <DuplicateServerPage server={duplicateServer} target={target} />;

  async function handleSignIn(signIn: SignIn): Promise<void> {
    const savedServer = await findDuplicateServer(runtime, signIn);
    if (savedServer || !navigation.isFocused()) {
      discardSignIn(runtime, signIn);
      return setDuplicateServer(savedServer);
    }
    runtime.servers.pendingTarget.set(null);
    runtime.servers.pendingSignIn.set(signIn);
    router.replace('/servers/register');
  }

  // Before a registration exists, the user's choice of the URL is its verification.
  return <SignInPage findTarget={async () => ({ ...target, isVerified: true })} onSignIn={handleSignIn} />;
}

function SavedServerSignIn({ serverId }: { serverId: string }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();

  async function handleSignIn(signIn: SignIn, target: SavedHubTarget): Promise<void> {
    await signInAgain(runtime, serverId, signIn, target);
    if (navigation.isFocused()) navigateBack();
  }

  return <SignInPage findTarget={() => findSavedHub(runtime, serverId)} onSignIn={handleSignIn} />;
}

export function SignInScreen(): ReactNode {
  const { serverId } = useLocalSearchParams<{ serverId?: string }>();
  if (!serverId) return <NewServerSignIn />;
  return (
    <ServerScope serverId={serverId}>
      <SavedServerSignIn serverId={serverId} />
    </ServerScope>
  );
}
