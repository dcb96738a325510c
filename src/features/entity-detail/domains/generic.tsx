import type { ReactNode } from 'react';
import { Hero, StateBadge, StateHeader } from '../controls/hero';

/** For sensors and for domains that the app does not know. It has no controls, because their services are unknown. */
export function GenericControls(): ReactNode {
  return (
    <Hero>
      <StateBadge />
      <StateHeader />
    </Hero>
  );
}
