import { startTestHub, type HubClient, type HubCommand, type HubRole, type TestHub } from '../../support/test-hub';

export const ROLES: HubRole[] = ['admin', 'member'];

/** `hub` acts as the admin, and `client` as `role`. */
export async function startSession(role: HubRole): Promise<{ hub: TestHub; client: HubClient }> {
  const hub = await startTestHub();
  return { hub, client: await hub.connectAs(role) };
}

/** Returns an array to which every event of the subscription is appended. */
export async function recordSubscription<Event = Record<string, unknown>>(
  client: HubClient,
  command: HubCommand,
): Promise<Event[]> {
  const events: Event[] = [];
  await client.subscribe<Event>(command, (event) => events.push(event));
  return events;
}
