import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Binding, selectBindings } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { useObservable } from '../../runtime/hooks';
import { Button, EmptyState, Screen, Section, useOverlays } from '../../ui';
import { BindingRow, useDeleteBinding, validateLabel } from '../bindings';
import { ConnectionBanner, ServerScope } from '../controls';
import { NfcNotice, useNfcState } from './nfc-notice';
import { useTagWriter } from './write-sheet';

function TagRow({ tag }: { tag: Binding }): ReactNode {
  const { bindings } = useRuntime();
  const { askText, runReportingErrors, showMenu } = useOverlays();
  const deleteBinding = useDeleteBinding();
  const writeTag = useTagWriter();
  const openEditor = (): void => router.push(`/tags/${tag.id}`);

  async function renameTag(): Promise<void> {
    const label = await askText({
      title: 'Rename tag',
      label: 'Label',
      confirmLabel: 'Rename',
      initialValue: tag.label,
      validate: validateLabel,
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

  return <BindingRow binding={tag} onPress={openEditor} onShowOptions={showOptions} />;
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
