import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createServiceCall, getServiceLabel, getStringAttribute } from '../../../entities';
import { DISABLED_STYLE, Icon, Text, Touchable, useTheme } from '../../../ui';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Halo, Hero, StateHeader, useRelativeTime } from '../controls/hero';
import { LargeSwitch } from '../controls/large-switch';
import { useDetail } from '../detail-context';

/** Returns `<verb> 5 min ago`, or `Not <verb> yet` when `timestamp` is not a time. */
function useLastUse(verb: string, timestamp: string | null): string {
  const timeMs = Date.parse(timestamp ?? '');
  const relativeTime = useRelativeTime(timeMs);
  return Number.isNaN(timeMs) ? `Not ${verb} yet` : `Last ${verb} ${relativeTime}`;
}

function LargeButton({ service, caption }: { service: string; caption: string }): ReactNode {
  const { colors, outline } = useTheme();
  const { entity, presentation, isDisabled, runCall } = useDetail();
  const call = createServiceCall(entity.entityId, service);
  const label = getServiceLabel(call);
  return (
    <Hero>
      <Halo size={260} color={colors.primaryContainer}>
        <Touchable
          aria-label={label}
          disabled={isDisabled}
          onPress={() => void runCall(call)}
          style={[styles.button, { backgroundColor: colors.primary }, outline, isDisabled && DISABLED_STYLE]}
        >
          <Icon name={presentation.icon} size={64} color={colors.onPrimary} />
          <Text variant="appBar" color={colors.onPrimary} maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Touchable>
      </Halo>
      <Text isSecondary isCentered aria-live="polite">
        {presentation.isAvailable ? caption : presentation.stateLabel}
      </Text>
    </Hero>
  );
}

export function SceneControls(): ReactNode {
  return <LargeButton service="turn_on" caption={useLastUse('activated', useDetail().entity.state)} />;
}

export function ButtonControls(): ReactNode {
  return <LargeButton service="press" caption={useLastUse('pressed', useDetail().entity.state)} />;
}

export function ScriptControls(): ReactNode {
  const { entity } = useDetail();
  const lastRun = useLastUse('run', getStringAttribute(entity, 'last_triggered'));
  const isRunning = entity.state === 'on';
  return <LargeButton service={isRunning ? 'turn_off' : 'turn_on'} caption={isRunning ? 'Running' : lastRun} />;
}

export function AutomationControls(): ReactNode {
  const { entity, callService } = useDetail();
  const isOn = entity.state === 'on';
  return (
    <Hero>
      <StateHeader caption={useLastUse('run', getStringAttribute(entity, 'last_triggered'))} />
      <LargeSwitch label="Enabled" isOn={isOn} onToggle={() => void callService(isOn ? 'turn_off' : 'turn_on')} />
      <ActionRow>
        <ServiceButton service="trigger" icon="play" label="Run now" />
      </ActionRow>
    </Hero>
  );
}

const styles = StyleSheet.create({
  button: { width: 200, height: 200, borderRadius: 100, gap: 8, alignItems: 'center', justifyContent: 'center' },
});
