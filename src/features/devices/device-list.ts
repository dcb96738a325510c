import type { HubDevice } from '../../hub/devices';
import type { Area } from '../../hub/registries';
import type { DeviceProblem } from './device-health';

export type Grouping = 'area' | 'integration';

export interface DeviceEntry extends HubDevice {
  areaName?: string;
  /** Everything that a search matches, normalised and starting with the name. */
  text: string;
}

export type DeviceListItem =
  | { type: 'heading'; key: string; title: string; deviceCount: number }
  | { type: 'device'; key: string; device: DeviceEntry; problem?: DeviceProblem; isFirst: boolean; isLast: boolean };

const INTEGRATION_ICONS = new Map([
  ['zha', 'zigbee'],
  ['deconz', 'zigbee'],
  ['zwave_js', 'z-wave'],
  ['matter', 'hub-outline'],
  ['thread', 'lan'],
  ['otbr', 'lan'],
  ['bluetooth', 'bluetooth'],
  ['homekit', 'home-automation'],
  ['homekit_controller', 'home-automation'],
  ['cast', 'cast'],
  ['esphome', 'chip'],
  ['mobile_app', 'cellphone'],
]);

export function getIntegrationIcon(integration: string | undefined): string {
  return INTEGRATION_ICONS.get(integration ?? '') ?? 'devices';
}

/** Sorts `devices` by name and prepares them for searching. */
export function indexDevices(
  devices: readonly HubDevice[],
  areas: readonly Area[],
  normalizeText: (text: string) => string,
): DeviceEntry[] {
  const areaNames = new Map<string | undefined, string>(areas.map(({ id, name }) => [id, name]));
  return devices
    .map((device) => {
      const areaName = areaNames.get(device.areaId);
      const words = [device.name, areaName, device.integrationName, device.manufacturer, device.model];
      return { ...device, areaName, text: normalizeText(words.join(' ')) };
    })
    .sort((first, second) => (first.text < second.text ? -1 : 1));
}

/** Unavailable devices rank first, then batteries from the emptiest. */
function getProblemRank(problem: DeviceProblem | undefined): number {
  return problem?.kind === 'lowBattery' ? (problem.percent ?? 0) : -1;
}

/** Lists the devices with a problem first, then the others in alphabetical groups, then those without a group. */
export function createListItems(
  devices: readonly DeviceEntry[],
  grouping: Grouping,
  problems: ReadonlyMap<string, DeviceProblem>,
): DeviceListItem[] {
  const problemDevices: DeviceEntry[] = [];
  const groups = new Map<string | undefined, DeviceEntry[]>();
  for (const device of devices) {
    if (problems.has(device.id)) {
      problemDevices.push(device);
      continue;
    }
    const title = grouping === 'area' ? device.areaName : device.integrationName;
    const members = groups.get(title) ?? [];
    members.push(device);
    groups.set(title, members);
  }
  problemDevices.sort(
    (first, second) => getProblemRank(problems.get(first.id)) - getProblemRank(problems.get(second.id)),
  );

  const items: DeviceListItem[] = [];
  function addGroup(title: string, members: DeviceEntry[] = []): void {
    if (members.length === 0) return;
    items.push({ type: 'heading', key: `heading/${members[0]?.id}`, title, deviceCount: members.length });
    members.forEach((device, index) => {
      const position = { isFirst: index === 0, isLast: index === members.length - 1 };
      items.push({ type: 'device', key: device.id, device, problem: problems.get(device.id), ...position });
    });
  }

  addGroup('Needs attention', problemDevices);
  const titles = [...groups.keys()].filter((title) => title !== undefined);
  for (const title of titles.sort((first, second) => first.localeCompare(second))) addGroup(title, groups.get(title));
  addGroup(grouping === 'area' ? 'No area' : 'Other', groups.get(undefined));
  return items;
}
