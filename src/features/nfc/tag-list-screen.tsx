import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Binding, MAX_LABEL_LENGTH, selectBindings } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { Button, EmptyState, IconButton, Screen, Section, useOverlays, useTheme } from '../../ui';
import { BindingRow, useDeleteBinding } from '../bindings';
import { ConnectionBanner, ServerScope } from '../controls';
import { NfcNotice, useNfcState } from './nfc-notice';
import { useTagWriter } from './write-sheet';

function validateName(name: string): string | undefined {
  if (name === '') return 'Enter a name.';
  return name.length > MAX_LABEL_LENGTH ? `Use at most ${MAX_LABEL_LENGTH} characters.` : undefined;
}

function TagRow({ tag }: { tag: Binding }): ReactNode {
  const { bindings } = useRuntime();
  const { colors } = useTheme();
  const { askText, runReportingErrors, showMenu } = useOverlays();
  const deleteBinding = useDeleteBinding();
  const writeTag = useTagWriter();
  const openEditor = (): void => router.push(`/tags/${tag.id}`);

  async function renameTag(): Promise<void> {
    const label = await askText({
      title: 'Rename tag',
      label: 'Name',
      confirmLabel: 'Rename',
      initialValue: tag.label,
      validate: validateName,
    });
    if (label) await runReportingErrors(() => bindings.update(tag.id, { label }));
  }

  function showOptions(): void {
    showMenu(tag.label, [
      { title: 'Rename', icon: 'pencil-outline', onPress: () => void renameTag() },
      { title: 'Change action', icon: 'gesture-tap', onPress: openEditor },
      { title: 'Write to another tag', icon: 'cellphone-nfc', onPress: () => void writeTag(tag.id) },
      {
        title: 'Delete',
        icon: 'delete-outline',
        onPress: () => void deleteBinding(tag, 'Scanning it will show "Tag not set up".'),
      },
    ]);
  }

  return (
    <BindingRow
      binding={tag}
      onPress={openEditor}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${tag.label}`}
          color={colors.secondaryText}
          onPress={showOptions}
        />
      }
    />
  );
}

function TagList(): ReactNode {
  const tags = selectBindings(useObservable(useRuntime().bindings), 'nfcTag');
  const hasNfc = useNfcState() !== 'missing';
  return (
    <Screen
      title="NFC tags"
      footer={
        <Button
          isLarge
          icon="cellphone-nfc"
          label="Write tag"
          isDisabled={!hasNfc}
          onPress={() => router.push('/tags/new')}
        />
      }
    >
      <ConnectionBanner />
      <NfcNotice />
      {tags.length === 0 ? (
        <EmptyState
          icon="nfc-variant"
          satelliteIcons={['lightbulb', 'coffee', 'lock', 'garage']}
          title="No tags"
          message="Put an NFC sticker by the door or the bed, and hold your phone to it to run an action."
        />
      ) : (
        <Section footnote="Each scan also reaches your hub as a tag scan, which automations can use.">
          {tags.map((tag) => (
            <TagRow key={tag.id} tag={tag} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function TagListScreen(): ReactNode {
  return (
    <ServerScope>
      <TagList />
    </ServerScope>
  );
}
