import type { ReactNode } from 'react';
import { AppBar } from '../../ui';

export function AssistScreen(): ReactNode {
  return <AppBar kind="tab" title="Assist" />;
}
