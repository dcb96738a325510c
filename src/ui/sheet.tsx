import { createContext, type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { FocusGroup, FocusScopeProvider } from './focus';
import { SheetSnackbarHost } from './snackbar-host';
import { Text } from './text';
import { useTheme } from './theme';
import { DURATION_MS, SPACING } from './tokens';

export interface SheetProps {
  title: string;
  onDismiss(): void;
  /** A tall sheet on the page colour, for `children` that scroll by themselves. */
  isTall?: boolean;
  /** False lets rows reach the edges. */
  isPadded?: boolean;
  children: ReactNode;
}

/** True while a modal, such as the app lock, must stay on top of every sheet. */
export const SheetDeferralContext = createContext(false);

function SheetModal({ title, onDismiss, isTall, isPadded = true, children }: SheetProps): ReactNode {
  const { colors, outline, isTv } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: isTall ? colors.page : colors.card, paddingBottom: isTv ? 0 : insets.bottom };
  const placement = isTv ? [styles.tvFrame, { marginVertical: insets.top }] : { marginTop: insets.top + 32 };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        {/* On Android, `accessible` alone makes a view focusable. */}
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, placement]}>
          <Animated.View
            entering={FadeInDown.duration(DURATION_MS.sheet)}
            style={[styles.sheet, isTv && styles.tvSheet, isTall && styles.fill, surface, outline]}
          >
            <FocusScopeProvider>
              <View style={styles.header}>
                <Text variant="appBar" role="heading" style={styles.fill}>
                  {title}
                </Text>
                <FocusGroup priority="fallback">
                  <IconButton icon="close" label="Close" color={colors.secondaryText} onPress={onDismiss} />
                </FocusGroup>
              </View>
              {isTall ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={isPadded ? styles.content : styles.rows}
                >
                  {children}
                </ScrollView>
              )}
            </FocusScopeProvider>
          </Animated.View>
        </KeyboardAvoidingView>
        <SheetSnackbarHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A modal bottom sheet, or a centred dialog on a TV, open while mounted. Android's back button dismisses it. */
export function Sheet(props: SheetProps): ReactNode {
  // The newest Modal is on top, so a new sheet waits. One that is open already stays, and keeps its input.
  const isDeferred = use(SheetDeferralContext);
  const [hasOpened, setHasOpened] = useState(!isDeferred);
  if (!isDeferred && !hasOpened) setHasOpened(true);
  return hasOpened && <SheetModal {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: { width: '100%', maxWidth: 560, flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  tvFrame: { justifyContent: 'center' },
  tvSheet: { borderRadius: 28, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 20,
    paddingEnd: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
  content: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20, gap: SPACING.margin },
  rows: { paddingHorizontal: 4, paddingBottom: SPACING.margin },
});
