import type { ReactNode } from 'react';

export const LocationSection: (props: { serverId: string }) => ReactNode = () => null;
