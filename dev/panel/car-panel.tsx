import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { getIconCodePoint } from '../../src/features/bindings/service';
import { useObservable } from '../../src/runtime/hooks';
import { Chip, DARK_PALETTE, FONTS, TYPE_SCALE } from '../../src/ui';
import type { FakeCarPlatform } from '../fake-platform/car';
import { PanelGroup, type PanelProps } from './panel-controls';
import { SurfaceButton, SurfaceMessage, useSurfaceSession } from './surface-preview';

const STATUS_TEXTS = {
  empty: 'No favourites yet. When you are parked, choose some in the app on your phone.',
  offline: 'Your hub is offline. Your favourites return as soon as it is back.',
  signedOut: 'You are signed out. When you are parked, sign in on your phone.',
  disabled: 'The app on your phone is not answering.',
};

const SECURITY_ENTRY = {
  label: 'Doors & security',
  stateText: 'Tap to show',
  iconCodePoint: getIconCodePoint('shield-lock'),
  fillColor: DARK_PALETTE.raised,
  contentColor: DARK_PALETTE.text,
};

function CarHeader({ title, onBack }: { title: string; onBack?: () => void }): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && (
        <Pressable role="button" aria-label="Back" style={styles.back} onPress={onBack}>
          <Text aria-hidden style={styles.backIcon}>
            {String.fromCodePoint(getIconCodePoint('arrow-left'))}
          </Text>
        </Pressable>
      )}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

function CarScreen({ car }: { car: FakeCarPlatform }): ReactNode {
  const snapshot = useObservable(car.snapshot);
  const { overlay, runItem } = useSurfaceSession(car);
  const [securityStep, setSecurityStep] = useState<'hidden' | 'asking' | 'shown'>('hidden');
  const hideSecurity = (): void => setSecurityStep('hidden');

  if (!snapshot) return <SurfaceMessage text="Loading…" />;
  if (snapshot.status !== 'ready') return <SurfaceMessage text={STATUS_TEXTS[snapshot.status]} />;
  if (overlay) return overlay;
  if (securityStep === 'asking') {
    const actions = [
      { label: 'Cancel', onPress: hideSecurity },
      { label: 'Show', isPrimary: true, onPress: () => setSecurityStep('shown') },
    ];
    return <SurfaceMessage text="Show your locks, covers and alarms?" actions={actions} />;
  }
  const showsSecurity = securityStep === 'shown';
  return (
    <>
      {showsSecurity ? (
        <CarHeader title={SECURITY_ENTRY.label} onBack={hideSecurity} />
      ) : (
        <CarHeader title="Favourites" />
      )}
      <View style={styles.grid}>
        {!showsSecurity && snapshot.items.some((item) => item.isSecurityDevice) && (
          <SurfaceButton item={SECURITY_ENTRY} style={styles.cell} onPress={() => setSecurityStep('asking')} />
        )}
        {snapshot.items
          .filter((item) => item.isSecurityDevice === showsSecurity)
          .map((item) => (
            <SurfaceButton
              key={item.id}
              item={item}
              style={styles.cell}
              onPress={item.hasAction ? () => runItem(item) : undefined}
            />
          ))}
      </View>
    </>
  );
}

export function CarPanel({ platform: { car } }: PanelProps): ReactNode {
  const isConnected = useObservable(car.isConnected);
  return (
    <PanelGroup title="Car" footnote="Drawn from the car's messages. Android Auto has its own look.">
      <Chip label="Connect the car" isSelected={isConnected} onPress={() => car.isConnected.set(!isConnected)} />
      {isConnected && (
        <View role="region" aria-label="Car screen" style={styles.screen}>
          <CarScreen car={car} />
        </View>
      )}
    </PanelGroup>
  );
}

const styles = StyleSheet.create({
  screen: { width: '100%', minHeight: 200, padding: 8, borderRadius: 16, backgroundColor: DARK_PALETTE.page },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 44, marginBottom: 4 },
  back: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  backIcon: { fontFamily: FONTS.icons, fontSize: 24, color: DARK_PALETTE.text },
  title: { ...TYPE_SCALE.name, paddingHorizontal: 10, color: DARK_PALETTE.text },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: { width: '32%', minHeight: 96, padding: 10, gap: 4, borderRadius: 14 },
});
