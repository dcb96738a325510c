import type { ReactNode } from 'react';
import { hasFeature } from '../../../entities';
import { Surface, SwitchRow, type SwitchRowProps } from '../../../ui';
import { useDetail } from '../detail-context';

export interface FeatureSwitchProps extends Omit<SwitchRowProps, 'isDisabled'> {
  /** The bit of `supported_features` without which nothing is rendered. */
  feature: number;
}

export function FeatureSwitch({ feature, ...row }: FeatureSwitchProps): ReactNode {
  const { entity, isDisabled } = useDetail();
  if (!hasFeature(entity, feature)) return null;
  return (
    <Surface>
      <SwitchRow {...row} isDisabled={isDisabled} />
    </Surface>
  );
}
