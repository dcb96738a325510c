import type { ReactNode } from 'react';
import { AppBar } from '../../ui';

export function InboxScreen(): ReactNode {
  return <AppBar kind="tab" title="Inbox" />;
}
