import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './button';
import { FocusRing, useTvFocus } from './focus';
import { Icon } from './icon';
import { useTheme } from './theme';
import { INPUT_STYLE, RADIUS } from './tokens';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { colors, outline } = useTheme();
  const focus = useTvFocus({ canRequest: false, hasAutoFocus: autoFocus });
  return (
    <View style={[styles.search, { backgroundColor: colors.raised }, outline]}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        onFocus={focus.onFocus}
        onBlur={focus.onBlur}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[INPUT_STYLE, styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" color={colors.secondaryText} onPress={() => onChangeText('')} />
      )}
      {focus.isFocused && <FocusRing shape={styles.search} />}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', paddingStart: 16, gap: 10, borderRadius: RADIUS.pill },
  input: { flex: 1 },
});
