import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const SettingsPanel: (props: PanelProps) => ReactNode = () => null;
