import { isObject } from '../../common/parse';
import { parseNumericState } from '../../entities';

export interface FieldOption {
  value: unknown;
  label: string;
}

export type FieldControl =
  | { kind: 'text'; isSecret: boolean; isMultiline: boolean; inputMode: 'text' | 'email' | 'url' | 'tel' }
  | { kind: 'number'; isInteger: boolean; min?: number; max?: number; unit?: string }
  | { kind: 'boolean' }
  | { kind: 'choice'; options: FieldOption[]; isMultiple: boolean; translationKey?: string };

type NumberControl = Extract<FieldControl, { kind: 'number' }>;

export type FlowField = FieldControl & {
  /** Unique within the form. */
  key: string;
  name: string;
  /** The name of the section that holds the field. */
  section?: string;
  isRequired: boolean;
  initialValue: unknown;
};

/** What the user has entered, by `FlowField.key`. A number is still the typed text. */
export type FormValues = Record<string, unknown>;

const SECRET_NAME_PATTERN = /password|secret|token|api_key/;
const INPUT_MODES = ['email', 'url', 'tel'] as const;

function readNumber(value: unknown): number | undefined {
  return typeof value === 'number' ? value : undefined;
}

function readText(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

/** Options arrive as values, as `[value, label]` pairs, as `{value, label}` objects or as labels by value. */
function parseOptions(options: unknown): FieldOption[] {
  const items: unknown[] = Array.isArray(options) ? options : Object.entries(isObject(options) ? options : {});
  return items.map((item) => {
    if (Array.isArray(item)) return { value: item[0], label: String(item[1]) };
    return isObject(item) ? { value: item.value, label: String(item.label) } : { value: item, label: String(item) };
  });
}

function parseSelector({ text, number, boolean, select }: Record<string, unknown>): FieldControl | null {
  if (isObject(text) && !text.multiple) {
    const inputMode = INPUT_MODES.find((mode) => mode === text.type) ?? 'text';
    return { kind: 'text', isSecret: text.type === 'password', isMultiline: text.multiline === true, inputMode };
  }
  if (isObject(number)) {
    const limits = { min: readNumber(number.min), max: readNumber(number.max) };
    return { kind: 'number', isInteger: false, ...limits, unit: readText(number.unit_of_measurement) };
  }
  if (isObject(select) && !select.custom_value) {
    const translationKey = readText(select.translation_key);
    return {
      kind: 'choice',
      options: parseOptions(select.options),
      isMultiple: select.multiple === true,
      translationKey,
    };
  }
  return boolean === undefined ? null : { kind: 'boolean' };
}

function parseControl(item: Record<string, unknown>): FieldControl | null {
  if (isObject(item.selector)) return parseSelector(item.selector);
  switch (item.type) {
    case 'string':
      return {
        kind: 'text',
        isSecret: SECRET_NAME_PATTERN.test(String(item.name)),
        isMultiline: false,
        inputMode: 'text',
      };
    case 'integer':
    case 'float':
      return {
        kind: 'number',
        isInteger: item.type === 'integer',
        min: readNumber(item.valueMin),
        max: readNumber(item.valueMax),
      };
    case 'boolean':
      return { kind: 'boolean' };
    case 'select':
    case 'multi_select':
      return { kind: 'choice', options: parseOptions(item.options), isMultiple: item.type === 'multi_select' };
    default:
      return null;
  }
}

/** Flattens a step's `data_schema`. Returns null when the app cannot render one of its fields. */
export function parseFields(dataSchema: unknown[], section?: string): FlowField[] | null {
  const fields: FlowField[] = [];
  for (const item of dataSchema) {
    // `visible` makes a field depend on the values of others.
    if (!isObject(item) || typeof item.name !== 'string' || item.visible !== undefined) return null;
    const { name } = item;
    if (item.type === 'expandable' && Array.isArray(item.schema)) {
      const sectionFields = parseFields(item.schema, name);
      if (!sectionFields) return null;
      fields.push(...sectionFields);
      continue;
    }
    const control = parseControl(item);
    if (!control) return null;
    const initialValue = (isObject(item.description) ? item.description.suggested_value : undefined) ?? item.default;
    fields.push({
      ...control,
      key: `${section ?? ''}/${name}`,
      name,
      section,
      isRequired: item.required === true,
      initialValue,
    });
  }
  return fields;
}

/** Android's numeric keypad has only digits, and its decimal keypad has no minus sign. */
export function getNumberInputMode({ isInteger, min }: NumberControl): 'numeric' | 'decimal' | 'text' {
  if (min === undefined || min < 0) return 'text';
  return isInteger ? 'numeric' : 'decimal';
}

export function getFieldValue(field: FlowField, values: FormValues): unknown {
  return values[field.key] ?? field.initialValue;
}

type FieldResult = { value: unknown } | { error: string };

function parseNumber(text: string, { isInteger, min, max }: NumberControl): FieldResult {
  // "8,000" is 8 with a decimal comma and 8000 with a thousands separator, so it is not guessed.
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(text)) return { error: 'Leave out the comma, or use a point for decimals.' };
  const value = parseNumericState(text.replace(',', '.'));
  if (value === null) return { error: 'Enter a number.' };
  if (isInteger && !/^[-+]?\d+$/.test(text)) return { error: 'Enter a whole number.' };
  if (min !== undefined && value < min) return { error: `Enter ${min} or more.` };
  if (max !== undefined && value > max) return { error: `Enter ${max} or less.` };
  return { value };
}

/** An undefined value leaves the field out of the request. */
function parseFieldValue(field: FlowField, entered: unknown): FieldResult {
  if (field.kind === 'boolean') return { value: entered === true };
  if (field.kind === 'choice') {
    if (field.isMultiple) return { value: entered ?? (field.isRequired ? [] : undefined) };
    return field.isRequired && entered === undefined ? { error: 'Choose one.' } : { value: entered };
  }
  const typedText = String(entered ?? '');
  // A space can be part of a password.
  const text = field.kind === 'text' && field.isSecret ? typedText : typedText.trim();
  if (text === '')
    return field.isRequired && field.initialValue !== '' ? { error: 'Fill in this field.' } : { value: undefined };
  return field.kind === 'text' ? { value: text } : parseNumber(text.replace(/\s/g, ''), field);
}

/** Returns the request body for `values`, and the messages by `FlowField.key` that must be resolved first. */
export function createFlowInput(
  fields: FlowField[],
  values: FormValues,
): { input: object; errors: Record<string, string> } {
  const topLevel: Record<string, unknown> = {};
  const sections: Record<string, Record<string, unknown>> = {};
  const errors: Record<string, string> = {};
  for (const field of fields) {
    const target = field.section === undefined ? topLevel : (sections[field.section] ??= {});
    const result = parseFieldValue(field, getFieldValue(field, values));
    if ('error' in result) errors[field.key] = result.error;
    else if (result.value !== undefined) target[field.name] = result.value;
  }
  return { input: { ...topLevel, ...sections }, errors };
}
