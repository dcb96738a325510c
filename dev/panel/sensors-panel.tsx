import type { ReactNode } from 'react';
import { useObservable } from '../../src/runtime/hooks';
import { Chip } from '../../src/ui';
import { PanelGroup, type PanelProps } from './panel-controls';

const WINDOW_MS = 15 * 60_000;
const ALARM_DELAY_MS = 8 * 3_600_000;

export function SensorPanel({ platform: { sensors, scheduler } }: PanelProps): ReactNode {
  const state = useObservable(sensors.deviceState);
  const stepCount = useObservable(sensors.stepCount) ?? 0;
  const batteryLevel = state.batteryLevel ?? 0;
  const isCharging = state.chargerType !== 'none';

  function toggleCharger(): void {
    if (isCharging) sensors.update({ chargerType: 'none', batteryState: 'discharging' });
    else sensors.update({ chargerType: 'ac', batteryState: 'charging' });
  }

  function skipWindow(): void {
    scheduler.advance(WINDOW_MS);
    void sensors.periodicTask.run();
  }

  return (
    <PanelGroup title="Sensors" footnote={`Battery ${batteryLevel} %, ${stepCount} steps.`}>
      <Chip label="Battery −5 %" onPress={() => sensors.update({ batteryLevel: Math.max(0, batteryLevel - 5) })} />
      <Chip label="Battery +5 %" onPress={() => sensors.update({ batteryLevel: Math.min(100, batteryLevel + 5) })} />
      <Chip label="Charger" isSelected={isCharging} onPress={toggleCharger} />
      <Chip
        label="Power save"
        isSelected={state.isPowerSaveOn}
        onPress={() => sensors.update({ isPowerSaveOn: !state.isPowerSaveOn })}
      />
      <Chip
        label="Do not disturb"
        isSelected={state.doNotDisturb !== 'off'}
        onPress={() => sensors.update({ doNotDisturb: state.doNotDisturb === 'off' ? 'priority_only' : 'off' })}
      />
      <Chip
        label="Silent"
        isSelected={state.ringerMode === 'silent'}
        onPress={() => sensors.update({ ringerMode: state.ringerMode === 'silent' ? 'normal' : 'silent' })}
      />
      <Chip
        label="Screen on"
        isSelected={state.isScreenOn}
        onPress={() => sensors.update({ isScreenOn: !state.isScreenOn })}
      />
      <Chip
        label="Alarm"
        isSelected={state.nextAlarmMs !== null}
        onPress={() =>
          sensors.update({ nextAlarmMs: state.nextAlarmMs === null ? scheduler.getTimeMs() + ALARM_DELAY_MS : null })
        }
      />
      <Chip label="Walk 500 steps" onPress={() => sensors.stepCount.set(stepCount + 500)} />
      <Chip label="Skip 15 minutes" icon="fast-forward" onPress={skipWindow} />
    </PanelGroup>
  );
}
