import type { ReactNode } from 'react';
import { AppBar } from '../../ui';

export function AutomationsScreen(): ReactNode {
  return <AppBar kind="tab" title="Automations" />;
}
