import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../common/error-messages';
import { Notice, Skeleton } from '../../../ui';
import { useDetail } from '../detail-context';
import type { HubSubscription } from '../use-hub-subscription';

export interface SubscriptionStatusProps {
  subscription: HubSubscription<unknown>;
  /** What is loading, as it reads inside a sentence: `the forecast`. */
  subject: string;
}

/** Stands in for the content of a subscription that has no data yet. */
export function SubscriptionStatus({ subscription: { error, retry }, subject }: SubscriptionStatusProps): ReactNode {
  const { isDisabled } = useDetail();
  if (isDisabled) return <Notice icon="cloud-off-outline" message={`You'll see ${subject} once it can be reached.`} />;
  if (error === undefined) return <Skeleton rowCount={3} rowHeight={48} />;
  return (
    <Notice
      kind="error"
      icon="alert-circle-outline"
      title={`Couldn't load ${subject}`}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
