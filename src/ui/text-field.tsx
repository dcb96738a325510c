import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { FocusRing, useTvFocus } from './focus';
import { Text } from './text';
import { useTheme } from './theme';
import { DISABLED_STYLE, INPUT_STYLE, RADIUS, SPACING } from './tokens';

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

/** An input below its label, which wraps: the hub supplies labels of any length. For a `Surface` or a `Sheet`. */
export function TextField({ label, hint, error, isDisabled, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, outline } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setFocused] = useState(false);
  const tvFocus = useTvFocus({ canRequest: false, hasAutoFocus: inputProps.autoFocus });
  const hintColor = error ? colors.tones.alert.text : colors.secondaryText;
  const labelColor = isFocused && !error ? colors.primary : hintColor;
  const border: ViewStyle =
    isFocused || error
      ? { borderWidth: 2, borderColor: labelColor }
      : { borderWidth: 1, borderColor: labelColor, ...outline };

  return (
    <View style={styles.field}>
      {/* A tap on the label focuses the input. The input alone is a stop for TalkBack and the D-pad. */}
      <Pressable
        accessible={false}
        focusable={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={isDisabled && DISABLED_STYLE}
      >
        <View style={[StyleSheet.absoluteFill, styles.frame, border]} />
        <Text aria-hidden variant="caption" color={labelColor} style={styles.label}>
          {label}
        </Text>
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          editable={!isDisabled}
          aria-disabled={isDisabled}
          // At rest, a placeholder would look like an entered value.
          placeholder={isFocused ? inputProps.placeholder : undefined}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          onFocus={() => {
            setFocused(true);
            tvFocus.onFocus();
          }}
          onBlur={(event) => {
            setFocused(false);
            tvFocus.onBlur();
            onBlur?.(event);
          }}
          style={[INPUT_STYLE, styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }]}
        />
        {tvFocus.isFocused && <FocusRing shape={styles.frame} />}
      </Pressable>
      {!!(error ?? hint) && (
        <Text variant="state" aria-live="polite" color={hintColor} style={styles.hint}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: { borderRadius: RADIUS.field },
  // The label overlaps the input's top padding.
  label: { paddingHorizontal: SPACING.margin, paddingTop: 9, marginBottom: -11 },
  input: { paddingHorizontal: SPACING.margin, paddingVertical: 12 },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  hint: { paddingHorizontal: SPACING.margin },
});
