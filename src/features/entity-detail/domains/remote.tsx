import type { ReactNode } from 'react';
import { REMOTE_FEATURES } from '../../../entities';
import { AttributeOptionRow } from '../controls/option-row';
import { ValueForm } from '../controls/value-form';
import { useDetail } from '../detail-context';
import { parseRequiredText } from '../input-parsing';
import { SwitchControls } from './switch';

export function RemoteControls(): ReactNode {
  const { callService } = useDetail();
  return (
    <>
      <SwitchControls />
      <AttributeOptionRow
        title="Activity"
        icon="television-play"
        listName="activity_list"
        valueName="current_activity"
        service="turn_on"
        fieldName="activity"
        feature={REMOTE_FEATURES.activity}
      />
      <ValueForm
        label="Command"
        hint="A command that this device knows"
        autoCapitalize="none"
        buttonLabel="Send"
        parseInput={(text) => parseRequiredText(text, 'Type a command')}
        onSubmit={(command) => callService('send_command', { command })}
      />
    </>
  );
}
