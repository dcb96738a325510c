import type { ReactNode } from 'react';
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { IconButton } from './button';
import { FocusRing, useTvFocus } from './focus';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, TYPE_SCALE } from './tokens';

type InputProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoComplete'
  | 'autoFocus'
  | 'secureTextEntry'
  | 'multiline'
  | 'returnKeyType'
>;

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isDisabled?: boolean;
}

/** A labelled input for use on a `Surface` or in a `Sheet`. */
export function TextField({ label, hint, error, isDisabled, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const focus = useTvFocus({ canRequest: false, hasAutoFocus: inputProps.autoFocus });
  return (
    <View style={styles.field}>
      <TextInput
        {...inputProps}
        mode="outlined"
        label={label}
        aria-label={label}
        error={!!error}
        disabled={isDisabled}
        onFocus={focus.onFocus}
        onBlur={(event) => {
          focus.onBlur();
          onBlur?.(event);
        }}
        outlineStyle={[styles.outline, focus.isFocused && [styles.focusedOutline, { borderColor: colors.text }]]}
      />
      {!!(error ?? hint) && (
        <Text
          variant="state"
          aria-live="polite"
          color={error ? colors.tones.alert.text : colors.secondaryText}
          style={styles.hint}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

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
      <NativeTextInput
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
        style={[styles.searchInput, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" color={colors.secondaryText} onPress={() => onChangeText('')} />
      )}
      {focus.isFocused && <FocusRing shape={styles.search} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  outline: { borderRadius: RADIUS.field },
  // Paper's floating label covers no wider border.
  focusedOutline: { borderWidth: 2.5 },
  hint: { paddingHorizontal: 16 },
  search: { flexDirection: 'row', alignItems: 'center', paddingStart: 16, gap: 10, borderRadius: RADIUS.pill },
  searchInput: {
    ...TYPE_SCALE.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
