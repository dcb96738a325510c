import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { createBindingRequest } from '../../actions/binding';
import { useRuntime } from '../../runtime/context';
import { useEntity, useSelector } from '../../runtime/hooks';
import { EmptyState, IconCircle, ListRow, navigateBack, Screen, Surface } from '../../ui';
import { BindingForm, describeBinding, type SubmitAction } from '../bindings';
import type { BindingDraft, BindingItem } from '../bindings/service';
import { ServerScope } from '../controls';
import { ConfirmationRequest } from '../links';
import { NfcNotice } from './nfc-notice';
import { useTagWriter } from './write-sheet';

function TagPreview({ item, draft }: { item: BindingItem; draft: BindingDraft }): ReactNode {
  const entity = useEntity(draft.entityId);
  return (
    <>
      <NfcNotice />
      <Surface style={{ paddingVertical: 12 }}>
        <ListRow
          icon="nfc-variant"
          tone="primary"
          title={item.label}
          subtitle={entity ? describeBinding(draft, entity) : item.stateText}
          trailing={entity && <IconCircle name={item.icon} tone={item.tone} />}
        />
      </Surface>
    </>
  );
}

const TAG_FORM_PROPS = {
  kind: 'nfcTag',
  renderPreview: (item: BindingItem, draft: BindingDraft) => <TagPreview item={item} draft={draft} />,
} as const;

/** With `tagId`, the tag already holds an id and is only given an action. */
export function NewTagScreen(): ReactNode {
  const { tagId } = useLocalSearchParams<{ tagId?: string }>();
  const { nfc, platform } = useRuntime();
  const writeTag = useTagWriter();
  const [scannedId] = useState(() => (tagId ? nfc.getFreeId(String(tagId)) : null));
  const [id] = useState(() => scannedId ?? platform.crypto.createUuid());

  const submitAction: SubmitAction = {
    ...(scannedId ? { label: 'Save' } : { label: 'Write tag', icon: 'cellphone-nfc' }),
    async onSubmit(draft) {
      if (!scannedId && !(await writeTag(id))) return false;
      nfc.create(id, draft);
      return true;
    },
  };
  return (
    <ServerScope>
      <BindingForm
        {...TAG_FORM_PROPS}
        title={scannedId ? 'Set up tag' : 'New tag'}
        submitActions={[submitAction]}
        onSaved={() => router.dismissTo('/tags')}
      />
    </ServerScope>
  );
}

export function EditTagScreen(): ReactNode {
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const { bindings, nfc } = useRuntime();
  const tag = useSelector(bindings, () => nfc.find(bindingId));
  if (!tag) {
    return (
      <Screen title="Tag">
        <EmptyState
          icon="nfc-variant-off"
          title="Tag not found"
          message="It has been deleted."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  const onSubmit = (draft: BindingDraft): boolean => {
    bindings.update(tag.id, draft);
    return true;
  };
  return (
    <ServerScope serverId={tag.serverId}>
      <BindingForm
        {...TAG_FORM_PROPS}
        key={tag.id}
        title="Edit tag"
        saved={tag}
        submitActions={[{ label: 'Save', onSubmit }]}
      />
    </ServerScope>
  );
}

/** An unknown tag, or a tag's URI that arrived as a link. A link proves no scan, so it always asks. */
export function TagLinkScreen(): ReactNode {
  const { tagId } = useLocalSearchParams<{ tagId: string }>();
  const tag = useRuntime().nfc.find(tagId);
  if (tag) {
    const originText = `A link to the tag "${tag.label}" opened this.`;
    return <ConfirmationRequest key={tag.id} request={createBindingRequest(tag, 'nfc')} originText={originText} />;
  }
  return (
    <Screen title="NFC tag">
      <EmptyState
        icon="nfc-search-variant"
        satelliteIcons={['lightbulb', 'coffee', 'lock', 'garage']}
        title="Tag not set up"
        message="This tag has no action on this phone yet."
        action={{ label: 'Set up', onPress: () => router.replace({ pathname: '/tags/new', params: { tagId } }) }}
      />
    </Screen>
  );
}
