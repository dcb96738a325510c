import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const CarPanel: (props: PanelProps) => ReactNode = () => null;
