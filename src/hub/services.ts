import * as z from 'zod/mini';
import { isObject } from '../common/parse';
import type { CommandSender } from './command-sender';
import { optionalTextSchema } from './schemas';
import { fetchTranslations, type Translations } from './translations';

/** Any one entry must be supported. An entry that is a list needs all of its bits. */
const featuresSchema = z.optional(z.array(z.union([z.number(), z.array(z.number())])));

const fieldSchema = z.object({
  name: optionalTextSchema,
  description: optionalTextSchema,
  required: z.optional(z.boolean()),
  advanced: z.optional(z.boolean()),
  example: z.optional(z.unknown()),
  selector: z.optional(z.record(z.string(), z.unknown())),
  filter: z.optional(
    z.object({ supported_features: featuresSchema, attribute: z.optional(z.record(z.string(), z.array(z.unknown()))) }),
  ),
});

const entityFilterSchema = z.object({ supported_features: featuresSchema });

const serviceSchema = z.object({
  name: optionalTextSchema,
  fields: z.optional(z.record(z.string(), z.unknown())),
  target: z.nullish(z.object({ entity: z.optional(z.array(entityFilterSchema)) })),
  response: z.optional(z.object({ optional: z.boolean() })),
});

export type FeatureFilter = z.infer<typeof featuresSchema>;

export interface FieldDescription extends z.infer<typeof fieldSchema> {
  key: string;
}

export interface ServiceDescription {
  domain: string;
  service: string;
  name: string | undefined;
  hasTarget: boolean;
  /** The service applies to an entity that matches one of these, or to any when there is none. */
  entityFilters: z.infer<typeof entityFilterSchema>[];
  fields: FieldDescription[];
}

/** A section holds further fields, which are sent at the top level all the same. */
function parseFields(
  fields: Record<string, unknown>,
  translate: (path: string) => string | undefined,
): FieldDescription[] {
  return Object.entries(fields).flatMap(([key, value]): FieldDescription | FieldDescription[] => {
    if (isObject(value) && isObject(value.fields)) {
      return parseFields(value.fields, translate).map((field) => ({ ...field, advanced: value.collapsed === true }));
    }
    const field = fieldSchema.safeParse(value).data;
    if (!field) return [];
    const name = translate(`fields.${key}.name`) ?? field.name;
    return { ...field, key, name, description: translate(`fields.${key}.description`) ?? field.description };
  });
}

/** Keeps the services of `domain` that do not exist only to return data. */
function parseServices(result: unknown, domain: string, translations: Translations): ServiceDescription[] {
  const services = isObject(result) && isObject(result[domain]) ? result[domain] : {};
  return Object.entries(services).flatMap(([service, value]) => {
    const description = serviceSchema.safeParse(value).data;
    if (!description || description.response?.optional === false) return [];
    const translate = (path: string): string | undefined =>
      translations[`component.${domain}.services.${service}.${path}`];
    return {
      domain,
      service,
      name: translate('name') ?? description.name,
      entityFilters: description.target?.entity ?? [],
      hasTarget: description.target !== undefined,
      fields: parseFields(description.fields ?? {}, translate),
    };
  });
}

export async function fetchServices(
  sender: CommandSender,
  domain: string,
  locale: string,
): Promise<ServiceDescription[]> {
  const [result, translations] = await Promise.all([
    sender.sendCommand({ type: 'get_services' }),
    fetchTranslations(sender, { locale, category: 'services', integration: [domain] }),
  ]);
  return parseServices(result, domain, translations);
}
