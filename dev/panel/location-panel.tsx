import type { ReactNode } from 'react';
import { useObservable } from '../../src/runtime/hooks';
import { Chip } from '../../src/ui';
import { FAKE_POSITIONS } from '../fake-platform/location';
import { PanelGroup, type PanelProps } from './panel-controls';

const POSITION_OPTIONS = [
  { label: 'At home', coordinates: FAKE_POSITIONS.home },
  { label: 'At work', coordinates: FAKE_POSITIONS.work },
  { label: 'Elsewhere', coordinates: FAKE_POSITIONS.away },
];

export function LocationPanel({ platform: { location } }: PanelProps): ReactNode {
  const position = useObservable(location.position);
  const isSwitchedOn = useObservable(location.isSwitchedOn);
  return (
    <PanelGroup title="Position">
      {POSITION_OPTIONS.map(({ label, coordinates }) => (
        <Chip
          key={label}
          label={label}
          isSelected={coordinates.latitude === position?.latitude}
          onPress={() => void location.moveTo(coordinates)}
        />
      ))}
      <Chip label="GPS on" isSelected={isSwitchedOn} onPress={() => location.isSwitchedOn.set(!isSwitchedOn)} />
    </PanelGroup>
  );
}
