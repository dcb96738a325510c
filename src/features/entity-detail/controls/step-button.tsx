import type { ReactNode } from 'react';
import { IconButton, useTheme } from '../../../ui';
import type { Adjustment } from './use-adjustment';

export interface StepButtonProps {
  adjustment: Adjustment;
  direction: 1 | -1;
  isFilled?: boolean;
}

/** The alternative to a drag. It stays enabled at the end of the range, so that it keeps a D-pad's focus. */
export function StepButton({ adjustment, direction, isFilled }: StepButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={direction === 1 ? 'plus' : 'minus'}
      label={`${direction === 1 ? 'Increase' : 'Decrease'} ${adjustment.label.toLowerCase()}`}
      color={isFilled ? colors.text : colors.secondaryText}
      fill={isFilled ? colors.raised : undefined}
      isDisabled={adjustment.isDisabled}
      onPress={() => adjustment.stepValue(direction)}
    />
  );
}
