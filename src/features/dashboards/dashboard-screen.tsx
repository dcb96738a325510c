import type { ReactNode } from 'react';
import { AppBar } from '../../ui';

export function DashboardScreen(): ReactNode {
  return <AppBar kind="tab" title="Home" />;
}
