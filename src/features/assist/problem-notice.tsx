import type { ReactNode } from 'react';
import { Notice } from '../../ui';
import { PermissionHint } from '../permissions';
import type { ConversationProblem } from './conversation-state';

export function ProblemNotice({ problem }: { problem: ConversationProblem }): ReactNode {
  switch (problem.kind) {
    case 'microphoneDenied':
      return (
        <PermissionHint
          icon="microphone-off"
          title="The microphone is not allowed"
          message="Allow it in the system settings, or type instead."
        />
      );
    case 'microphoneBusy':
      return (
        <Notice
          kind="warning"
          icon="microphone-off"
          title="Couldn't use the microphone"
          message="Another app may be using it. Try again, or type instead."
        />
      );
    case 'noSpeechEngine':
      return (
        <Notice
          icon="keyboard-outline"
          title="This assistant can't listen"
          message="Type instead, or add speech-to-text under Voice assistants on your hub."
        />
      );
    case 'nothingHeard':
      return (
        <Notice
          kind="warning"
          icon="ear-hearing-off"
          title="Nothing heard"
          message="Keep the button held while you speak."
        />
      );
    case 'failed':
      return (
        <Notice kind="error" icon="alert-circle-outline" title="Assist couldn't answer" message={problem.message} />
      );
  }
}
