import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const AssistPanel: (props: PanelProps) => ReactNode = () => null;
