import type { ReactNode } from 'react';
import { formatAttributeValue, getStringAttribute, getStringListAttribute, hasFeature } from '../../../entities';
import { ListRow, Surface, useOverlays } from '../../../ui';
import { useDetail } from '../detail-context';

export interface Option {
  label: string;
  isSelected: boolean;
  onSelect(): void;
}

/** A choice among the values of a list attribute. */
export interface AttributeChoice {
  /** The attribute that lists the values. */
  listName: string;
  /** The attribute that holds the current value. */
  valueName: string;
  service: string;
  /** The service's field. `valueName` by default. */
  fieldName?: string;
  /** The bit of `supported_features` without which there are no options. */
  feature: number;
}

export function useAttributeOptions({ listName, valueName, service, fieldName, feature }: AttributeChoice): Option[] {
  const { entity, home, callService } = useDetail();
  const values = hasFeature(entity, feature) ? getStringListAttribute(entity, listName) : [];
  return values.map((value) => ({
    label: formatAttributeValue(entity, listName, value, home),
    isSelected: value === getStringAttribute(entity, valueName),
    onSelect: () => void callService(service, { [fieldName ?? valueName]: value }),
  }));
}

export function useOptionMenu(title: string, options: readonly Option[]): () => void {
  const { showMenu } = useOverlays();
  return () =>
    showMenu(
      title,
      options.map(({ label, isSelected, onSelect }) => ({ title: label, isSelected, onPress: onSelect })),
    );
}

interface RowProps {
  title: string;
  icon: string;
}

/** Shows the selected option, and opens a menu of all. Renders nothing without options. */
export function OptionRow({ title, icon, options }: RowProps & { options: readonly Option[] }): ReactNode {
  const { isDisabled } = useDetail();
  const openMenu = useOptionMenu(title, options);
  if (options.length === 0) return null;
  const subtitle = options.find(({ isSelected }) => isSelected)?.label ?? 'None';
  return (
    <Surface>
      <ListRow title={title} subtitle={subtitle} icon={icon} hasChevron isDisabled={isDisabled} onPress={openMenu} />
    </Surface>
  );
}

export function AttributeOptionRow({ title, icon, ...choice }: RowProps & AttributeChoice): ReactNode {
  return <OptionRow title={title} icon={icon} options={useAttributeOptions(choice)} />;
}
