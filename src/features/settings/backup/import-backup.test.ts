import * as fc from 'fast-check';
import { startFakeHub, startPhone, type TestPhone } from '../../../../test/support/test-phone';
import { waitUntil } from '../../../../test/support/wait-until';
import { createServiceCall } from '../../../entities/service-call';
import { parseBackup } from './backup-file';
import type { ImportPlan } from './import-backup';
import { matchServers } from './match-servers';

const LAMP_ID = 'light.living_room_floor_lamp';
const TAG_ID = '0b0e7c1e-5d55-4c6a-9f0e-3a7c2d9b1f10';
const LAMP_CALL = createServiceCall(LAMP_ID, 'turn_on', { brightness: 128 });

function createQsTile({ runtime, serverId }: TestPhone, label: string): string {
  return runtime.widgets.create('qsTile', { serverId, entityId: LAMP_ID, call: LAMP_CALL, label })?.id ?? '';
}

function importText({ runtime }: TestPhone, text: string): ImportPlan {
  const result = parseBackup(text);
  if (!result.isValid) throw new Error(result.message);
  const plan = runtime.settings.planImport(
    result.backup,
    matchServers(result.backup.servers, runtime.serverRecords.get()),
  );
  runtime.settings.applyImport(plan);
  return plan;
}

/** An old phone with one record of each kind, its backup, and a new phone on the same hub. */
async function prepareMove(newRole: 'admin' | 'member' = 'admin') {
  const hub = await startFakeHub();
  hub.setState(LAMP_ID, 'off');
  const oldPhone = await startPhone(hub);
  const { runtime, serverId } = oldPhone;
  runtime.dashboards.create(serverId, 'Evening', [{ title: 'Lights', cards: [{ entityId: LAMP_ID, kind: 'toggle' }] }]);
  runtime.favourites.add(serverId, LAMP_ID);
  runtime.nfc.create(TAG_ID, { serverId, entityId: LAMP_ID, call: LAMP_CALL, label: 'Lamp tag' });
  runtime.preferences.update({ theme: 'dark' });
  const qsTileId = createQsTile(oldPhone, 'Lamp tile');
  return { hub, oldPhone, qsTileId, text: runtime.settings.exportBackup().text, phone: await startPhone(hub, newRole) };
}

test('a backup holds no credential', async () => {
  const { oldPhone, text } = await prepareMove();
  const { tokens, webhook } = await oldPhone.runtime.credentials.get(oldPhone.serverId);
  const secrets = [tokens?.accessToken ?? '', tokens?.refreshToken ?? '', webhook.webhookId, webhook.secret];

  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test('a new installation exports what it imported, under its own server id', async () => {
  const { oldPhone, phone, text } = await prepareMove();

  importText(phone, text);

  expect(phone.runtime.settings.exportBackup().text).toBe(text.replace(oldPhone.serverId, phone.serverId));
});

test('an imported tag runs its action', async () => {
  const { hub, phone, text } = await prepareMove();
  importText(phone, text);

  await phone.platform.nfc.scan(TAG_ID);

  expect(hub.getState(LAMP_ID)).toMatchObject({ state: 'on', attributes: { brightness: 128 } });
});

test('an imported tile moves to a free slot and runs its action', async () => {
  const { hub, phone, text, qsTileId } = await prepareMove();
  createQsTile(phone, 'Own tile');
  importText(phone, text);
  await waitUntil(() => expect(phone.platform.widgets.findItem(qsTileId)).toMatchObject({ slot: 1 }));

  await phone.platform.widgets.tap('qsTile', qsTileId);

  expect(hub.getState(LAMP_ID)?.state).toBe('on');
});

test('an eleventh tile is skipped and named', async () => {
  const { phone, text } = await prepareMove();
  for (let index = 0; index < 10; index++) createQsTile(phone, `Tile ${index}`);

  const { skippedItems } = importText(phone, text);

  expect(skippedItems).toEqual([{ name: 'Lamp tile', reason: 'qsTileLimit' }]);
  expect(phone.runtime.bindings.get().filter(({ kind }) => kind === 'qsTile')).toHaveLength(10);
});

test("a member's import skips dashboards", async () => {
  const { phone, text } = await prepareMove('member');

  expect(importText(phone, text).skippedItems).toEqual([{ name: 'Evening', reason: 'adminRequired' }]);
});

test('importing twice adds no duplicate', async () => {
  const { phone, text } = await prepareMove();
  phone.runtime.favourites.add(phone.serverId, LAMP_ID);
  importText(phone, text);

  importText(phone, text);

  expect(
    phone.runtime.bindings
      .get()
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(['favourite', 'nfcTag', 'qsTile']);
  expect(phone.runtime.dashboards.observeList(phone.serverId).get()).toHaveLength(1);
});

test('a failed write changes nothing', async () => {
  const { phone, text } = await prepareMove();
  const textBefore = phone.runtime.settings.exportBackup().text;
  phone.platform.databases.isDiskFull = true;

  expect(() => importText(phone, text)).toThrow(expect.objectContaining({ code: 'storageWriteFailed' }));

  expect(phone.runtime.settings.exportBackup().text).toBe(textBefore);
});

test('several servers are matched by URL, whatever their order', async () => {
  const { hub, oldPhone } = await prepareMove();
  const otherHub = await startFakeHub();
  await oldPhone.addServer(otherHub);
  const phone = await startPhone(otherHub);
  const serverId = await phone.addServer(hub);

  importText(phone, oldPhone.runtime.settings.exportBackup().text);

  expect(phone.runtime.nfc.find(TAG_ID)?.serverId).toBe(serverId);
});

test('a server is not guessed among several with the same name', async () => {
  const { text } = await prepareMove();
  const phone = await startPhone(await startFakeHub());
  await phone.addServer(await startFakeHub());

  expect(importText(phone, text).bindings).toEqual([]);
});

test('a backup with any one value replaced is refused, or imports into a state that exports validly', async () => {
  const { phone, text } = await prepareMove();
  const values = [...text.matchAll(/(?<=": )[^[{\n,]+/g)];
  await fc.assert(
    fc.property(fc.constantFrom(...values), fc.json({ maxDepth: 1 }), (match, json) => {
      const changedText = text.slice(0, match.index) + json + text.slice(match.index + match[0].length);
      if (parseBackup(changedText).isValid) importText(phone, changedText);
      expect(parseBackup(phone.runtime.settings.exportBackup().text)).toMatchObject({ isValid: true });
    }),
    { seed: 5, numRuns: 500 },
  );
});
