import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/context';
import { Button, IconCircle, Illustration, Sheet, SPACING, Text, useOverlays } from '../../ui';
import { useNfcState } from './nfc-notice';
import { describeWriteFailure, type WriteFailure } from './write-tag';

interface AttemptProps {
  tagId: string;
  onWritten(): void;
  onRetry(): void;
}

function WriteAttempt({ tagId, onWritten, onRetry }: AttemptProps): ReactNode {
  const { nfc, platform } = useRuntime();
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  const finish = useEffectEvent(onWritten);

  useEffect(() => {
    const controller = new AbortController();
    void nfc.write(tagId, controller.signal).then((result) => {
      if (result.status === 'cancelled') return;
      platform.device.vibrate(result.status === 'written' ? 'toggle' : 'error');
      if (result.status === 'written') finish();
      else setFailure(result);
    });
    return () => controller.abort();
  }, [nfc, platform, tagId]);

  const { title, message } = failure
    ? describeWriteFailure(failure)
    : {
        title: 'Hold a tag to your phone',
        message: 'Keep it against the back until the phone vibrates. This replaces what is on the tag.',
      };
  return (
    <>
      <View aria-live="polite" style={styles.content}>
        {failure ? (
          <IconCircle name="nfc-variant-off" tone="alert" size={96} />
        ) : (
          <Illustration icon="cellphone-nfc" size={160} />
        )}
        <Text variant="section" isCentered style={styles.title}>
          {title}
        </Text>
        <Text isSecondary isCentered>
          {message}
        </Text>
      </View>
      {failure?.status === 'nfcOff' && (
        <Button isLarge label="Turn on NFC" onPress={() => platform.nfc.openSettings()} />
      )}
      {failure && failure.status !== 'nfcOff' && failure.status !== 'nfcMissing' && (
        <Button isLarge label="Try again" onPress={onRetry} />
      )}
    </>
  );
}

function WriteSheet({ tagId, onClose }: { tagId: string; onClose(isWritten?: true): void }): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  const nfcState = useNfcState();
  return (
    <Sheet title="Write tag" onDismiss={() => onClose()}>
      <WriteAttempt
        key={`${nfcState}-${attemptCount}`}
        tagId={tagId}
        onWritten={() => onClose(true)}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
      <Button isLarge variant="neutral" label="Cancel" onPress={() => onClose()} />
    </Sheet>
  );
}

/** Returns a function that guides the user through writing `tagId`, and resolves with whether a tag was written. */
export function useTagWriter(): (tagId: string) => Promise<boolean> {
  const { showSheet, showSnackbar } = useOverlays();
  return async (tagId) => {
    const isWritten = await showSheet<true>((close) => <WriteSheet tagId={tagId} onClose={close} />);
    if (isWritten) showSnackbar('Tag written. It works with the app closed.');
    return isWritten ?? false;
  };
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACING.gap, gap: 4 },
  title: { marginTop: SPACING.margin },
});
