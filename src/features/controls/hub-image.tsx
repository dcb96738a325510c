import { type ReactNode, useState } from 'react';
import { getCustomHeaders } from '../../hub/http';
import type { ImageViewProps } from '../../platform/views';
import { useViews } from '../../runtime/context';
import { useConnection, useObservable } from '../../runtime/hooks';

export interface HubImageProps extends Omit<ImageViewProps, 'uri' | 'headers' | 'onError'> {
  /** A path on the hub, such as `entity_picture_local`. A URL of any other host is never loaded. */
  path: string | null;
  /** Shown offline, without a usable path, and when loading fails. */
  fallback: ReactNode;
}

export function HubImage({ path, fallback, ...imageProps }: HubImageProps): ReactNode {
  const { ImageView } = useViews();
  const session = useObservable(useConnection().session);
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (!session || !path?.startsWith('/') || path === failedPath) return fallback;
  const { address } = session;
  return (
    <ImageView
      {...imageProps}
      uri={address.url + path}
      headers={getCustomHeaders(address)}
      onError={() => setFailedPath(path)}
    />
  );
}
