import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView as ExpoVideoView } from 'expo-video';
import type { ReactElement } from 'react';

import type { VideoViewProps } from '../../platform/views';

/** Starts muted, so that a camera does not interrupt other audio. Unmounting releases the player. */
export function VideoView({ uri, headers, style, onError }: VideoViewProps): ReactElement {
  const player = useVideoPlayer({ uri, headers, contentType: 'hls' }, (createdPlayer) => {
    createdPlayer.muted = true;
    createdPlayer.play();
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  // A SurfaceView ignores the rounded corners and transforms of its ancestors.
  return <ExpoVideoView player={player} style={style} contentFit="contain" surfaceType="textureView" />;
}
