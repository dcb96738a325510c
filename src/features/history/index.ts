import type { ReactNode } from 'react';

export const HistorySection: (props: { entityId: string }) => ReactNode = () => null;
export const Sparkline: (props: { entityId: string; color: string; width: number; height: number }) => ReactNode = () =>
  null;
