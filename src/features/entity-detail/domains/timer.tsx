import type { ReactNode } from 'react';
import { formatDuration, getStringAttribute, parseDuration } from '../../../entities';
import { useNowMs } from '../../../runtime/hooks';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { DialFace } from '../controls/dial';
import { DialReadout } from '../controls/dial-readout';
import { Hero } from '../controls/hero';
import { ValueForm } from '../controls/value-form';
import { useDetail } from '../detail-context';
import { parseNumberInput } from '../input-parsing';
import { formatClock, getTimerRemainder } from './playback-time';

function Countdown(): ReactNode {
  const { entity, presentation } = useDetail();
  const { tone, stateLabel, summary } = presentation;
  const duration = parseDuration(getStringAttribute(entity, 'duration')) ?? 0;
  const remainder = getTimerRemainder(entity, useNowMs(1_000));
  return (
    <DialFace tone={tone} progress={duration > 0 ? Math.min(1, remainder / duration) : 0}>
      <DialReadout
        status={stateLabel}
        tone={tone}
        value={formatClock(remainder)}
        caption={entity.state === 'active' ? summary : `of ${formatDuration(duration)}`}
      />
    </DialFace>
  );
}

export function TimerControls(): ReactNode {
  const { entity, home, callService } = useDetail();
  const isIdle = entity.state === 'idle';
  return (
    <>
      <Countdown />
      <Hero>
        <ActionRow>
          {entity.state === 'active' ? (
            <ServiceButton service="pause" icon="pause" variant="filled" />
          ) : (
            <ServiceButton service="start" icon="play" variant="filled" label={isIdle ? 'Start' : 'Resume'} />
          )}
          <ServiceButton service="cancel" icon="close" isDisabled={isIdle} />
          <ServiceButton service="finish" icon="flag-checkered" isDisabled={isIdle} />
        </ActionRow>
      </Hero>
      <ValueForm
        label="Minutes"
        hint="Start with another duration"
        inputMode="decimal"
        buttonLabel="Set"
        parseInput={(text) => parseNumberInput(text, { locale: home.locale, min: 0.1, max: null, unit: 'min' })}
        onSubmit={(minutes) => callService('start', { duration: Math.round(minutes * 60) })}
      />
    </>
  );
}
