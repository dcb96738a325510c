import type { ReactNode } from 'react';

export const SensorSection: (props: { serverId: string }) => ReactNode = () => null;
