import type { HubClient } from '../support/hub-client';
import { waitUntil } from '../support/wait-until';
import { TEST_DOMAIN } from './constants';

/** The value that completes the flow's form, whose only field is `pin` (label "PIN"). */
export const PAIRING_PIN = '1234';

interface FlowInProgress {
  flow_id: string;
  handler: string;
  context: { unique_id?: string };
}

/** Makes the hub discover a device called `name`, and resolves with the id of its config flow. */
export async function discoverDevice(admin: HubClient, name: string): Promise<string> {
  await admin.callService(TEST_DOMAIN, 'discover_device', { name });
  return waitUntil(async () => {
    const flows = await admin.sendCommand<FlowInProgress[]>({ type: 'config_entries/flow/progress' });
    const flow = flows.find(({ handler, context }) => handler === TEST_DOMAIN && context.unique_id === name);
    if (!flow) throw new Error(`The hub has no discovery flow for "${name}".`);
    return flow.flow_id;
  });
}
