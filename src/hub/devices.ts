import * as z from 'zod/mini';
import { isObject, parseEach, parseResponse } from '../common/parse';
import type { CommandSender } from './command-sender';

export interface HubDevice {
  id: string;
  name: string;
  areaId?: string;
  manufacturer?: string;
  model?: string;
  softwareVersion?: string;
  /** The integration's domain, such as `zha`. */
  integration?: string;
  /** Its name for users, such as `Zigbee Home Automation`. */
  integrationName?: string;
}

const configEntrySchema = z.object({ entry_id: z.string(), domain: z.string(), source: z.string() });
const manifestSchema = z.object({ domain: z.string(), name: z.string() });

export type ConfigEntry = z.infer<typeof configEntrySchema>;

export async function fetchConfigEntries(sender: CommandSender, domain?: string): Promise<ConfigEntry[]> {
  return parseEach(configEntrySchema, await sender.sendCommand({ type: 'config_entries/get', domain }));
}

/** Returns the names of `integrations` by domain, or without that argument those of every loaded integration. */
export async function fetchIntegrationNames(
  sender: CommandSender,
  integrations?: string[],
): Promise<Map<string, string>> {
  const manifests = parseEach(manifestSchema, await sender.sendCommand({ type: 'manifest/list', integrations }));
  return new Map(manifests.map(({ domain, name }) => [domain, name]));
}

export async function fetchUniqueId(sender: CommandSender, entityId: string): Promise<string> {
  const command = { type: 'config/entity_registry/get', entity_id: entityId };
  return parseResponse(z.object({ unique_id: z.string() }), await sender.sendCommand(command), command.type).unique_id;
}

// Devices number in the tens of thousands, so their fields are checked without a schema.
function readText(value: unknown): string | undefined {
  return typeof value === 'string' && value.trim() !== '' ? value : undefined;
}

/** The key that names a device's config entry depends on the hub's version. */
function readConfigEntryId(device: Record<string, unknown> | undefined): unknown {
  const firstEntryId = Array.isArray(device?.config_entries) ? device.config_entries[0] : undefined;
  return device?.config_entry_id ?? device?.primary_config_entry ?? firstEntryId;
}

/** Returns the enabled devices. A child device inherits the area and the integration that it lacks. */
export async function fetchDevices(sender: CommandSender): Promise<HubDevice[]> {
  const [result, configEntries, integrationNames] = await Promise.all([
    sender.sendCommand({ type: 'config/device_registry/list' }),
    fetchConfigEntries(sender),
    fetchIntegrationNames(sender),
  ]);
  const records = Array.isArray(result) ? result.filter(isObject) : [];
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const domainsByEntryId = new Map<unknown, string>(configEntries.map((entry) => [entry.entry_id, entry.domain]));

  return records.flatMap((record) => {
    if (typeof record.id !== 'string' || record.disabled_by) return [];
    const parent = recordsById.get(record.parent_device_id);
    const integration = domainsByEntryId.get(readConfigEntryId(record) ?? readConfigEntryId(parent));
    return {
      id: record.id,
      name: readText(record.name_by_user) ?? readText(record.name) ?? readText(record.model) ?? 'Unnamed device',
      areaId: readText(record.area_id ?? parent?.area_id),
      manufacturer: readText(record.manufacturer),
      model: readText(record.model),
      softwareVersion: readText(record.sw_version),
      integration,
      integrationName: integration && (integrationNames.get(integration) ?? integration),
    };
  });
}
