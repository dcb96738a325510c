import type { ReactNode } from 'react';
import { formatState, getStringListAttribute } from '../../../entities';
import { ListRow } from '../../../ui';
import { ListCard } from '../controls/cards';
import { OptionRow } from '../controls/option-row';
import { useDetail } from '../detail-context';
import { GenericControls } from './generic';

/** A longer list opens as a menu, so that it does not push the history off the screen. */
const MAX_INLINE_OPTION_COUNT = 8;

export function SelectControls(): ReactNode {
  const { entity, home, isDisabled, callService } = useDetail();
  const options = getStringListAttribute(entity, 'options').map((option) => ({
    label: formatState(entity, option, home),
    isSelected: option === entity.state,
    onSelect: () => void callService('select_option', { option }),
  }));
  const isInline = options.length > 0 && options.length <= MAX_INLINE_OPTION_COUNT;
  return (
    <>
      <GenericControls />
      {isInline ? (
        <ListCard title="Options">
          {options.map(({ label, isSelected, onSelect }, index) => (
            <ListRow key={index} title={label} isSelected={isSelected} isDisabled={isDisabled} onPress={onSelect} />
          ))}
        </ListCard>
      ) : (
        <OptionRow title="Option" icon="format-list-bulleted" options={options} />
      )}
    </>
  );
}
