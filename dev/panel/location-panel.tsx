import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const LocationPanel: (props: PanelProps) => ReactNode = () => null;
