import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../src/ui';
import { CorePanel } from './core-panel';
import type { PanelProps } from './panel-controls';
import { AssistPanel } from './assist-panel';
import { CarPanel } from './car-panel';
import { LocationPanel } from './location-panel';
import { NfcPanel } from './nfc-panel';
import { NotificationPanel } from './notifications-panel';
import { SensorPanel } from './sensors-panel';
import { SettingsPanel } from './settings-panel';
import { WatchPanel } from './watch-panel';
import { WidgetPanel } from './widgets-panel';

/** Drives the fake phone from outside the app's own UI. */
export function DevicePanel(props: PanelProps): ReactNode {
  return (
    <ScrollView role="complementary" aria-label="Device panel" contentContainerStyle={{ padding: 20, gap: 20 }}>
      <View style={{ paddingHorizontal: 4, gap: 4 }}>
        <Text variant="headline" role="heading">
          Device panel
        </Text>
        <Text isSecondary>
          These controls drive the fake phone. To start, press Add server, choose Home and log in as admin / admin.
        </Text>
      </View>
      <CorePanel {...props} />
      <NotificationPanel {...props} />
      <SensorPanel {...props} />
      <LocationPanel {...props} />
      <WidgetPanel {...props} />
      <NfcPanel {...props} />
      <AssistPanel {...props} />
      <SettingsPanel {...props} />
      <CarPanel {...props} />
      <WatchPanel {...props} />
    </ScrollView>
  );
}
