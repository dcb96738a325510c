import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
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
    <ScrollView role="complementary" aria-label="Device panel" contentContainerStyle={{ padding: 20, gap: 12 }}>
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
