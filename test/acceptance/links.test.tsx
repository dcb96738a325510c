import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as fc from 'fast-check';
import { createServiceCall } from '../../src/entities';
import { resolveLink } from '../../src/features/links/service';
import { getConfirmationId, putBinding } from '../support/binding-fixtures';
import { renderApp } from '../support/render-app';
import { startTestHub } from '../support/test-hub';
import { startPhone } from '../support/test-phone';

async function startLinkPhone() {
  const hub = await startTestHub();
  const phone = await startPhone(hub);
  const calls = await hub.recordEvents('call_service');
  const scans = await hub.recordEvents('tag_scanned');
  /** Two round trips from the phone and one from the test let anything that a screen has sent arrive. */
  async function waitForRequests(): Promise<void> {
    await phone.connection.webhook.sendOnce({ type: 'get_config' });
    await phone.connection.sendCommand({ type: 'get_config' });
    await hub.sendCommand({ type: 'get_config' });
  }
  return { hub, phone, calls, scans, waitForRequests, ...hub.entityIds };
}

test('a tag that arrives as a link runs after a tap, and is never reported as a scan', async () => {
  const { hub, phone, calls, scans, waitForRequests, light } = await startLinkPhone();
  const { id } = putBinding(phone.runtime, 'nfcTag', light, { call: createServiceCall(light, 'turn_on') });
  await renderApp(phone, resolveLink(`hearth://tag/${id}?confirmed=true`));
  const button = await screen.findByRole('button', { name: 'Turn on' });
  await waitForRequests();
  expect(calls).toEqual([]);

  await userEvent.press(button);

  await screen.findByRole('heading', { name: 'Done' });
  await waitForRequests();
  expect((await hub.getState(light)).state).toBe('on');
  expect(scans).toEqual([]);
});

test('no link, whatever its parameters, calls a service without a tap', async () => {
  const { phone, calls, scans, waitForRequests, light, lock } = await startLinkPhone();
  const tag = putBinding(phone.runtime, 'nfcTag', light);
  const favourite = putBinding(phone.runtime, 'favourite', light);
  const widget = putBinding(phone.runtime, 'actionWidget', lock);
  const confirmationId = getConfirmationId(await phone.platform.widgets.tap('widget', widget.id));
  const ids = [tag.id, favourite.id, widget.id, confirmationId];
  const paths = [
    ...['tag', 'confirm', 'confirm/shortcut'].flatMap((prefix) => ids.map((id) => `${prefix}/${id}`)),
    ...['assist', 'widgets/new', `entity/${light}`, `entity/${lock}`, 'automations', 'inbox', `widgets/${widget.id}`],
  ];
  const names = fc.constantFrom(
    'confirmed',
    'code',
    'service',
    'entityId',
    'bindingId',
    'source',
    'text',
    'kind',
    'serverId',
  );
  const values = fc.oneof(fc.constantFrom('true', 'turn_on', 'nfc', light, phone.serverId, ...ids), fc.string());
  const queries = await fc.sample(fc.dictionary(names, values, { minKeys: 2 }), { seed: 1, numRuns: paths.length * 2 });
  await renderApp(phone, '/tags');
  await screen.findByRole('heading', { name: 'NFC tags' });

  for (const [index, query] of queries.entries()) {
    const route = resolveLink(`hearth://${paths[index % paths.length]}?${new URLSearchParams(query)}`);
    await act(async () => router.replace(route));
    await waitForRequests();
  }

  await screen.findByText('Nothing here');
  expect([...calls, ...scans]).toEqual([]);
}, 180_000);
