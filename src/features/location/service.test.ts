import type { FakeHub, FakeHubOptions } from '../../../dev/fake-hub';
import { FAKE_NETWORKS } from '../../../dev/fake-platform/core';
import { FAKE_POSITIONS } from '../../../dev/fake-platform/location';
import { startFakeHub, startPhone } from '../../../test/support/test-phone';
import { waitUntil } from '../../../test/support/wait-until';
import type { Coordinates } from '../../platform/location';
import type { LocationMode } from './service';

const { home, work, away } = FAKE_POSITIONS;
const WINDOW_MS = 5 * 60_000;
const METRES_PER_DEGREE = 111_195;
const HOME_UPDATE = { location_name: 'home', in_zones: ['zone.home'] };
const AWAY_UPDATE = { location_name: 'not_home', in_zones: [] };

function shiftNorth({ latitude, longitude }: Coordinates, distanceM: number): Coordinates {
  return { latitude: latitude + distanceM / METRES_PER_DEGREE, longitude };
}

function createFixUpdate({ latitude, longitude }: Coordinates, accuracyM = 12): object {
  return { gps: [latitude, longitude], gps_accuracy: accuracyM };
}

function getUpdates(hub: FakeHub): unknown[] {
  return hub.webhookCalls.filter(({ type }) => type === 'update_location').map(({ data }) => data);
}

async function startSharing(mode: LocationMode, position: Coordinates = home, hubOptions?: FakeHubOptions) {
  const hub = await startFakeHub(hubOptions);
  const phone = await startPhone(hub);
  const { location, scheduler } = phone.platform;
  await location.moveTo(position);
  await phone.runtime.location.setMode(phone.serverId, mode);
  await waitUntil(() => expect(getUpdates(hub)).toHaveLength(1));
  await location.periodicTask.run();
  return { hub, phone, location, scheduler };
}

describe('Off', () => {
  test('sends nothing, also when the hub asks', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);

    await phone.runtime.location.sendCurrent(phone.serverId);

    expect(getUpdates(hub)).toEqual([]);
  });

  test('removes the geofences, the updates and the periodic task', async () => {
    const { phone, location } = await startSharing('background');

    await phone.runtime.location.setMode(phone.serverId, 'off');

    await waitUntil(() => expect(location.geofences).toEqual([]));
    expect([location.areUpdatesEnabled, location.periodicTask.isEnabled]).toEqual([false, false]);
  });
});

describe('Zones only', () => {
  test('sends each exit and entry', async () => {
    const { hub, location } = await startSharing('zonesOnly');

    await location.moveTo(away);
    await location.moveTo(work);

    expect(getUpdates(hub)).toEqual([HOME_UPDATE, AWAY_UPDATE, { location_name: 'Work', in_zones: ['zone.work'] }]);
  });

  test('answers a request of the hub without coordinates', async () => {
    const { hub, phone } = await startSharing('zonesOnly');

    await phone.runtime.location.sendCurrent(phone.serverId);

    expect(getUpdates(hub)).toEqual([HOME_UPDATE, HOME_UPDATE]);
  });

  test('omits in_zones for a hub before 2026.6', async () => {
    const { hub } = await startSharing('zonesOnly', home, { version: '2026.5.0' });

    expect(getUpdates(hub)).toEqual([{ location_name: 'home' }]);
  });

  test('ignores the initial events of geofences that are registered again', async () => {
    const { hub, phone, location } = await startSharing('zonesOnly');

    await location.emit({ kind: 'exit', geofenceId: `${phone.serverId}/zone.work` });
    await location.emit({ kind: 'enter', geofenceId: `${phone.serverId}/zone.home` });

    expect(getUpdates(hub)).toEqual([HOME_UPDATE]);
  });

  test('without a fix, an initial exit before the initial entry is no departure', async () => {
    const hub = await startFakeHub();
    const phone = await startPhone(hub);
    const { location } = phone.platform;
    location.position.set(null);
    await phone.runtime.location.setMode(phone.serverId, 'zonesOnly');
    await waitUntil(() => expect(location.geofences).toHaveLength(2));

    await location.emit({ kind: 'exit', geofenceId: `${phone.serverId}/zone.work` });
    await location.emit({ kind: 'enter', geofenceId: `${phone.serverId}/zone.home` });

    expect(getUpdates(hub)).toEqual([HOME_UPDATE]);
  });

  test('confirms a departure on inaccurate fixes after 60 s', async () => {
    const { hub, location, scheduler } = await startSharing('zonesOnly');
    await location.moveTo(away, 900);

    scheduler.advance(60_000);

    await waitUntil(() => expect(getUpdates(hub)).toEqual([HOME_UPDATE, AWAY_UPDATE]));
  });

  test('holds an exit that a fix contradicts, and reports it once the phone has left', async () => {
    const { hub, phone, location, scheduler } = await startSharing('zonesOnly');
    await location.emit({ kind: 'exit', geofenceId: `${phone.serverId}/zone.home` });
    scheduler.advance(60_000);
    await location.periodicTask.run();
    expect(getUpdates(hub)).toEqual([HOME_UPDATE]);

    location.position.set({ ...away, accuracyM: 12 });
    scheduler.advance(WINDOW_MS);

    await waitUntil(() => expect(getUpdates(hub)).toEqual([HOME_UPDATE, AWAY_UPDATE]));
  });
});

describe.each(['zonesOnly', 'background'] as const)('in mode %s', (mode) => {
  test.each([150, 900])('home, away, home within 60 s at %d m accuracy is no departure', async (accuracyM) => {
    const { hub, location, scheduler } = await startSharing(mode);

    await location.moveTo(shiftNorth(home, 600), accuracyM);
    scheduler.advance(50_000);
    await location.moveTo(home, accuracyM);
    scheduler.advance(WINDOW_MS);
    await location.periodicTask.run();

    expect(getUpdates(hub)).toHaveLength(1);
  });

  test.each(['signedOut', 'authFailed'] as const)('sends nothing while %s', async (authState) => {
    const { hub, phone, location } = await startSharing(mode);
    phone.runtime.serverRecords.update(phone.serverId, { authState });

    await location.moveTo(work);
    await phone.runtime.location.sendCurrent(phone.serverId);

    expect(getUpdates(hub)).toHaveLength(1);
  });
});

describe('Background', () => {
  test('does not send a move of 90 m', async () => {
    const { hub, location, scheduler } = await startSharing('background', away);
    scheduler.advance(WINDOW_MS);

    await location.moveTo(shiftNorth(away, 90));

    expect(getUpdates(hub)).toEqual([createFixUpdate(away)]);
  });

  test('holds a move inside the 5-minute window', async () => {
    const { hub, location, scheduler } = await startSharing('background', away);
    scheduler.advance(WINDOW_MS - 60_000);

    await location.moveTo(shiftNorth(away, 110));

    expect(getUpdates(hub)).toEqual([createFixUpdate(away)]);
  });

  test('sends the newest fix when the window ends', async () => {
    const { hub, location, scheduler } = await startSharing('background', away);
    await location.moveTo(shiftNorth(away, 500));
    await location.moveTo(shiftNorth(away, 110));

    scheduler.advance(WINDOW_MS);

    await waitUntil(() => expect(getUpdates(hub).slice(1)).toEqual([createFixUpdate(shiftNorth(away, 110))]));
  });

  test.each([
    { accuracyM: 200, updateCount: 2 },
    { accuracyM: 201, updateCount: 1 },
  ])('a fix with accuracy $accuracyM m gives $updateCount updates', async ({ accuracyM, updateCount }) => {
    const { hub, location, scheduler } = await startSharing('background', away);
    scheduler.advance(WINDOW_MS);

    await location.moveTo(shiftNorth(away, 1000), accuracyM);

    expect(getUpdates(hub)).toHaveLength(updateCount);
  });

  test('sends an arrival inside the window at once', async () => {
    const { hub, location } = await startSharing('background', away);

    await location.moveTo(home);

    expect(getUpdates(hub)).toEqual([createFixUpdate(away), createFixUpdate(home)]);
  });

  test('ignores a fix from before the last arrival', async () => {
    const { hub, location, scheduler } = await startSharing('background');

    await location.emit({
      kind: 'fixes',
      fixes: [{ ...away, accuracyM: 12, timeMs: scheduler.getTimeMs() - 120_000 }],
    });

    expect(getUpdates(hub)).toEqual([createFixUpdate(home)]);
  });
});

describe('an unsent update', () => {
  async function startWithUnsentFix() {
    const context = await startSharing('background');
    context.phone.platform.network.set(FAKE_NETWORKS.none);
    await context.location.moveTo(away);
    return context;
  }

  test('survives a restart and is sent when the hub is reachable', async () => {
    const { hub, phone, location } = await startWithUnsentFix();
    phone.closeApp();
    location.position.set(null);
    phone.startProcess({ isForeground: false });

    phone.platform.network.set(FAKE_NETWORKS.homeWifi);

    await waitUntil(() => expect(getUpdates(hub).slice(1)).toEqual([createFixUpdate(away)]));
  });

  test('loses its coordinates when the mode becomes Zones only', async () => {
    const { hub, phone } = await startWithUnsentFix();
    await phone.runtime.location.setMode(phone.serverId, 'zonesOnly');

    phone.platform.network.set(FAKE_NETWORKS.homeWifi);

    await waitUntil(() => expect(getUpdates(hub).slice(1)).toEqual([AWAY_UPDATE]));
  });

  test('is discarded on signing out', async () => {
    const { phone } = await startWithUnsentFix();

    phone.runtime.serverRecords.update(phone.serverId, { authState: 'signedOut' });

    await waitUntil(() =>
      expect(phone.runtime.location.settings.get()).toMatchObject([{ fix: null, presence: { zoneIds: null } }]),
    );
  });
});

describe('geofences', () => {
  const getZoneIds = (geofences: { id: string }[]): unknown[] => geofences.map(({ id }) => id.split('/')[1]);

  test('follow a zone that is added on the hub, with a radius of at least 100 m', async () => {
    const { hub, location } = await startSharing('zonesOnly');

    hub.setState('zone.gym', '0', { ...away, radius: 20, friendly_name: 'Gym' });

    await waitUntil(() => expect(getZoneIds(location.geofences)).toEqual(['zone.gym', 'zone.home', 'zone.work']));
    expect(location.geofences[0]?.radiusM).toBe(100);
  });

  test('follow a zone that is deleted while the app is closed', async () => {
    const { hub, phone, location } = await startSharing('zonesOnly');
    phone.closeApp();
    hub.removeEntity('zone.work');
    phone.startProcess({ isForeground: false });

    await location.periodicTask.run();

    await waitUntil(() => expect(getZoneIds(location.geofences)).toEqual(['zone.home']));
  });

  test('are the 100 nearest', async () => {
    const { hub, location } = await startSharing('zonesOnly', away);

    for (let index = 1; index <= 100; index += 1) {
      hub.setState(`zone.stop_${index}`, '0', { ...shiftNorth(away, 500 + index * 10), radius: 100 });
    }

    await waitUntil(() => expect(getZoneIds(location.geofences)).toContain('zone.stop_100'));
    expect(location.geofences).toHaveLength(100);
    expect(getZoneIds(location.geofences)).not.toContain('zone.home');
  });
});

test('a revoked permission switches location off on return to the app', async () => {
  const { phone } = await startSharing('zonesOnly');
  phone.platform.isForeground.set(false);
  phone.platform.permissions.setGranted('backgroundLocation', false);

  phone.platform.isForeground.set(true);

  await waitUntil(() =>
    expect(phone.runtime.location.settings.get()).toMatchObject([{ mode: 'off', isPermissionDenied: true }]),
  );
});
