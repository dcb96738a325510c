import type { QueueOutcome } from './alert-controller';

export const QUEUE_QUESTION = 'Keep alerts while this device is offline?';

export const QUEUE_EXPLANATION =
  "This adds an automation to your hub. Alerts that you miss then appear in the hub's activity log, " +
  'which everyone in your household can read.';

export const QUEUE_NEEDS_ADMIN = 'An administrator of your hub has to turn this on in their app first.';

export const QUEUE_FAILURES: Record<Exclude<QueueOutcome, 'ready'>, string> = {
  automationNotLoaded: "Your hub didn't load the automation. Its configuration has to include automations.yaml.",
  probeFailed: "The test alert didn't come through. Your hub has to reach itself, and its activity log has to be on.",
};
