import type { ReactNode } from 'react';
import type { PanelProps } from './panel-controls';

export const NfcPanel: (props: PanelProps) => ReactNode = () => null;
