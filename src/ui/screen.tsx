import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { FocusGroup, FocusScopeProvider } from './focus';
import { useLayout } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

/** The app bar does not scroll, so it must leave room for the content. */
const MAX_APP_BAR_FONT_SCALE = 1.4;

/** Goes back, or home when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and no back button. */
  kind?: 'stack' | 'tab';
  actions?: ReactNode;
  onBack?(): void;
}

export function AppBar({ title, subtitle, kind = 'stack', actions, onBack = navigateBack }: AppBarProps): ReactNode {
  return (
    <View style={[styles.appBar, kind === 'tab' && styles.tabAppBar]}>
      {kind === 'stack' && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={[styles.fill, !actions && styles.titleWithoutActions]}>
        <Text
          variant={kind === 'tab' ? 'title' : 'appBar'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_APP_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="state" isSecondary numberOfLines={1} maxFontSizeMultiplier={MAX_APP_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

export interface ScreenProps extends AppBarProps {
  /** False when `children` scroll by themselves, as a list does. They then get no padding. */
  isScrollable?: boolean;
  /** Lifts the limit on the width, for a grid. */
  isFullWidth?: boolean;
  /** Stays above the keyboard and the system bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page with an app bar, clear of the system bars and the keyboard. */
export function Screen({ isScrollable = true, isFullWidth, footer, children, ...appBar }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  const isTab = appBar.kind === 'tab';
  // The rail covers the left inset, and the bottom bar the bottom one.
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: isTab && hasRail ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab && !hasRail ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.page }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !isFullWidth && styles.column]}>
        <FocusScopeProvider>
          <FocusGroup priority="fallback">
            <AppBar {...appBar} />
          </FocusGroup>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </FocusScopeProvider>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  appBar: {
    minHeight: 64,
    paddingHorizontal: 4,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  titleWithoutActions: { paddingEnd: 12 },
  tabAppBar: { minHeight: 72, paddingStart: 20 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.margin,
    paddingTop: 4,
    paddingBottom: 24,
    gap: SPACING.sectionGap,
  },
  footer: { padding: SPACING.margin, paddingTop: SPACING.gap, gap: SPACING.gap },
});
