import { sendNotification } from '../../dev/fake-hub/mobile-app/notify';
import { createServiceCall } from '../../src/entities';
import { WATCH_SENSORS } from '../../src/features/watch/service';
import { LIGHT_ID, LOCK_ID, type World } from '../simulation/world';

/** Table, then key, then the row's parsed JSON. */
export type StoredRows = Record<string, Record<string, unknown>>;

const HOME_ZONE = { latitude: 51.5, longitude: -0.12, radius: 100, passive: false, friendly_name: 'Home' };

function createBindings({ runtime, serverId, phone }: World): void {
  const draft = { serverId, entityId: LIGHT_ID, call: null, label: 'Hall' };
  const call = createServiceCall(LIGHT_ID, 'turn_on', { rgb_color: [255, 1, 128] });
  runtime.widgets.create('actionWidget', { ...draft, call });
  runtime.widgets.create('sensorWidget', draft);
  runtime.widgets.create('qsTile', draft);
  runtime.favourites.add(serverId, LOCK_ID);
  runtime.nfc.create(phone.crypto.createUuid(), { ...draft, entityId: LOCK_ID, label: 'Door' });
}

function createSharedDashboard({ runtime: { dashboards, preferences }, serverId }: World): void {
  const sections = [{ title: 'Hall', cards: [{ entityId: LIGHT_ID, kind: 'toggle' as const }] }];
  const { dashboardId } = dashboards.create(serverId, 'Downstairs', sections);
  dashboards.setShared(dashboards.find(dashboardId), true);
  preferences.update({ theme: 'dark', selectedDashboardId: dashboardId });
}

async function enableFeatures({ runtime, serverId, hub, phone }: World): Promise<void> {
  hub.states.set('zone.home', '0', HOME_ZONE);
  runtime.settings.deviceSettings.update({ isScreenKeptOn: true });
  runtime.assist.pipelineChoices.put({ id: serverId, serverId, pipelineId: 'local' });
  await phone.permissions.request('location');
  await runtime.location.setMode(serverId, 'background');
  await runtime.sensors.setEnabled(serverId, 'battery_level', true);
  await runtime.watch.setEnabled(true);
  await runtime.watch.setSensorEnabled(serverId, WATCH_SENSORS[0].key, true);
  const controller = runtime.notifications.getController(serverId);
  await controller.enable();
  await controller.setKeepsAlerts(true);
}

/** The action stays pending, because the phone has no network when the user chooses it. */
async function answerAlertOffline(world: World): Promise<void> {
  const { clock, hub, phone } = world;
  const data = { tag: 'leak', actions: [{ action: 'CLOSE_VALVE', title: 'Close valve' }] };
  for (const registration of hub.registrations.values()) {
    await sendNotification(hub, registration, { title: 'Leak', message: 'Water under the sink.', data });
  }
  await clock.runFor(1_000);
  world.changeNetwork('none');
  const { tray } = phone.notifications;
  await clock.runUntilSettled(tray.pressAction(tray.notifications.get()[0], 'Close valve'));
}

/** Puts a record into every collection, through the services. */
export async function fillStore(world: World): Promise<void> {
  createBindings(world);
  createSharedDashboard(world);
  await world.clock.runUntilSettled(enableFeatures(world));
  await world.clock.runFor(5_000);
  await answerAlertOffline(world);
}

export function readStoredRows({ store }: World['phone']): StoredRows {
  const rows: StoredRows = {};
  for (const storeKey of [...store.keys()].sort()) {
    const [, table, key] = /^records:([^:]+):(.*)$/.exec(storeKey) ?? [];
    if (table) rows[table] = { ...rows[table], [key]: JSON.parse(store.get(storeKey)) };
  }
  return rows;
}
