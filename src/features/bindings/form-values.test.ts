import { createServiceCall } from '../../entities';
import type { BindingDraft } from './binding-records';
import { type FieldInput, parseFieldText } from './field-values';
import { createCall, createFormSchema, createFormValues } from './form-values';
import type { ServiceField } from './service-options';

const PERCENT: FieldInput = { type: 'number', min: 0, max: 100, unit: '%' };

function createField(key: string, input: FieldInput, isRequired = false): ServiceField {
  return { key, input, isRequired, label: key, description: undefined, isAdvanced: false };
}

function createSaved(data: Record<string, unknown>): BindingDraft {
  return {
    serverId: 'server',
    entityId: 'light.lamp',
    label: 'Lamp',
    call: createServiceCall('light.lamp', 'turn_on', data),
  };
}

const FIELDS = [
  createField('rgb_color', { type: 'color' }),
  createField('brightness_pct', PERCENT),
  createField('profile', { type: 'object' }),
];

function editTexts(saved: BindingDraft, texts: Record<string, string>): unknown {
  const values = createFormValues(saved);
  return createCall({ ...values, texts: { ...values.texts, ...texts } }, FIELDS, saved).call?.data;
}

describe('editing a saved call', () => {
  test('keeps the JSON types of untouched values, and data that has no field', () => {
    const saved = createSaved({ rgb_color: [255, 1, 128], profile: '007', extra: { nested: [true] } });

    expect(editTexts(saved, { brightness_pct: '40' })).toEqual({
      rgb_color: [255, 1, 128],
      profile: '007',
      extra: { nested: [true] },
      brightness_pct: 40,
    });
  });

  test('saves an edited colour as numbers', () => {
    expect(editTexts(createSaved({ rgb_color: [255, 1, 128] }), { rgb_color: '255, 2, 128' })).toEqual({
      rgb_color: [255, 2, 128],
    });
  });

  test('removes a value that was cleared', () => {
    expect(editTexts(createSaved({ brightness_pct: 40 }), { brightness_pct: ' ' })).toEqual({});
  });

  test('drops the data of the previous service', () => {
    const saved = createSaved({ brightness_pct: 40 });

    const { call } = createCall({ ...createFormValues(saved), serviceId: 'light.turn_off' }, [], saved);

    expect(call).toEqual(createServiceCall('light.lamp', 'turn_off'));
  });
});

describe('the schema', () => {
  function getMessages(label: string, fields: ServiceField[] = []): string[] {
    const result = createFormSchema(fields).safeParse({ ...createFormValues(createSaved({})), label });
    return result.error?.issues.map(({ message }) => message) ?? [];
  }

  test.each([
    ['  ', ['Enter a label.']],
    [` ${'a'.repeat(30)} `, []],
    ['a'.repeat(31), ['Use at most 30 characters.']],
  ])('checks the label "%s"', (label, messages) => {
    expect(getMessages(label)).toEqual(messages);
  });

  test('asks for a required field', () => {
    expect(getMessages('Lamp', [createField('position', PERCENT, true)])).toEqual(['This is required.']);
  });
});

test.each<[FieldInput, string, unknown]>([
  [PERCENT, '40 %', { value: 40 }],
  [PERCENT, '21,5', { value: 21.5 }],
  [PERCENT, '101', { error: 'Enter 100 or less.' }],
  [PERCENT, 'half', { error: 'Enter a number.' }],
  [{ type: 'color' }, '#FF0180', { value: [255, 1, 128] }],
  [{ type: 'color' }, '[255, 1, 128]', { value: [255, 1, 128] }],
  [{ type: 'color' }, '255 1 128', { value: [255, 1, 128] }],
  [{ type: 'color' }, '300, 0, 0', { error: 'Enter red, green and blue from 0 to 255, such as 255, 160, 60.' }],
  [{ type: 'choice', options: [{ value: false, label: 'No' }] }, 'false', { value: false }],
  [{ type: 'time' }, '7.30', { value: '07:30:00' }],
  [{ type: 'date' }, '2028-02-29', { value: '2028-02-29' }],
  [{ type: 'date' }, '2027-02-29', { error: 'Enter a date, such as 2027-03-31.' }],
  [{ type: 'datetime' }, '2027-03-31 7:30', { value: '2027-03-31 07:30:00' }],
  [{ type: 'duration' }, '0:45', { value: { hours: 0, minutes: 45, seconds: 0 } }],
  [{ type: 'list' }, 'up, ok,', { value: ['up', 'ok'] }],
  [{ type: 'object' }, '300, 70', { value: [300, 70] }],
  [{ type: 'object' }, 'room: hall\nlevel: 2', { value: { room: 'hall', level: 2 } }],
  [{ type: 'object' }, 'https://radio.example/a', { value: 'https://radio.example/a' }],
  [{ type: 'text' }, '007', { value: '007' }],
])('reads %j from "%s"', (input, text, expectedResult) => {
  expect(parseFieldText(input, text)).toEqual(expectedResult);
});

describe('a script', () => {
  const fields = [createField('minutes', { type: 'number' }), createField('room', { type: 'text' })];
  const values = { entityId: 'script.water', serviceId: 'script.turn_on', label: 'Water' };

  test('receives its fields as variables', () => {
    const { call } = createCall({ ...values, texts: { minutes: '5' } }, fields);

    expect(call).toEqual(createServiceCall('script.water', 'turn_on', { variables: { minutes: 5 } }));
  });

  test('receives no variables when its fields are empty', () => {
    expect(createCall({ ...values, texts: {} }, fields).call?.data).toEqual({});
  });

  test('shows its saved variables as fields', () => {
    const call = createServiceCall('script.water', 'turn_on', { variables: { minutes: 5, room: 'Patio' } });

    expect(createFormValues({ ...values, serverId: 'server', call }).texts).toEqual({ minutes: '5', room: 'Patio' });
  });
});
