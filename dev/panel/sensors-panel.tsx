import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const SensorPanel: (props: PanelProps) => ReactNode = () => null;
