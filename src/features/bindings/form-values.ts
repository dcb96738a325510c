import * as z from 'zod/mini';
import { MAX_LABEL_LENGTH } from '../../actions/binding';
import { isObject } from '../../common/parse';
import { getDomain, type ServiceCall } from '../../entities';
import type { BindingDraft } from './binding-records';
import { formatFieldValue, parseFieldText } from './field-values';
import { RUN_SCRIPT_SERVICE_ID, type ServiceField } from './service-options';

/** The `serviceId` of a binding that runs the entity's default action. */
export const DEFAULT_SERVICE_ID = '';

const formSchema = z.object({
  entityId: z.string().check(z.minLength(1, 'Choose a device.')),
  /** `<domain>.<service>`, or `DEFAULT_SERVICE_ID`. */
  serviceId: z.string(),
  label: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Enter a label.'),
      z.maxLength(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`),
    ),
  /** What the user entered, by field key. */
  texts: z.record(z.string(), z.optional(z.string())),
});

export type FormValues = z.infer<typeof formSchema>;

/** Returns the form's error for `label`, for a dialog that only renames. */
export function validateLabel(label: string): string | undefined {
  return formSchema.shape.label.safeParse(label).error?.issues[0]?.message;
}

function getServiceId(call: ServiceCall | null | undefined): string {
  return call ? `${call.domain}.${call.service}` : DEFAULT_SERVICE_ID;
}

/** Returns the values of `call` by field key. */
function getFieldValues(call: ServiceCall | null | undefined): ServiceCall['data'] {
  const values = getServiceId(call) === RUN_SCRIPT_SERVICE_ID ? call?.data.variables : call?.data;
  return isObject(values) ? values : {};
}

function createServiceData(serviceId: string, fieldValues: ServiceCall['data']): ServiceCall['data'] {
  const hasVariables = serviceId === RUN_SCRIPT_SERVICE_ID && Object.keys(fieldValues).length > 0;
  return hasVariables ? { variables: fieldValues } : fieldValues;
}

export function createFormValues(saved?: BindingDraft): FormValues {
  const texts = Object.entries(getFieldValues(saved?.call)).map(([key, value]) => [key, formatFieldValue(value)]);
  return {
    entityId: saved?.entityId ?? '',
    serviceId: getServiceId(saved?.call),
    label: saved?.label ?? '',
    texts: Object.fromEntries(texts),
  };
}

/**
 * Builds the call that the form describes. While the entity and the service are those of `saved`, a value whose text
 * is unchanged keeps its JSON type, and data without a field and the target are kept as they are.
 */
export function createCall(
  { entityId, serviceId, texts }: FormValues,
  fields: ServiceField[],
  saved?: BindingDraft,
): { call: ServiceCall | null; errors: Record<string, string> } {
  const errors: Record<string, string> = {};
  if (serviceId === DEFAULT_SERVICE_ID) return { call: null, errors };
  const savedCall = saved?.entityId === entityId && getServiceId(saved.call) === serviceId ? saved.call : null;
  const values = { ...getFieldValues(savedCall) };

  for (const { key, input, isRequired } of fields) {
    if (key in values && texts[key] === formatFieldValue(values[key])) continue;
    delete values[key];
    const text = texts[key]?.trim();
    if (!text) {
      if (isRequired) errors[key] = 'This is required.';
      continue;
    }
    const parsedField = parseFieldText(input, text);
    if ('error' in parsedField) errors[key] = parsedField.error;
    else values[key] = parsedField.value;
  }

  const domain = getDomain(serviceId);
  const target = savedCall?.target ?? { entity_id: entityId };
  const data = createServiceData(serviceId, values);
  return { call: { domain, service: serviceId.slice(domain.length + 1), target, data }, errors };
}

export function createFormSchema(fields: ServiceField[], saved?: BindingDraft): typeof formSchema {
  return formSchema.check((context) => {
    const { errors } = createCall(context.value, fields, saved);
    for (const [key, message] of Object.entries(errors)) {
      context.issues.push({ code: 'custom', path: ['texts', key], message, input: context.value.texts[key] });
    }
  });
}

/** An empty field equals one that was never shown. */
export function hasChanges(values: FormValues, initialValues: FormValues): boolean {
  const keys = Object.keys({ ...values.texts, ...initialValues.texts });
  return (
    (['entityId', 'serviceId', 'label'] as const).some((name) => values[name] !== initialValues[name]) ||
    keys.some((key) => (values.texts[key] ?? '') !== (initialValues.texts[key] ?? ''))
  );
}
