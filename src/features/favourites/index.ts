import type { ReactNode } from 'react';

export const FavouriteButton: (props: { entityId: string }) => ReactNode = () => null;
