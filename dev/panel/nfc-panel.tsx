import { type ReactNode, useState } from 'react';
import { selectBindings } from '../../src/actions/binding';
import { getTagRoute } from '../../src/features/links/service';
import type { CommandOutcome } from '../../src/platform/widgets';
import { useObservable } from '../../src/runtime/hooks';
import { Chip, Text } from '../../src/ui';
import { createFakeTag } from '../fake-platform/nfc';
import { PanelGroup, type PanelProps } from './panel-controls';

const NFC_STATES = ['on', 'off', 'blocked', 'missing'] as const;

function createTags() {
  return Object.entries({
    'Blank sticker': createFakeTag(),
    '46 bytes': createFakeTag({ capacityBytes: 46 }),
    '32 bytes': createFakeTag({ capacityBytes: 32 }),
    Unformatted: createFakeTag({ kind: 'unformatted' }),
    'Read-only': createFakeTag({ isWritable: false }),
    'Moves away': createFakeTag({ isLostDuringWrite: true }),
    'Bank card': createFakeTag({ kind: 'unsupported' }),
  });
}

export function NfcPanel({ platform: { nfc, crypto, isForeground }, runtime, navigate }: PanelProps): ReactNode {
  const [tags] = useState(createTags);
  const state = useObservable(nfc.state);
  const isWaiting = useObservable(nfc.reader) !== null;
  const { message } = useObservable(nfc.scans.lastOutcome);
  const savedTags = selectBindings(useObservable(runtime.bindings), 'nfcTag');

  function openRoute({ route }: CommandOutcome): void {
    if (route) navigate(route);
  }

  /** On a phone the state changes in the system's settings, so the app leaves the foreground and returns. */
  function setState(newState: typeof state): void {
    const wasForeground = isForeground.get();
    isForeground.set(false);
    nfc.state.set(newState);
    isForeground.set(wasForeground);
  }

  return (
    <>
      <PanelGroup title="NFC">
        {NFC_STATES.map((option) => (
          <Chip key={option} label={option} isSelected={option === state} onPress={() => setState(option)} />
        ))}
      </PanelGroup>
      <PanelGroup
        title="Hold a tag to the phone"
        footnote={isWaiting ? 'The app is waiting for a tag to write.' : 'A tag that has been written runs its action.'}
      >
        {tags.map(([label, tag]) => (
          <Chip key={label} label={label} icon="nfc-variant" onPress={() => void nfc.presentTag(tag).then(openRoute)} />
        ))}
      </PanelGroup>
      <PanelGroup title="Scan a saved tag">
        {savedTags.flatMap(({ id, label }) => [
          <Chip key={id} label={label} icon="cellphone-nfc" onPress={() => void nfc.scan(id).then(openRoute)} />,
          <Chip
            key={`${id}-link`}
            label={`${label} as a link`}
            icon="link"
            onPress={() => navigate(getTagRoute(id))}
          />,
        ])}
        <Chip label="Unknown tag" icon="help" onPress={() => void nfc.scan(crypto.createUuid()).then(openRoute)} />
        {message && <Text variant="state">Toast: {message}</Text>}
      </PanelGroup>
    </>
  );
}
