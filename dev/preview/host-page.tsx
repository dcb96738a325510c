import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SegmentedControl, ThemeProvider } from '../../src/ui';
import { DevicePanel } from '../panel/device-panel';
import { IS_TV_KEY, PHONE_WINDOW_NAME, type PreviewHandle, READY_MESSAGE } from './preview-handle';

const DEVICE_SIZES = {
  Phone: { width: 412, height: 860 },
  Tablet: { width: 1024, height: 720 },
  TV: { width: 960, height: 540 },
};
type DeviceKind = keyof typeof DEVICE_SIZES;
const DEVICE_OPTIONS = (['Phone', 'Tablet', 'TV'] as const).map((value) => ({ value, label: value }));

/** The app in a frame of a device's size, beside the panel that drives the fake device. */
export function HostPage(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [handle, setHandle] = useState<PreviewHandle>();
  const [deviceKind, setDeviceKind] = useState<DeviceKind>(localStorage.getItem(IS_TV_KEY) === 'true' ? 'TV' : 'Phone');

  useEffect(() => {
    const receiveMessage = ({ data }: MessageEvent): void => {
      if (data === READY_MESSAGE) setHandle(frameRef.current?.contentWindow?.preview);
    };
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);

  function selectDevice(kind: DeviceKind): void {
    localStorage.setItem(IS_TV_KEY, String(kind === 'TV'));
    setDeviceKind(kind);
  }

  return (
    <ThemeProvider isDark={false} isHighContrast={false} isTv={false}>
      <View style={{ flex: 1, flexDirection: 'row', backgroundColor: '#D0D4DA' }}>
        <ScrollView contentContainerStyle={{ alignItems: 'center', padding: 20, gap: 16 }}>
          <SegmentedControl label="Device" options={DEVICE_OPTIONS} value={deviceKind} onChange={selectDevice} />
          <iframe
            key={deviceKind}
            ref={frameRef}
            name={PHONE_WINDOW_NAME}
            title="App"
            src={window.location.href}
            style={{
              ...DEVICE_SIZES[deviceKind],
              maxHeight: 'calc(100vh - 120px)',
              flexShrink: 0,
              border: '8px solid #15191E',
              borderRadius: 32,
            }}
          />
        </ScrollView>
        <View style={{ width: 400 }}>{handle && <DevicePanel {...handle} />}</View>
      </View>
    </ThemeProvider>
  );
}
