import { type ReactNode, useEffect, useState } from 'react';
import { useObservable } from '../../src/runtime/hooks';
import { Button, Chip, Text } from '../../src/ui';
import { FAKE_NETWORKS } from '../fake-platform/core';
import { PERMISSION_NAMES } from '../fake-platform/permissions';
import { FAKE_EXTERNAL_URL } from '../preview/preview-handle';
import { PanelGroup, type PanelProps } from './panel-controls';

const NETWORK_OPTIONS = [
  { label: 'Home Wi-Fi', network: FAKE_NETWORKS.homeWifi },
  { label: 'Other Wi-Fi', network: FAKE_NETWORKS.otherWifi },
  { label: 'Unnamed Wi-Fi', network: FAKE_NETWORKS.unnamedWifi },
  { label: 'VPN', network: FAKE_NETWORKS.vpn },
  { label: 'Mobile data', network: FAKE_NETWORKS.mobileData },
  { label: 'No network', network: FAKE_NETWORKS.none },
];

const PERMISSION_LABELS: Record<(typeof PERMISSION_NAMES)[number], string> = {
  localNetwork: 'Local network',
  location: 'Location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
  activityRecognition: 'Physical activity',
  microphone: 'Microphone',
};

function resetDevice(): void {
  localStorage.clear();
  window.location.assign('/');
}

export function CorePanel({ platform, runtime, setFontScale }: PanelProps): ReactNode {
  const { network, permissions, isForeground, device } = platform;
  const { networkId } = useObservable(network);
  const grantedNames = useObservable(permissions.grantedNames);
  const isVisible = useObservable(isForeground);
  const isLocked = useObservable(device.isKeyguardShowing);
  const lastOpenedUrl = useObservable(device.openedUrls).at(-1);
  const deniesPrompts = useObservable(permissions.deniesPrompts);
  const [hasLargeFont, setLargeFont] = useState(false);
  useEffect(() => setFontScale(hasLargeFont ? 2 : 1), [setFontScale, hasLargeFont]);
  return (
    <>
      <PanelGroup title="Network" footnote={`To try remote access, enter ${FAKE_EXTERNAL_URL} as the external URL.`}>
        {NETWORK_OPTIONS.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.network.networkId === networkId}
            onPress={() => network.set(option.network)}
          />
        ))}
      </PanelGroup>
      <PanelGroup title="Permissions" footnote="When the app asks, the prompt is accepted unless Deny prompts is on.">
        {PERMISSION_NAMES.map((name) => {
          const isGranted = grantedNames.includes(name);
          return (
            <Chip
              key={name}
              label={PERMISSION_LABELS[name]}
              isSelected={isGranted}
              onPress={() => permissions.setGranted(name, !isGranted)}
            />
          );
        })}
        <Chip
          label="Deny prompts"
          icon="cancel"
          isSelected={deniesPrompts}
          onPress={() => permissions.deniesPrompts.set(!deniesPrompts)}
        />
      </PanelGroup>
      <PanelGroup title="Device">
        <Chip label="App in foreground" isSelected={isVisible} onPress={() => isForeground.set(!isVisible)} />
        <Chip label="Screen locked" isSelected={isLocked} onPress={() => device.isKeyguardShowing.set(!isLocked)} />
        <Chip label="200 % font size" isSelected={hasLargeFont} onPress={() => setLargeFont(!hasLargeFont)} />
        <Button
          variant="neutral"
          label="Erase device"
          onPress={() => {
            runtime.stop();
            resetDevice();
          }}
        />
        {lastOpenedUrl && <Text variant="state">Opened in the browser: {lastOpenedUrl}</Text>}
      </PanelGroup>
    </>
  );
}
