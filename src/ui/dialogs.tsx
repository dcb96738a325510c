import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { ListRow, type ListRowProps } from './list';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';
import { SPACING } from './tokens';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Makes the buttons of a `ButtonRow` share its width. */
export const EQUAL_BUTTON_STYLE = { flexGrow: 1, flexBasis: 130 } as const;

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttonRow}>{children}</View>;
}

export function ConfirmSheet({
  options,
  onClose,
}: {
  options: ConfirmOptions;
  onClose(isConfirmed?: true): void;
}): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
  return (
    <Sheet title={title} onDismiss={() => onClose()}>
      {message && <Text isSecondary>{message}</Text>}
      <ButtonRow>
        <Button isLarge variant="neutral" label={cancelLabel} onPress={() => onClose()} style={EQUAL_BUTTON_STYLE} />
        <Button
          isLarge
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => onClose(true)}
          style={EQUAL_BUTTON_STYLE}
        />
      </ButtonRow>
    </Sheet>
  );
}

export interface PromptOptions {
  title: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  isSecret?: boolean;
  /** Receives the trimmed text, and returns a message when it is not acceptable. */
  validate?(value: string): string | undefined;
}

export function PromptSheet({
  options,
  onClose,
}: {
  options: PromptOptions;
  onClose(value?: string): void;
}): ReactNode {
  const { title, label, confirmLabel, initialValue = '', isSecret, validate } = options;
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  function submit(): void {
    const message = validate?.(value.trim());
    if (message) setError(message);
    else onClose(value.trim());
  }

  return (
    <Sheet title={title} onDismiss={() => onClose()}>
      <TextField
        autoFocus
        label={label}
        value={value}
        error={error}
        secureTextEntry={isSecret}
        onChangeText={(text) => {
          setValue(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button isLarge label={confirmLabel} onPress={submit} />
    </Sheet>
  );
}

export type MenuItem = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isSelected' | 'isDisabled'> & {
  onPress(): void;
};

export function MenuSheet({ title, items, onClose }: { title: string; items: MenuItem[]; onClose(): void }): ReactNode {
  return (
    <Sheet title={title} isPadded={false} onDismiss={onClose}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
