import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { EmptyState, SheetDeferralContext, useTheme } from '../../ui';
import { useWindowSettings } from './use-window-settings';

function LockScreen(): ReactNode {
  const { platform, settings, log } = useRuntime();
  const { colors } = useTheme();
  const isForeground = useObservable(platform.isForeground);
  useEffect(() => {
    if (isForeground) settings.appLock.promptIfDue();
  }, [settings, isForeground]);

  const unlock = (): void => log.catchErrors('Unlocking the app', settings.appLock.unlock());
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
        <EmptyState
          icon="lock-outline"
          title="Home Companion is locked"
          message="Use your fingerprint, face or PIN."
          action={{ label: 'Unlock', icon: 'fingerprint', onPress: unlock }}
        />
      </ScrollView>
    </Modal>
  );
}

/** Covers the UI while the app is locked. Screens stay mounted behind it, so that no input is lost. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const isLocked = useObservable(useRuntime().settings.appLock.isLocked);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);
  useWindowSettings();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.fill, isLocked && styles.hidden]}>
        <SheetDeferralContext value={isLocked}>{wasUnlocked && children}</SheetDeferralContext>
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  content: { flexGrow: 1 },
});
