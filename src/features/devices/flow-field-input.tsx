import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIdentifier } from '../../entities';
import { ListRow, SPACING, SwitchRow, Text, TextField, useTheme } from '../../ui';
import { type FlowField, getNumberInputMode } from './flow-fields';
import type { TranslateFlowText } from './flow-text';

export interface FlowFieldInputProps {
  field: FlowField;
  stepId: string | undefined;
  value: unknown;
  error: string | undefined;
  translate: TranslateFlowText;
  onChange(value: unknown): void;
}

type ChoiceInputProps = FlowFieldInputProps & { field: { kind: 'choice' }; label: string; hint: string | undefined };

function ChoiceInput({ field, label, hint, value, error, translate, onChange }: ChoiceInputProps): ReactNode {
  const { colors } = useTheme();
  const selectedValues: unknown[] = Array.isArray(value) ? value : [];
  return (
    <View role={field.isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      <View style={styles.inset}>
        <Text variant="label" isSecondary>
          {label}
        </Text>
        {!!(error ?? hint) && (
          <Text variant="state" aria-live="polite" color={error ? colors.tones.alert.text : colors.secondaryText}>
            {error ?? hint}
          </Text>
        )}
      </View>
      {field.options.map((option, index) => {
        const title = translate(`selector.${field.translationKey}.options.${option.value}`) ?? option.label;
        const otherValues = selectedValues.filter((selected) => selected !== option.value);
        return field.isMultiple ? (
          <SwitchRow
            key={index}
            title={title}
            isOn={selectedValues.includes(option.value)}
            onChange={(isOn) => onChange(isOn ? [...otherValues, option.value] : otherValues)}
          />
        ) : (
          <ListRow
            key={index}
            title={title}
            isSelected={value === option.value}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

export function FlowFieldInput(props: FlowFieldInputProps): ReactNode {
  const { field, stepId, value, error, translate, onChange } = props;
  const prefix = `config.step.${stepId}${field.section === undefined ? '' : `.sections.${field.section}`}`;
  const label = translate(`${prefix}.data.${field.name}`) ?? formatIdentifier(field.name);
  const hint = translate(`${prefix}.data_description.${field.name}`);

  if (field.kind === 'choice') return <ChoiceInput {...props} field={field} label={label} hint={hint} />;
  if (field.kind === 'boolean') {
    return <SwitchRow title={label} subtitle={error ?? hint} isOn={value === true} onChange={onChange} />;
  }
  const notes = [field.kind === 'number' && field.unit, !field.isRequired && 'optional'].filter(Boolean);
  return (
    <View style={styles.inset}>
      <TextField
        label={notes.length > 0 ? `${label} (${notes.join(', ')})` : label}
        hint={hint}
        error={error}
        value={String(value ?? '')}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        {...(field.kind === 'text'
          ? { inputMode: field.inputMode, secureTextEntry: field.isSecret, multiline: field.isMultiline }
          : { inputMode: getNumberInputMode(field) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.margin } });
