import { type ReactNode, useState } from 'react';
import type { Confirmation } from '../../actions/action';
import { getServiceLabel } from '../../entities';
import { Button, ButtonRow, Keypad, TextField } from '../../ui';

export interface ConfirmationFormProps {
  confirmation: Confirmation;
  /** `code` is empty unless the hub needs one. */
  onConfirm(code: string): void;
  onCancel(): void;
}

/** The code entry, where one is needed, and the two buttons of a confirmation. */
export function ConfirmationForm({
  confirmation: { call, codeFormat },
  onConfirm,
  onCancel,
}: ConfirmationFormProps): ReactNode {
  const [code, setCode] = useState('');
  return (
    <>
      {codeFormat === 'number' && <Keypad code={code} onChange={setCode} />}
      {codeFormat === 'text' && (
        <TextField autoFocus secureTextEntry autoComplete="off" label="Code" value={code} onChangeText={setCode} />
      )}
      <ButtonRow>
        <Button isLarge isEqualWidth variant="neutral" label="Cancel" onPress={onCancel} />
        <Button
          isLarge
          isEqualWidth
          label={getServiceLabel(call)}
          isDisabled={codeFormat !== null && code === ''}
          onPress={() => onConfirm(code)}
        />
      </ButtonRow>
    </>
  );
}
