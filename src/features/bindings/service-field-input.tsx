import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../runtime/hooks';
import { Button, Icon, MIN_TARGET_SIZE, RADIUS, TextField, Touchable, useTheme } from '../../ui';
import { useEntityPicker } from '../entity-browser';
import type { FieldInput } from './field-values';
import type { FormValues } from './form-values';
import { SelectField, useOptionPicker } from './select-field';
import type { ServiceField } from './service-options';

/** Six targets fit a 360 dp screen. */
const LIGHT_COLORS = {
  'Warm white': '255, 190, 120',
  Red: '255, 40, 40',
  Orange: '255, 140, 0',
  Green: '40, 200, 90',
  Blue: '40, 110, 255',
  Purple: '170, 80, 255',
};

const FORMAT_HINTS: Partial<Record<FieldInput['type'], string>> = {
  color: 'Pick a colour, or enter red, green and blue.',
  duration: 'Hours and minutes, such as 0:45.',
  time: 'Such as 07:30.',
  date: 'Such as 2027-03-31.',
  datetime: 'Such as 2027-03-31 07:30.',
  list: 'Separate several with commas.',
};

interface InputProps {
  label: string;
  text: string;
  error: string | undefined;
  onChange(text: string): void;
}

function getHint({ input, description }: ServiceField): string | undefined {
  if (input.type !== 'number') return FORMAT_HINTS[input.type] ?? description;
  const range = input.min !== undefined && input.max !== undefined ? `${input.min} to ${input.max}` : null;
  return [range, input.unit].filter(Boolean).join(' ') || description;
}

/** Android's decimal keypad has no minus sign. */
function getInputMode(input: FieldInput): 'decimal' | 'text' {
  return input.type === 'number' && input.min !== undefined && input.min >= 0 ? 'decimal' : 'text';
}

function ColorSwatches({ text, onChange }: Pick<InputProps, 'text' | 'onChange'>): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <View role="radiogroup" style={styles.swatches}>
      {Object.entries(LIGHT_COLORS).map(([name, channels]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={text === channels}
          onPress={() => onChange(channels)}
          style={styles.swatchTarget}
        >
          <View style={[styles.swatch, { backgroundColor: `rgb(${channels})` }, outline]}>
            {text === channels && (
              <View style={[styles.check, { backgroundColor: colors.card }]}>
                <Icon name="check" size={18} />
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function EntityInput({ label, text, error, onChange }: InputProps): ReactNode {
  const pickEntity = useEntityPicker();
  const name = useEntity(text)?.friendlyName ?? text;
  const chooseEntity = async (): Promise<void> => onChange((await pickEntity({ title: label })) ?? text);
  return (
    <View>
      <SelectField label={label} valueText={name || 'Not set'} error={error} onPress={() => void chooseEntity()} />
      {text !== '' && <Button variant="text" label={`Clear ${label}`} onPress={() => onChange('')} />}
    </View>
  );
}

export function ServiceFieldInput({
  field,
  control,
}: {
  field: ServiceField;
  control: Control<FormValues>;
}): ReactNode {
  const { field: controller, fieldState } = useController({ control, name: `texts.${field.key}` });
  const pickOption = useOptionPicker();
  const { input, label, isRequired } = field;
  const text = controller.value ?? '';
  const error = fieldState.error?.message;

  if (input.type === 'entity')
    return <EntityInput label={label} text={text} error={error} onChange={controller.onChange} />;
  if (input.type === 'choice') {
    const options = input.options.map((option) => ({ id: String(option.value), label: option.label }));
    const allOptions = isRequired ? options : [{ id: '', label: 'Not set' }, ...options];
    const chooseOption = async (): Promise<void> =>
      controller.onChange((await pickOption(label, allOptions, text)) ?? text);
    const valueText = options.find(({ id }) => id === text)?.label ?? (text || 'Not set');
    return <SelectField label={label} valueText={valueText} error={error} onPress={() => void chooseOption()} />;
  }
  return (
    <View>
      <TextField
        label={label}
        value={text}
        hint={getHint(field)}
        error={error}
        inputMode={getInputMode(input)}
        multiline={input.type === 'object'}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={controller.onChange}
        onBlur={controller.onBlur}
      />
      {input.type === 'color' && <ColorSwatches text={text} onChange={controller.onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', maxWidth: 400 },
  swatchTarget: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 6, borderRadius: RADIUS.pill },
  swatch: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  check: { padding: 2, borderRadius: RADIUS.pill },
});
