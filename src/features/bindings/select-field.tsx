import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, RADIUS, Sheet, SPACING, Text, Touchable, useOverlays, useTheme } from '../../ui';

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
  const { colors, outline } = useTheme();
  const accentColor = error ? colors.tones.alert.text : colors.secondaryText;
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.field, { borderColor: accentColor }, error ? styles.invalidField : outline]}
      >
        <View style={styles.texts}>
          <Text variant="caption" color={accentColor}>
            {label}
          </Text>
          <Text isSecondary={isDisabled}>{valueText}</Text>
        </View>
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
  container: { gap: 4 },
  field: {
    paddingStart: SPACING.margin - 1,
    paddingEnd: 12,
    paddingTop: 8,
    paddingBottom: 12,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
  },
  invalidField: { borderWidth: 2 },
  texts: { flex: 1, gap: 2 },
  error: { paddingHorizontal: SPACING.margin },
});
