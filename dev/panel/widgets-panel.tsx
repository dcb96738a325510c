import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const WidgetPanel: (props: PanelProps) => ReactNode = () => null;
