import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const NotificationPanel: (props: PanelProps) => ReactNode = () => null;
