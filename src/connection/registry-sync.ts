import { Timer } from '../common/timer';
import { fetchConfig } from '../hub/config';
import { fetchRegistries } from '../hub/registries';
import type { HubSocket } from '../hub/socket';
import { fetchTranslations, type Translations } from '../hub/translations';
import type { Unsubscribe } from '../platform/core';
import type { ConnectionContext } from './context';
import type { HomeRegistry } from './home-registry';

const RELOAD_DELAY_MS = 1_000;
const RETRY_DELAY_MS = 10_000;
const UPDATE_EVENT_TYPES = [
  'floor_registry_updated',
  'area_registry_updated',
  'device_registry_updated',
  'entity_registry_updated',
  'core_config_updated',
];

async function fetchStateLabels(socket: HubSocket, locale: string): Promise<Translations> {
  const categories = await Promise.all(
    ['entity_component', 'entity'].map((category) => fetchTranslations(socket, { locale, category })),
  );
  const entries = categories.flatMap((translations) => Object.entries(translations));
  return Object.fromEntries(entries.filter(([key]) => key.includes('.state.') || key.endsWith('.unit_of_measurement')));
}

/** Loads the registries into `home`, and again after the hub changes them, until the returned function is called. */
export function startRegistrySync(
  { platform, log }: ConnectionContext,
  socket: HubSocket,
  { home, onLoad }: { home: HomeRegistry; onLoad: () => void },
): Unsubscribe {
  const reloadTimer = new Timer(platform.scheduler);
  const stateLabels = fetchStateLabels(socket, platform.device.info.locale).catch((error: unknown) => {
    log.addError('Loading state labels', error);
    return {};
  });
  let isStopped = false;

  async function loadRegistries(): Promise<void> {
    const [registries, { temperatureUnit }, translations] = await Promise.all([
      fetchRegistries(socket),
      fetchConfig(socket),
      stateLabels,
    ]);
    if (isStopped) return;
    onLoad();
    home.update({ ...registries, temperatureUnit, translations });
  }

  function startLoad(): void {
    loadRegistries().catch((error: unknown) => {
      log.addError('Loading the registries', error);
      if (!isStopped) reloadTimer.start(RETRY_DELAY_MS, startLoad);
    });
  }

  const scheduleLoad = (): void => {
    if (!reloadTimer.isPending) reloadTimer.start(RELOAD_DELAY_MS, startLoad);
  };

  const subscriptions = UPDATE_EVENT_TYPES.map((eventType) =>
    socket.subscribe({ type: 'subscribe_events', event_type: eventType }, scheduleLoad),
  );
  log.catchErrors('Subscribing to registry updates', Promise.all(subscriptions.map(({ result }) => result)));
  startLoad();

  return () => {
    isStopped = true;
    reloadTimer.cancel();
    for (const { unsubscribe } of subscriptions) unsubscribe();
  };
}
