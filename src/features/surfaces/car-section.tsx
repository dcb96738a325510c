import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/context';
import { Section } from '../../ui';
import { NotIncludedRow, StatusRow, type StatusText } from './status-row';

function describeCarStatus(isConnected: boolean): StatusText {
  const subtitle = isConnected ? "Connected. Open this app on your car's screen." : 'Not connected';
  return { title: 'Android Auto', subtitle, isConnected };
}

export function CarSection(): ReactNode {
  const { car } = useRuntime().platform;
  if (!car.isIncluded) {
    return (
      <Section title="Car">
        <NotIncludedRow icon="car-off" productName="Android Auto" />
      </Section>
    );
  }
  return (
    <Section title="Car" footnote="Locks, covers and alarms appear only when you ask.">
      <StatusRow surfaceName="car" icon="car" readStatus={() => car.readIsConnected().then(describeCarStatus)} />
    </Section>
  );
}
