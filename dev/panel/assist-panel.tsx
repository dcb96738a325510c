import type { ReactNode } from 'react';
import { useObservable } from '../../src/runtime/hooks';
import { Section, TextField } from '../../src/ui';
import type { PanelProps } from './panel-controls';

export function AssistPanel({ platform: { assist } }: PanelProps): ReactNode {
  const sentence = useObservable(assist.spokenSentence);
  return (
    <Section
      isPadded
      title="Microphone"
      footnote="The fake hub understands “turn on” and “turn off”. Leave this empty for silence."
    >
      <TextField label="What the microphone hears" value={sentence} onChangeText={assist.spokenSentence.set} />
    </Section>
  );
}
