import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, SPACING, Surface, TextField, type TextFieldProps, useDiscardGuard, useTheme } from '../../../ui';
import { useDetail } from '../detail-context';
import type { ParsedInput } from '../input-parsing';

export interface ValueFormProps<T> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'inputMode' | 'secureTextEntry' | 'autoCapitalize'
> {
  buttonLabel: string;
  /** Shown until the user types. */
  savedText?: string;
  parseInput(text: string): ParsedInput<T>;
  /** Resolves with whether the hub accepted `value`. After a failure, the text stays in the field. */
  onSubmit(value: T): Promise<boolean>;
}

/** One field with its button. */
export function ValueForm<T>({
  buttonLabel,
  savedText = '',
  parseInput,
  onSubmit,
  ...field
}: ValueFormProps<T>): ReactNode {
  const { hasLargeFont } = useTheme();
  const { isDisabled } = useDetail();
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);
  const text = draft ?? savedText;
  useDiscardGuard(text !== savedText && !isBusy);

  async function submitText(): Promise<void> {
    if (isBusy) return;
    const input = parseInput(text);
    if ('error' in input) return setError(input.error);
    setBusy(true);
    const isAccepted = await onSubmit(input.value);
    setBusy(false);
    // Text that was typed during the call stays.
    if (isAccepted) setDraft((currentDraft) => (currentDraft === text ? null : currentDraft));
  }

  return (
    <Surface isPadded style={!hasLargeFont && styles.row}>
      <View style={!hasLargeFont && styles.field}>
        <TextField
          {...field}
          value={text}
          error={error}
          isDisabled={isDisabled}
          returnKeyType="done"
          onChangeText={(newText) => {
            setDraft(newText);
            setError(undefined);
          }}
          onSubmitEditing={() => void submitText()}
        />
      </View>
      <Button
        style={!hasLargeFont && styles.button}
        variant="tonal"
        label={buttonLabel}
        isBusy={isBusy}
        // An untouched password field is empty, and saving it would erase the password.
        isDisabled={isDisabled || (field.secureTextEntry && draft === null)}
        onPress={() => void submitText()}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  field: { flex: 1 },
  // Centres the button on the input, whatever hint or error is below that.
  button: { marginTop: 7 },
});
