import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../common/error-messages';
import { Timer } from '../../../common/timer';
import { CAMERA_FEATURES, hasFeature } from '../../../entities';
import { fetchStreamPath, fetchStreamTypes } from '../../../hub/camera';
import { getCustomHeaders, type HubAddress } from '../../../hub/http';
import { useRuntime, useViews } from '../../../runtime/context';
import { useConnection, useObservable } from '../../../runtime/hooks';
import { Button, Notice } from '../../../ui';
import { useHubQuery } from '../../controls';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Hero, StateHeader } from '../controls/hero';
import { useDetail } from '../detail-context';
import { EntityPicture, PictureFrame, PictureMessage } from './picture';

const SNAPSHOT_INTERVAL_MS = 5_000;

/** Mounted only while it is visible. */
function Snapshot(): ReactNode {
  const { scheduler } = useRuntime().platform;
  const [timeMs, setTimeMs] = useState(() => scheduler.getTimeMs());
  useEffect(() => {
    const timer = new Timer(scheduler);
    timer.start(SNAPSHOT_INTERVAL_MS, () => setTimeMs(scheduler.getTimeMs()));
    return timer.cancel;
  }, [scheduler, timeMs]);
  return <EntityPicture version={timeMs} />;
}

/** Each mount requests its own stream, because a stream's path expires once it is no longer played. */
function LiveStream({ address, onError }: { address: HubAddress; onError(message: string): void }): ReactNode {
  const { VideoView } = useViews();
  const connection = useConnection();
  const { entityId } = useDetail().entity;
  const [path, setPath] = useState<string | null>(null);
  useEffect(() => {
    let isMounted = true;
    fetchStreamPath(connection, entityId).then(
      (streamPath) => isMounted && setPath(streamPath),
      (error: unknown) => isMounted && onError(getErrorMessage(error)),
    );
    return () => {
      isMounted = false;
    };
  }, [connection, entityId, onError]);

  if (!path) return <PictureMessage icon="video-outline" message="Starting live video…" />;
  return (
    <VideoView
      uri={address.url + path}
      headers={getCustomHeaders(address)}
      style={styles.video}
      onError={() => onError('The video stopped, or its format cannot be played here.')}
    />
  );
}

export function CameraControls(): ReactNode {
  const { entity, isDisabled } = useDetail();
  const { entityId } = entity;
  const session = useObservable(useConnection().session);
  const isFocused = useIsFocused();
  const isVisible = useObservable(useRuntime().platform.isForeground) && isFocused;
  const [isLiveRequested, setLiveRequested] = useState(false);
  const [streamError, setStreamError] = useState<string | null>(null);
  const canStream = hasFeature(entity, CAMERA_FEATURES.stream);
  const streamTypes = useHubQuery(['streamTypes', entityId], (connection) => fetchStreamTypes(connection, entityId), {
    isEnabled: canStream,
  }).data;
  const lacksHls = streamTypes !== undefined && !streamTypes.includes('hls');
  const isLive = isLiveRequested && streamError === null && !isDisabled && session !== null;

  function toggleLive(): void {
    setLiveRequested(!isLive);
    setStreamError(null);
  }

  return (
    <>
      <Hero>
        <PictureFrame>
          {isVisible && (isLive ? <LiveStream address={session.address} onError={setStreamError} /> : <Snapshot />)}
        </PictureFrame>
        <StateHeader caption={isDisabled ? null : isLive ? 'Live video' : 'A new picture every few seconds'} />
        <ActionRow>
          {canStream && !lacksHls && (
            <Button
              icon={isLive ? 'stop' : 'play'}
              label={isLive ? 'Stop video' : 'Watch live'}
              isDisabled={isDisabled}
              onPress={toggleLive}
            />
          )}
        </ActionRow>
        <ActionRow>
          {/* A camera's state does not tell whether it is on. */}
          <ServiceButton service="turn_on" icon="video-outline" feature={CAMERA_FEATURES.onOff} />
          <ServiceButton service="turn_off" icon="video-off-outline" feature={CAMERA_FEATURES.onOff} />
        </ActionRow>
      </Hero>
      {streamError && (
        <Notice kind="error" icon="video-off-outline" title="Couldn't play live video" message={streamError} />
      )}
      {lacksHls && (
        <Notice icon="video-outline" message="This camera's live video plays only on your hub's web page." />
      )}
    </>
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
