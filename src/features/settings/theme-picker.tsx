import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { useSelector } from '../../runtime/hooks';
import type { ThemePreference } from '../../storage/preferences';
import { createTheme, Icon, RADIUS, SPACING, Text, Touchable, useOverlays, useTheme } from '../../ui';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'highContrast', label: 'High contrast' },
];

/** One column of a miniature dashboard. */
function PreviewColumn({ theme, side }: { theme: ThemePreference; side: 'start' | 'end' }): ReactNode {
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = { system: side === 'end', light: false, dark: true, highContrast: isSystemDark }[theme];
  const { colors, outline } = createTheme({
    isDark,
    isHighContrast: theme === 'highContrast',
    isTv: false,
    hasLargeFont: false,
  });
  const { on, cool, secure } = colors.tones;
  const fills = side === 'start' ? [on.fill, colors.card, secure.fill] : [colors.card, cool.fill, colors.card];
  return (
    <View style={[styles.column, styles[side], { backgroundColor: colors.page }]}>
      <View style={[styles.titleBar, side === 'start' && { backgroundColor: colors.text }]} />
      {fills.map((backgroundColor, index) => (
        <View key={index} style={[styles.card, { backgroundColor }, outline]} />
      ))}
    </View>
  );
}

export function ThemePicker(): ReactNode {
  const { preferences } = useRuntime();
  const { runReportingErrors } = useOverlays();
  const { colors } = useTheme();
  const selectedTheme = useSelector(preferences, ({ theme }) => theme);
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map(({ value, label }) => {
        const isSelected = value === selectedTheme;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => void runReportingErrors(() => preferences.update({ theme: value }))}
            style={styles.option}
          >
            <View style={[styles.preview, { borderColor: isSelected ? colors.primary : colors.divider }]}>
              <PreviewColumn theme={value} side="start" />
              <PreviewColumn theme={value} side="end" />
              {isSelected && (
                <View style={[styles.badge, { backgroundColor: colors.primary }]}>
                  <Icon name="check" size={14} color={colors.onPrimary} />
                </View>
              )}
            </View>
            <Text variant="caption" isCentered isSecondary={!isSelected} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.margin, paddingTop: 10, paddingBottom: 8 },
  option: { flex: 1, gap: 6, borderRadius: RADIUS.field },
  preview: { height: 100, flexDirection: 'row', borderWidth: 2, borderRadius: RADIUS.field, overflow: 'hidden' },
  column: { flex: 1, paddingVertical: 8, gap: 4 },
  start: { paddingStart: 6, paddingEnd: 2 },
  end: { paddingStart: 2, paddingEnd: 6 },
  titleBar: { height: 5, marginBottom: 3, width: '80%', borderRadius: RADIUS.pill },
  card: { flex: 1, borderRadius: 6 },
  badge: { position: 'absolute', end: 4, bottom: 4, padding: 3, borderRadius: RADIUS.pill },
});
