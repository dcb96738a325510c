import type { ReactNode } from 'react';
import { COVER_FEATURES, formatPercent, getNumberAttribute, hasFeature } from '../../../entities';
import { ACCENTS } from '../../../ui';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Card } from '../controls/cards';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { HorizontalSlider } from '../controls/horizontal-slider';
import { PERCENT_RANGE } from '../controls/range';
import { useAdjustment } from '../controls/use-adjustment';
import { VerticalSlider } from '../controls/vertical-slider';
import { useDetail } from '../detail-context';

const { open, close, stop, position, openTilt, closeTilt, stopTilt, tiltPosition } = COVER_FEATURES;

// A drag is sent once, at its end: a motor should not chase the finger, and a door, gate or garage asks for each call.

function PositionControl(): ReactNode {
  const { entity, presentation, home, sendValue } = useDetail();
  const isMoving = entity.state === 'opening' || entity.state === 'closing';
  const adjustment = useAdjustment({
    label: 'Position',
    value: presentation.level,
    range: PERCENT_RANGE,
    isDeferred: true,
    isMoving,
    formatValue: (level) => formatPercent(level, home.locale),
    send: (level) => sendValue(`set_${entity.domain}_position`, { position: level }),
  });
  const isPartlyOpen = adjustment.value !== null && adjustment.value > 0 && adjustment.value < 100;
  const showsLevel = adjustment.isHeld || isPartlyOpen;
  return (
    <>
      <StateHeader
        title={showsLevel ? adjustment.text : undefined}
        caption={showsLevel ? presentation.stateLabel : null}
      />
      <VerticalSlider adjustment={adjustment} accent={ACCENTS.cool} />
    </>
  );
}

function TiltCard(): ReactNode {
  const { entity, home, sendValue } = useDetail();
  const tilt = useAdjustment({
    label: 'Tilt position',
    value: getNumberAttribute(entity, 'current_tilt_position'),
    range: PERCENT_RANGE,
    isDeferred: true,
    formatValue: (level) => formatPercent(level, home.locale),
    send: (level) => sendValue('set_cover_tilt_position', { tilt_position: level }),
  });
  return (
    <Card title={tilt.value === null ? 'Tilt' : `Tilt ${tilt.text}`}>
      {hasFeature(entity, tiltPosition) && <HorizontalSlider adjustment={tilt} hasCaption={false} />}
      <ActionRow>
        <ServiceButton service="open_cover_tilt" feature={openTilt} />
        <ServiceButton service="stop_cover_tilt" feature={stopTilt} />
        <ServiceButton service="close_cover_tilt" feature={closeTilt} />
      </ActionRow>
    </Card>
  );
}

/** Also for valves, which have the same feature bits and no tilt. */
export function CoverControls(): ReactNode {
  const { entity } = useDetail();
  const { domain } = entity;
  const isValve = domain === 'valve';
  return (
    <>
      <Hero>
        {hasFeature(entity, position) ? (
          <PositionControl />
        ) : (
          <>
            <StateBadge size={220} />
            <StateHeader />
          </>
        )}
        <ActionRow>
          <ServiceButton service={`open_${domain}`} icon={isValve ? 'valve-open' : 'arrow-up'} feature={open} />
          <ServiceButton service={`stop_${domain}`} icon="stop" feature={stop} />
          <ServiceButton service={`close_${domain}`} icon={isValve ? 'valve-closed' : 'arrow-down'} feature={close} />
        </ActionRow>
      </Hero>
      {hasFeature(entity, openTilt | closeTilt | stopTilt | tiltPosition) && <TiltCard />}
    </>
  );
}
