import { type ReactNode, useState } from 'react';
import { Button, ButtonRow } from './button';
import { ListRow, type ListRowProps } from './list';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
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
        <Button isLarge isEqualWidth variant="neutral" label={cancelLabel} onPress={() => onClose()} />
        <Button
          isLarge
          isEqualWidth
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => onClose(true)}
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
  const { title, label, confirmLabel, initialValue = '', validate } = options;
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
