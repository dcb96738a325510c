import type { ReactNode } from 'react';
import { getNumberAttribute, getStringAttribute, isMissingState } from '../../../entities';
import { ValueForm } from '../controls/value-form';
import { useDetail } from '../detail-context';
import { parseTextInput } from '../input-parsing';
import { GenericControls } from './generic';

/** The hub's limit for any state. */
const MAX_STATE_LENGTH = 255;

export function TextControls(): ReactNode {
  const { entity, callService } = useDetail();
  const rules = {
    minLength: getNumberAttribute(entity, 'min') ?? 0,
    maxLength: getNumberAttribute(entity, 'max') ?? MAX_STATE_LENGTH,
    pattern: getStringAttribute(entity, 'pattern'),
    isPassword: getStringAttribute(entity, 'mode') === 'password',
  };
  const hasVisibleText = !rules.isPassword && !isMissingState(entity.state);
  return (
    <>
      <GenericControls />
      <ValueForm
        label={rules.isPassword ? 'New password' : 'Text'}
        hint={`Up to ${rules.maxLength} characters`}
        buttonLabel="Save"
        savedText={hasVisibleText ? entity.state : ''}
        secureTextEntry={rules.isPassword}
        autoCapitalize="none"
        parseInput={(text) => parseTextInput(text, rules)}
        onSubmit={(value) => callService('set_value', { value })}
      />
    </>
  );
}
