import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;
const MIN_TWO_PANE_WIDTH = 960;

export interface Layout {
  /** A navigation rail replaces the bottom bar. */
  hasRail: boolean;
  /** A detail pane fits beside a list. */
  hasTwoPanes: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { hasRail: width >= MIN_TABLET_WIDTH, hasTwoPanes: width >= MIN_TWO_PANE_WIDTH };
}
