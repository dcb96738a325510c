import { EventEmitter } from 'node:events';
import * as z from 'zod/mini';
import type { Hub } from '../core/hub';
import { toIdList } from '../core/values';
import { SERVICE_TRANSLATIONS, TRANSLATIONS } from '../home';
import type { CommandContext } from '../transport/command-registry';

const SYSTEM_OWNER = 'system';
const integrationsSchema = z.optional(z.union([z.string(), z.array(z.string())]));

function registerStorage(hub: Hub): void {
  const values = new Map<string, unknown>();
  const changes = new EventEmitter<Record<string, []>>().setMaxListeners(0);

  const getValue = (owner: string, key: string) => ({ value: values.get(`${owner}/${key}`) ?? null });
  const setValue = (owner: string, key: string, value: unknown): void => {
    values.set(`${owner}/${key}`, value);
    changes.emit(`${owner}/${key}`);
  };
  const subscribeToValue = (owner: string, key: string, command: CommandContext): void => {
    const sendValue = (): void => command.sendEvent(getValue(owner, key));
    changes.on(`${owner}/${key}`, sendValue);
    command.addSubscription(() => changes.off(`${owner}/${key}`, sendValue));
    // The first event precedes the result.
    sendValue();
  };

  const keyFields = { key: z.string() };
  const writeFields = { key: z.string(), value: z.unknown() };
  hub.commands.add('frontend/get_user_data', keyFields, ({ key }, { user }) => getValue(user.id, key));
  hub.commands.add('frontend/set_user_data', writeFields, ({ key, value }, { user }) => setValue(user.id, key, value));
  hub.commands.add('frontend/subscribe_user_data', keyFields, ({ key }, command) =>
    subscribeToValue(command.user.id, key, command),
  );

  if (!hub.isVersionAtLeast(2025, 12)) return;
  hub.commands.add('frontend/get_system_data', keyFields, ({ key }) => getValue(SYSTEM_OWNER, key));
  hub.commands.addAdminOnly('frontend/set_system_data', writeFields, ({ key, value }) =>
    setValue(SYSTEM_OWNER, key, value),
  );
  hub.commands.add('frontend/subscribe_system_data', keyFields, ({ key }, command) =>
    subscribeToValue(SYSTEM_OWNER, key, command),
  );
}

export function registerFrontend(hub: Hub): void {
  registerStorage(hub);
  for (const [key, text] of Object.entries({ ...TRANSLATIONS, ...SERVICE_TRANSLATIONS }))
    hub.translations.set(key, text);

  hub.commands.add(
    'frontend/get_translations',
    {
      language: z.string(),
      category: z.string(),
      integration: integrationsSchema,
      config_flow: z.optional(z.boolean()),
    },
    (message) => {
      const integrations = toIdList(message.integration);
      const entries = [...hub.translations].filter(([key]) => {
        const [, integration = '', category] = key.split('.');
        return category === message.category && (integrations.length === 0 || integrations.includes(integration));
      });
      return { resources: Object.fromEntries(entries) };
    },
  );

  // The fake's integrations define no icons, so clients use their defaults.
  hub.commands.add('frontend/get_icons', { category: z.string(), integration: integrationsSchema }, () => ({
    resources: {},
  }));
}
