import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../common/error-messages';
import { type Authorization, createAuthorization } from '../../hub/authorization';
import { getCustomHeaders } from '../../hub/http';
import { useRuntime, useViews } from '../../runtime/context';
import { EmptyState, Notice, Screen, Skeleton, SPACING } from '../../ui';
import type { SavedHubTarget } from './find-hub';
import { completeSignIn, discardSignIn, type SignIn } from './sign-in';

const PAGE_ERROR_MESSAGE = "Your hub's sign-in page didn't load. Check your connection.";

interface SignInPageProps {
  findTarget(): Promise<SavedHubTarget>;
  /** When this rejects, the tokens are revoked and the error is shown. */
  onSignIn(signIn: SignIn, target: SavedHubTarget): Promise<void>;
}

/** Shows the hub's own sign-in page. Each attempt has a new `state` and code verifier. */
export function SignInPage({ findTarget, onSignIn }: SignInPageProps): ReactNode {
  const runtime = useRuntime();
  const { SignInView } = useViews();
  const [attemptId, setAttemptId] = useState(() => runtime.platform.crypto.createUuid());
  const [isCompleting, setCompleting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const attempt = useQuery({
    queryKey: ['signIn', attemptId],
    queryFn: async () => {
      const target = await findTarget();
      return { target, authorization: await createAuthorization(runtime.platform, target.address) };
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  async function handleRedirect(target: SavedHubTarget, authorization: Authorization, url: string): Promise<void> {
    setCompleting(true);
    let signIn: SignIn | undefined;
    try {
      signIn = await completeSignIn(runtime, target, authorization, url);
      await onSignIn(signIn, target);
    } catch (error) {
      runtime.log.addError('Signing in', error);
      if (signIn) discardSignIn(runtime, signIn);
      setFailureMessage(getErrorMessage(error));
    }
  }

  function handlePageError(description: string): void {
    runtime.log.add(`The sign-in page failed: ${description}`);
    setFailureMessage(PAGE_ERROR_MESSAGE);
  }

  function retry(): void {
    setFailureMessage(undefined);
    setCompleting(false);
    setAttemptId(runtime.platform.crypto.createUuid());
  }

  function renderContent(): ReactNode {
    const message = attempt.error ? getErrorMessage(attempt.error) : failureMessage;
    if (message) {
      const action = { label: 'Try again', onPress: retry };
      return (
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <EmptyState icon="account-alert-outline" title="Couldn't sign in" message={message} action={action} />
        </ScrollView>
      );
    }
    if (!attempt.data || isCompleting) {
      return (
        <View style={styles.padded}>
          <Skeleton rowCount={3} />
        </View>
      );
    }
    const { target, authorization } = attempt.data;
    return (
      <>
        {!target.isVerified && (
          <View style={styles.padded}>
            <Notice
              kind="warning"
              icon="shield-alert-outline"
              title="Only continue on your home network"
              message="This hub doesn't recognise this device. Elsewhere, someone else's hub can have the same address."
            />
          </View>
        )}
        <SignInView
          authorizeUrl={authorization.authorizeUrl}
          redirectUri={authorization.redirectUri}
          headers={getCustomHeaders(target.address)}
          onRedirect={(url) => void handleRedirect(target, authorization, url)}
          onError={handlePageError}
        />
      </>
    );
  }

  return (
    <Screen title="Sign in" subtitle={attempt.data?.target.address.url} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  padded: { paddingHorizontal: SPACING.margin, paddingVertical: SPACING.gap },
});
