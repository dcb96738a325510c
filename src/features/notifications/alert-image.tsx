import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime, useViews } from '../../runtime/context';
import { Button, RADIUS, Text } from '../../ui';
import type { Alert } from './alert';
import type { ImageOutcome } from './alert-images';
import type { WebTarget } from './links';

/** Shows the stored image, or a button that downloads it and names the host that this contacts. */
export function AlertImage({ alert, target }: { alert: Alert; target: WebTarget }): ReactNode {
  const { ImageView } = useViews();
  const { notifications } = useRuntime();
  const [state, setState] = useState<ImageOutcome | 'loading' | 'fileMissing'>('loaded');

  async function loadImage(): Promise<void> {
    setState('loading');
    setState(await notifications.loadImage(alert));
  }

  if (alert.imageUri && state === 'loaded') {
    return (
      <ImageView
        uri={alert.imageUri}
        contentFit="cover"
        accessibilityLabel="Picture of this alert"
        style={styles.image}
        onError={() => setState('fileMissing')}
      />
    );
  }
  if (state === 'tooLarge') {
    return (
      <Text variant="state" isSecondary>
        The picture is larger than 10 MB, so it isn&apos;t shown.
      </Text>
    );
  }
  const source = target.kind === 'externalUrl' ? ` from ${new URL(target.url).hostname}` : '';
  return (
    <>
      {state === 'failed' && (
        <Text variant="state" isSecondary aria-live="polite">
          Couldn&apos;t load the picture.
        </Text>
      )}
      <Button
        variant="neutral"
        icon="image-outline"
        label={`Load picture${source}`}
        isBusy={state === 'loading'}
        onPress={() => void loadImage()}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', maxWidth: 480, aspectRatio: 16 / 9, borderRadius: RADIUS.field },
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
