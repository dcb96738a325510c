import type { ReactNode } from 'react';
import { AppBar } from '../../ui';

export function ServerListScreen(): ReactNode {
  return <AppBar kind="tab" title="Servers" />;
}
