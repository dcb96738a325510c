import type { ReactNode } from 'react';
import { AppBar } from '../../ui';

export function SettingsScreen(): ReactNode {
  return <AppBar kind="tab" title="Settings" />;
}
