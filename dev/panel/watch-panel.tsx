import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const WatchPanel: (props: PanelProps) => ReactNode = () => null;
