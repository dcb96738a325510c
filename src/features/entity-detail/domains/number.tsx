import type { ReactNode } from 'react';
import {
  formatNumber,
  formatState,
  getNumberAttribute,
  getStringAttribute,
  parseNumericState,
} from '../../../entities';
import { ACCENTS } from '../../../ui';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { StepButton } from '../controls/step-button';
import { useAdjustment } from '../controls/use-adjustment';
import { ValueForm } from '../controls/value-form';
import { VerticalSlider } from '../controls/vertical-slider';
import { useDetail } from '../detail-context';
import { type NumberRules, parseNumberInput } from '../input-parsing';

/** In the mode `auto`, a number with more steps than this has no slider. */
const MAX_SLIDER_STEP_COUNT = 256;

function NumberForm(rules: Omit<NumberRules, 'locale'>): ReactNode {
  const { home, callService } = useDetail();
  const { locale } = home;
  const { min, max, unit } = rules;
  const hasRange = min !== null && max !== null;
  return (
    <ValueForm
      label="New value"
      hint={
        hasRange ? `From ${formatNumber(min, locale)} to ${formatNumber(max, locale)} ${unit ?? ''}`.trim() : undefined
      }
      // Android's decimal keypad has no minus sign.
      inputMode={min !== null && min >= 0 ? 'decimal' : 'text'}
      buttonLabel="Set"
      parseInput={(text) => parseNumberInput(text, { ...rules, locale })}
      onSubmit={(value) => callService('set_value', { value })}
    />
  );
}

export function NumberControls(): ReactNode {
  const { entity, home, sendValue } = useDetail();
  const min = getNumberAttribute(entity, 'min') ?? 0;
  const max = getNumberAttribute(entity, 'max') ?? 100;
  const step = getNumberAttribute(entity, 'step') || 1;
  const mode = getStringAttribute(entity, 'mode');
  const hasSlider = mode === 'slider' || (mode !== 'box' && (max - min) / step <= MAX_SLIDER_STEP_COUNT);
  const adjustment = useAdjustment({
    label: 'Value',
    value: parseNumericState(entity.state),
    range: { min, max, step, origin: min },
    formatValue: (value) => formatState(entity, String(value), home),
    send: (value) => sendValue('set_value', { value }),
  });
  return (
    <>
      <Hero>
        {!hasSlider && <StateBadge />}
        <StateHeader title={adjustment.value === null ? undefined : adjustment.text} />
        {hasSlider ? (
          <VerticalSlider adjustment={adjustment} accent={ACCENTS.cool} />
        ) : (
          <ActionRow>
            <StepButton isFilled adjustment={adjustment} direction={-1} />
            <StepButton isFilled adjustment={adjustment} direction={1} />
          </ActionRow>
        )}
      </Hero>
      <NumberForm min={min} max={max} unit={getStringAttribute(entity, 'unit_of_measurement')} />
    </>
  );
}

export function CounterControls(): ReactNode {
  const { entity } = useDetail();
  const count = parseNumericState(entity.state);
  const min = getNumberAttribute(entity, 'minimum');
  const max = getNumberAttribute(entity, 'maximum');
  return (
    <>
      <Hero>
        <StateBadge />
        <StateHeader />
        <ActionRow>
          <ServiceButton service="decrement" icon="minus" isDisabled={min !== null && count === min} />
          <ServiceButton service="increment" icon="plus" variant="filled" isDisabled={max !== null && count === max} />
          <ServiceButton service="reset" icon="restore" />
        </ActionRow>
      </Hero>
      <NumberForm isInteger min={min} max={max} />
    </>
  );
}
