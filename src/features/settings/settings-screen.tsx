import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isOnline } from '../../connection/connection-status';
import { useRuntime } from '../../runtime/context';
import { useConnectionStatus, useObservable, useSelector, useServer } from '../../runtime/hooks';
import { ListRow, type ListRowProps, Screen, Section, SwitchRow, Text, useOverlays } from '../../ui';
import { RegistrationBanner, STATUS_LABELS } from '../servers';
import { AppLockRows } from './app-lock-rows';
import { ThemePicker } from './theme-picker';

function LinkRow({
  path,
  ...row
}: Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'> & { path: string }): ReactNode {
  return <ListRow {...row} hasChevron onPress={() => router.push(path)} />;
}

function ServerSection(): ReactNode {
  const server = useServer();
  const status = useConnectionStatus();
  const serverCount = useSelector(useRuntime().serverRecords, (servers) => servers.length);
  if (!server) return null;
  return (
    <Section>
      <LinkRow
        path={`/servers/${server.id}`}
        icon={isOnline(status) ? 'home' : 'home-alert-outline'}
        tone={isOnline(status) ? 'primary' : 'transition'}
        title={server.name}
        subtitle={`${STATUS_LABELS[status.state]} · ${server.authState === 'signedIn' ? 'Addresses and account' : 'Sign in again'}`}
      />
      <LinkRow
        path="/servers"
        icon="swap-horizontal"
        title="Servers"
        subtitle={serverCount > 1 ? `Switch between ${serverCount} hubs` : 'Add another hub'}
      />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { platform, settings } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const { isScreenKeptOn } = useObservable(settings.deviceSettings);
  const { isTv, appVersion } = platform.device.info;
  return (
    <Screen kind="tab" title="Settings">
      <RegistrationBanner />
      <ServerSection />
      <Section title="Your home">
        <LinkRow
          path="/favourites"
          icon="star-outline"
          tone="on"
          title="Favourites"
          subtitle="For the car, watch and TV"
        />
        <LinkRow
          path="/devices"
          icon="devices"
          tone="cool"
          title="Devices"
          subtitle="Batteries, status and new devices"
        />
        <LinkRow path="/alerts" icon="bell-outline" tone="heat" title="Alerts" subtitle="Delivery and missed alerts" />
      </Section>
      <Section title="This device">
        {!isTv && (
          <>
            <LinkRow
              path="/sensors"
              icon="map-marker-outline"
              tone="secure"
              title="Sensors & location"
              subtitle="What your hub may know"
            />
            <LinkRow
              path="/widgets"
              icon="widgets-outline"
              tone="media"
              title="Widgets & tiles"
              subtitle="Home screen and quick settings"
            />
            <LinkRow
              path="/tags"
              icon="nfc-variant"
              tone="fan"
              title="NFC tags"
              subtitle="Tap a tag to run an action"
            />
          </>
        )}
        <LinkRow path="/surfaces" icon="car-outline" tone="cool" title="Car, watch & TV" subtitle="What is connected" />
      </Section>
      <Section title="Display">
        <ThemePicker />
        <SwitchRow
          icon="tablet-dashboard"
          title="Keep screen on"
          subtitle={isTv ? 'While the app is open' : 'While the app is open, as on a wall tablet'}
          isOn={isScreenKeptOn}
          onChange={(isOn) => void runReportingErrors(() => settings.deviceSettings.update({ isScreenKeptOn: isOn }))}
        />
      </Section>
      <Section title="Privacy & data">
        {!isTv && <AppLockRows />}
        <LinkRow path="/privacy" icon="shield-lock-outline" title="Privacy" subtitle="Where your data goes" />
        <LinkRow
          path="/backup"
          icon="archive-outline"
          title="Export & import"
          subtitle="Dashboards, widgets and tags as a file"
        />
        <LinkRow
          path="/connection-log"
          icon="text-box-outline"
          title="Connection log"
          subtitle="To share in a bug report"
        />
      </Section>
      <Text variant="state" isSecondary isCentered>
        Home Companion {appVersion}
        {'\n'}This is not the official Home Assistant app, and is not affiliated with its makers.
      </Text>
    </Screen>
  );
}
