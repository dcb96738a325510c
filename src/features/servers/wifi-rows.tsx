import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { IconButton, ListRow, useOverlays } from '../../ui';
import { validateSsid } from './server-form';

export function WifiRows({ ssids, onChange }: { ssids: string[]; onChange(ssids: string[]): void }): ReactNode {
  const { network, permissions } = useRuntime().platform;
  const { askText, showSnackbar } = useOverlays();
  const { type, ssid: currentSsid } = useObservable(network);
  const addSsid = (ssid: string): void => onChange([...new Set([...ssids, ssid])]);

  async function addCurrentSsid(): Promise<void> {
    if (currentSsid === null && !(await permissions.request('location'))) {
      const action = { label: 'Settings', onPress: () => void permissions.openSettings() };
      return showSnackbar('Android shows the Wi-Fi name only to apps with location access.', action);
    }
    const { ssid } = network.get();
    if (ssid === null) showSnackbar("Couldn't read the Wi-Fi name. Turn on location and try again, or type it.");
    else addSsid(ssid);
  }

  async function addTypedSsid(): Promise<void> {
    const ssid = await askText({
      title: 'Home Wi-Fi',
      label: 'Wi-Fi name',
      confirmLabel: 'Add',
      validate: validateSsid,
    });
    if (ssid) addSsid(ssid);
  }

  return (
    <>
      {ssids.map((ssid) => (
        <ListRow
          key={ssid}
          icon="wifi"
          tone="primary"
          title={ssid}
          subtitle={ssid === currentSsid ? 'Connected now' : undefined}
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${ssid}`}
              onPress={() => onChange(ssids.filter((other) => other !== ssid))}
            />
          }
        />
      ))}
      {type === 'wifi' && (currentSsid === null || !ssids.includes(currentSsid)) && (
        <ListRow
          icon="wifi-plus"
          title="Use current Wi-Fi"
          subtitle={currentSsid ?? 'Asks for location access to read its name'}
          onPress={() => void addCurrentSsid()}
        />
      )}
      <ListRow icon="plus" title="Type a Wi-Fi name" onPress={() => void addTypedSsid()} />
    </>
  );
}
