import * as z from 'zod/mini';
import type { FakeHub } from '../../../../dev/fake-hub';
import { CommandError } from '../../../../dev/fake-hub/core/errors';
import { addDashboard, getCardEntityIds, getDashboards, getDashboardTitles } from '../../../../test/support/dashboards';
import { startFakeHub, startPhone, type TestPhone } from '../../../../test/support/test-phone';
import { waitUntil } from '../../../../test/support/wait-until';
import type { Dashboard } from './records';

let hub: FakeHub;
let admin: TestPhone;
let member: TestPhone;

beforeEach(async () => {
  hub = await startFakeHub();
  admin = await startPhone(hub, 'admin');
  member = await startPhone(hub, 'member');
});

async function shareDashboard(title: string, phone = admin): Promise<Dashboard> {
  const dashboard = addDashboard(phone, title, ['light.a']);
  phone.runtime.dashboards.setShared(dashboard, true);
  await waitUntil(() => expect(getDashboardTitles(member)).toContain(title));
  await waitUntil(() =>
    expect(phone.runtime.dashboards.shares.get().some((share) => share.pendingChangeId)).toBe(false),
  );
  return { ...dashboard, isShared: true };
}

function setSystemData(key: string, value: unknown): Promise<unknown> {
  return admin.connection.sendCommand({ type: 'frontend/set_system_data', key, value });
}

test('the last of several quick edits reaches a member', async () => {
  const { id } = await shareDashboard('Lamps');

  for (const title of ['One', 'Two', 'Three']) admin.runtime.dashboards.rename(id, title);

  await waitUntil(() => expect(getDashboardTitles(member)).toEqual(['Three']));
  expect(getDashboardTitles(admin)).toEqual(['Three']);
});

test('a changed card reaches a member', async () => {
  const dashboard = await shareDashboard('Lamps');

  for (const card of admin.runtime.dashboards.exportRecords().cards)
    admin.runtime.dashboards.repointCard(card, 'fan.b');

  await waitUntil(() => expect(getCardEntityIds(member)).toEqual([['fan.b']]));
  expect(getDashboards(member)).toMatchObject([{ title: dashboard.title, isShared: true }]);
});

test('a deletion reaches a member', async () => {
  const { id } = await shareDashboard('Lamps');

  admin.runtime.dashboards.remove(id);

  await waitUntil(() => expect(getDashboardTitles(member)).toEqual([]));
});

test('a dashboard that is no longer shared stays with its administrator only', async () => {
  const dashboard = await shareDashboard('Lamps');

  admin.runtime.dashboards.setShared(dashboard, false);

  await waitUntil(() => expect(getDashboardTitles(member)).toEqual([]));
  await waitUntil(() => expect(admin.runtime.dashboards.shares.get()).toEqual([]));
  expect(getDashboards(admin)).toMatchObject([{ title: 'Lamps', isShared: false }]);
});

test('a member has a shared dashboard after a start without the hub', async () => {
  await shareDashboard('Lamps');
  member.closeApp();
  await hub.stop();

  member.startProcess({ isForeground: true });

  expect(getCardEntityIds(member)).toEqual([['light.a']]);
});

test('a change made offline is sent after the next start', async () => {
  const { id } = await shareDashboard('Lamps');
  await hub.stop();
  await admin.waitForStatus({ state: 'offline' });
  admin.runtime.dashboards.rename(id, 'Lights');
  admin.closeApp();

  await hub.restart();
  admin.startProcess({ isForeground: true });
  member.connection.reconnect();

  await waitUntil(() => expect(getDashboardTitles(member)).toEqual(['Lights']));
});

test('a refused write is reported and then retried', async () => {
  const { id } = await shareDashboard('Lamps');
  const { dashboards } = admin.runtime;
  let isRefusing = true;
  const setData = hub.core.commands.get('frontend/set_system_data');
  hub.core.commands.add('frontend/set_system_data', { key: z.string(), value: z.unknown() }, (message, command) => {
    if (isRefusing) throw new CommandError('home_assistant_error', 'Disk full');
    return setData?.(message, command);
  });
  dashboards.rename(id, 'Lights');
  await waitUntil(() => expect(dashboards.shareErrors.get()[admin.serverId]?.code).toBe('commandFailed'));

  isRefusing = false;
  admin.platform.scheduler.advance(2_000);

  await waitUntil(() => expect(getDashboardTitles(member)).toEqual(['Lights']));
});

test("sharing keeps another administrator's dashboard", async () => {
  await shareDashboard('Lamps');

  await shareDashboard('Garden', await startPhone(hub, 'admin'));

  expect(getDashboardTitles(member)).toEqual(['Lamps', 'Garden']);
});

test('the creator keeps a private copy when another administrator deletes the dashboard', async () => {
  await shareDashboard('Lamps');
  const otherAdmin = await startPhone(hub, 'admin');
  await waitUntil(() => expect(getDashboardTitles(otherAdmin)).toEqual(['Lamps']));

  for (const { id } of getDashboards(otherAdmin)) otherAdmin.runtime.dashboards.remove(id);

  await waitUntil(() => expect(getDashboards(admin)).toMatchObject([{ title: 'Lamps', isShared: false }]));
});

test('malformed shared data hides only itself', async () => {
  const cards = [{ id: 'broken' }, { id: 'card', entityId: 'light.a', kind: 'hologram' }];
  await setSystemData('hearth.dashboard.bad', { title: 7 });
  await setSystemData('hearth.dashboard.good', { title: 'Good', sections: [null, { id: 's', title: '', cards }] });

  await setSystemData('hearth.dashboards', ['bad', 42, 'unset', 'good']);

  await waitUntil(() => expect(getDashboardTitles(member)).toEqual(['Good']));
  expect(getCardEntityIds(member)).toEqual([['light.a']]);
});

test('a phone in the background receives a change only when it returns', async () => {
  const { id } = await shareDashboard('Lamps');
  member.connection.holdSocket();
  member.platform.isForeground.set(false);

  admin.runtime.dashboards.rename(id, 'Lights');
  await waitUntil(() => expect(admin.runtime.dashboards.shares.get()).toMatchObject([{ pendingChangeId: null }]));
  await member.connection.sendCommand({ type: 'ping' });
  expect(getDashboardTitles(member)).toEqual(['Lamps']);

  member.platform.isForeground.set(true);
  await waitUntil(() => expect(getDashboardTitles(member)).toEqual(['Lights']));
});

test("a member's backup leaves out the household's dashboards", async () => {
  await shareDashboard('Lamps');

  expect(member.runtime.dashboards.exportRecords()).toEqual({ dashboards: [], cards: [] });
});
