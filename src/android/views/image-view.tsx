import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { ImageViewProps } from '../../platform/views';

export function ImageView({
  uri,
  headers,
  contentFit,
  accessibilityLabel,
  style,
  onError,
}: ImageViewProps): ReactElement {
  return (
    <Image
      source={{ uri, headers }}
      cachePolicy="memory"
      contentFit={contentFit}
      accessible={accessibilityLabel !== ''}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={style}
      onError={() => onError?.()}
    />
  );
}
