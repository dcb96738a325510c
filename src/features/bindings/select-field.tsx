import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, Icon, ListRow, RADIUS, Sheet, Text, Touchable, useOverlays, useTheme } from '../../ui';

/** The limit of a `TextField`. */
const MAX_FONT_SCALE = 1.5;

export interface SelectOption {
  id: string;
  label: string;
  description?: string;
}

/** Returns a function that shows `options` in a sheet, and resolves with the chosen id. */
export function useOptionPicker(): (
  title: string,
  options: SelectOption[],
  selectedId: string,
) => Promise<string | undefined> {
  const { showSheet } = useOverlays();
  return (title, options, selectedId) =>
    showSheet<string>((close) => (
      <Sheet title={title} isPadded={false} onDismiss={() => close()}>
        {options.map(({ id, label, description }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={description}
            isSelected={id === selectedId}
            onPress={() => close(id)}
          />
        ))}
      </Sheet>
    ));
}

export interface SelectFieldProps {
  label: string;
  valueText: string;
  error?: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ label, valueText, error, isDisabled, onPress }: SelectFieldProps): ReactNode {
  const { colors } = useTheme();
  const accentColor = error ? colors.tones.alert.text : colors.secondaryText;
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.field, { borderColor: accentColor }]}
      >
        <Text
          variant="caption"
          color={accentColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.label, { backgroundColor: colors.card }]}
        >
          {label}
        </Text>
        <Text isSecondary={isDisabled} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
          {valueText}
        </Text>
        {!isDisabled && <Icon name="menu-down" color={colors.secondaryText} />}
      </Touchable>
      {error && (
        <Text variant="state" aria-live="polite" color={accentColor} style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingTop: 6 },
  field: {
    minHeight: 50,
    paddingStart: 16,
    paddingEnd: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: {
    position: 'absolute',
    top: 0,
    start: 12,
    paddingHorizontal: 4,
    fontFamily: FONTS.regular,
    transform: [{ translateY: '-50%' }],
  },
  value: { flex: 1, fontSize: 16 },
  error: { paddingHorizontal: 16 },
});
