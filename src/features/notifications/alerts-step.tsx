import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../ui';

export interface AlertsStepProps {
  serverId: string;
  onDone(): void;
}

/** The body of registration's last step. */
export function AlertsStep({ onDone }: AlertsStepProps): ReactNode {
  return (
    <>
      <EmptyState icon="bell-ring" title="Get alerts from your home" message="They come straight from your hub." />
      <Button label="Not now" variant="text" onPress={onDone} />
    </>
  );
}
