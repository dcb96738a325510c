import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import type {
  DateTimeDialogProps,
  ImageViewProps,
  PlatformViews,
  SignInViewProps,
  VideoViewProps,
} from '../../src/platform/views';
import { useRuntime } from '../../src/runtime/context';
import { Button, PromptSheet, Section, Text, TextField } from '../../src/ui';
import { runLoginFlow } from './login-flow';

/** The hub's sign-in page refuses to load in a frame, so this form drives its login flow. */
function SignInView({ authorizeUrl, headers, onRedirect, onError }: SignInViewProps): ReactNode {
  const { transport } = useRuntime().platform;
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isRefused, setRefused] = useState(false);

  function submit(): void {
    runLoginFlow(transport.fetch, authorizeUrl, { username, password }, headers).then(
      (redirectUrl) => (redirectUrl ? onRedirect(redirectUrl) : setRefused(true)),
      (error: unknown) => onError(String(error)),
    );
  }

  return (
    <View style={{ padding: 16 }}>
      <Section
        isPadded
        footnote="On a phone, the hub's own sign-in page appears here. The fake hub accepts admin / admin and member / member."
      >
        <TextField label="Username" autoCapitalize="none" value={username} onChangeText={setUsername} />
        <TextField
          label="Password"
          secureTextEntry
          value={password}
          error={isRefused ? 'Invalid username or password' : undefined}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
        <Button label="Log in" onPress={submit} />
      </Section>
    </View>
  );
}

function ImageView({ uri, contentFit, accessibilityLabel, style, onError }: ImageViewProps): ReactNode {
  return (
    <Image
      accessible
      source={{ uri }}
      resizeMode={contentFit}
      aria-label={accessibilityLabel}
      style={style}
      onError={onError}
    />
  );
}

function VideoView({ uri, style }: VideoViewProps): ReactNode {
  return (
    <View testID="video" style={[style, { backgroundColor: 'black', justifyContent: 'center', padding: 16 }]}>
      <Text color="white" isCentered>
        A phone plays {new URL(uri).pathname} here.
      </Text>
    </View>
  );
}

function DateTimeDialog({ mode, value, onSelect, onDismiss }: DateTimeDialogProps): ReactNode {
  const format = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const current = DateTime.fromJSDate(value);
  const parseText = (text: string): DateTime =>
    DateTime.fromISO(mode === 'date' ? `${text}T${current.toFormat('HH:mm')}` : `${current.toISODate()}T${text}`);
  const options = {
    title: `System ${mode} picker`,
    label: format,
    confirmLabel: 'OK',
    initialValue: current.toFormat(format),
    validate: (text: string) => (parseText(text).isValid ? undefined : `Use the format ${format}`),
  };
  return (
    <PromptSheet options={options} onClose={(text) => (text ? onSelect(parseText(text).toJSDate()) : onDismiss())} />
  );
}

export const FAKE_VIEWS: PlatformViews = { SignInView, ImageView, VideoView, DateTimeDialog };
