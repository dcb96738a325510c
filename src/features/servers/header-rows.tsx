import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, IconButton, ListRow, Sheet, useOverlays } from '../../ui';
import { headerFormSchema } from './server-form';

interface Header {
  name: string;
  value: string;
}

function HeaderSheet({ onClose }: { onClose(header?: Header): void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(headerFormSchema),
    defaultValues: { name: '', value: '' },
  });
  const submit = handleSubmit((header) => onClose(header));
  const inputProps = { control, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
  return (
    <Sheet title="Custom header" onDismiss={() => onClose()}>
      <FormField {...inputProps} autoFocus name="name" label="Header name" placeholder="CF-Access-Client-Id" />
      <FormField {...inputProps} name="value" label="Header value" onSubmitEditing={() => void submit()} />
      <Button isLarge label="Add" onPress={() => void submit()} />
    </Sheet>
  );
}

interface HeaderRowsProps {
  headers: Record<string, string>;
  onChange(headers: Record<string, string>): void;
}

/** Lists custom headers without their values, which are credentials. */
export function HeaderRows({ headers, onChange }: HeaderRowsProps): ReactNode {
  const { showSheet } = useOverlays();
  const omitHeader = (omittedName: string): Record<string, string> =>
    Object.fromEntries(Object.entries(headers).filter(([name]) => name.toLowerCase() !== omittedName.toLowerCase()));

  async function addHeader(): Promise<void> {
    const header = await showSheet<Header>((close) => <HeaderSheet onClose={close} />);
    if (header) onChange({ ...omitHeader(header.name), [header.name]: header.value });
  }

  return (
    <>
      {Object.keys(headers).map((name) => (
        <ListRow
          key={name}
          icon="key-outline"
          tone="primary"
          title={name}
          subtitle="Value hidden"
          trailing={<IconButton icon="close" label={`Remove ${name}`} onPress={() => onChange(omitHeader(name))} />}
        />
      ))}
      <ListRow
        icon="plus"
        title="Add a header"
        subtitle="For an access proxy. Sent over https only."
        onPress={() => void addHeader()}
      />
    </>
  );
}
