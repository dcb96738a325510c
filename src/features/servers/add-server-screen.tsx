import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { hasErrorCode } from '../../common/app-error';
import { getErrorMessage } from '../../common/error-messages';
import type { Server } from '../../connection/server';
import { useRuntime } from '../../runtime/context';
import { Button, Notice, Screen, Section, SwitchRow, TextField, useOverlays } from '../../ui';
import type { DiscoveredHub } from './discovered-hubs';
import { DiscoverySection } from './discovery-section';
import { findHub, type HubSearch } from './find-hub';
import { HeaderRows } from './header-rows';
import { parseHubUrl } from './hub-url';
import { findServerByUrl } from './sign-in';

const TYPED_KEY = 'typed';

function describeSearchError(error: unknown, { origins }: HubSearch): string {
  return hasErrorCode(error, 'unreachable', 'timeout')
    ? `No hub answered at ${origins.join(' or ')}. Check the address, and that the hub is running.`
    : getErrorMessage(error);
}

export function AddServerScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const [text, setText] = useState('');
  const [isHomeAddress, setHomeAddress] = useState(false);
  const [headers, setHeaders] = useState<Record<string, string>>({});
  const [busyKey, setBusyKey] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ key: string; message: string } | null>(null);
  const url = parseHubUrl(text, isHomeAddress ? 'internal' : undefined);

  async function offerSavedServer({ id, name }: Server): Promise<void> {
    const options = {
      title: 'Already added',
      message: `This hub is saved as “${name}”.`,
      confirmLabel: 'Its settings',
    };
    if (await askConfirmation(options)) router.replace(`/servers/${id}`);
  }

  async function connect(key: string, search: HubSearch): Promise<void> {
    if (busyKey !== null) return;
    setFailure(null);
    setBusyKey(key);
    try {
      const target = await findHub(runtime, search);
      if (!navigation.isFocused()) return;
      const savedServer = findServerByUrl(runtime.serverRecords.get(), [target.address.url]);
      if (savedServer) return void offerSavedServer(savedServer);
      runtime.servers.pendingTarget.set(target);
      router.push('/servers/sign-in');
    } catch (error) {
      setFailure({ key, message: describeSearchError(error, search) });
    } finally {
      setBusyKey(null);
    }
  }

  function submitAddress(): void {
    if (url.isValid) return void connect(TYPED_KEY, { ...url, headers });
    const advice = parseHubUrl(text, 'internal').isValid ? ' If it only works at home, turn on “Home address”.' : '';
    setFailure({ key: TYPED_KEY, message: url.message + advice });
  }

  function selectHub({ key, origins }: DiscoveredHub): void {
    void connect(key, { origins, urlKind: 'internal', headers });
  }

  return (
    <Screen title="Add server">
      <DiscoverySection busyKey={busyKey} onSelect={selectHub} />
      {failure && failure.key !== TYPED_KEY && (
        <Notice kind="error" icon="alert-circle-outline" title="Couldn't connect" message={failure.message} />
      )}
      <Section title="Or enter its address" isPadded>
        <TextField
          label="Hub address"
          placeholder="homeassistant.local:8123"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={text}
          hint={url.isValid ? `Tries ${url.origins.join(', then ')}` : 'The address that opens your hub in a browser.'}
          error={failure?.key === TYPED_KEY ? failure.message : undefined}
          onChangeText={(newText) => {
            setText(newText);
            setFailure(null);
          }}
          onSubmitEditing={submitAddress}
        />
        <Button isLarge label="Connect" isBusy={busyKey === TYPED_KEY} onPress={submitAddress} />
      </Section>
      <Section title="Advanced">
        <SwitchRow
          icon="home-lock"
          title="Home address"
          subtitle="Save it as the internal URL, which may use http."
          isOn={isHomeAddress}
          onChange={(isOn) => {
            setHomeAddress(isOn);
            setFailure(null);
          }}
        />
        <HeaderRows headers={headers} onChange={setHeaders} />
      </Section>
    </Screen>
  );
}
