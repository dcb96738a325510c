import type { ReactNode } from 'react';

export const EntityDetail: (props: { entityId: string; onClose(): void }) => ReactNode = () => null;
