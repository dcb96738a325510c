import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIdentifier } from '../../entities';
import type { FlowStep } from '../../hub/config-flows';
import { Button, Notice, Section, useDiscardGuard } from '../../ui';
import { FlowFieldInput } from './flow-field-input';
import { createFlowInput, type FlowField, type FormValues, getFieldValue } from './flow-fields';
import type { TranslateFlowText } from './flow-text';

export interface FlowFormProps {
  step: FlowStep;
  fields: FlowField[];
  translate: TranslateFlowText;
  isBusy: boolean;
  onSubmit(input: object): void;
}

/** Keeps what was typed for as long as it is mounted, also when the hub returns the step with errors. */
export function FlowForm({ step, fields, translate, isBusy, onSubmit }: FlowFormProps): ReactNode {
  const [values, setValues] = useState<FormValues>({});
  const [inputErrors, setInputErrors] = useState<Record<string, string | undefined>>({});
  useDiscardGuard(Object.values(values).some((value) => value !== ''));

  function submitForm(): void {
    const { input, errors } = createFlowInput(fields, values);
    setInputErrors(errors);
    if (Object.keys(errors).length === 0) onSubmit(input);
  }

  function changeValue({ key }: FlowField, value: unknown): void {
    setValues((current) => ({ ...current, [key]: value }));
    setInputErrors((current) => ({ ...current, [key]: undefined }));
  }

  function getHubError(name: string): string | undefined {
    const code = step.errors[name];
    return code ? (translate(`config.error.${code}`) ?? formatIdentifier(String(code))) : undefined;
  }

  const generalErrorNames = Object.keys(step.errors).filter((name) => !fields.some((field) => field.name === name));
  const sections = [...new Set(fields.map(({ section }) => section))];
  return (
    <>
      {sections.map((section) => (
        <Section
          key={section ?? ''}
          title={
            section && (translate(`config.step.${step.step_id}.sections.${section}.name`) ?? formatIdentifier(section))
          }
        >
          <View style={styles.fields}>
            {fields
              .filter((field) => field.section === section)
              .map((field) => (
                <FlowFieldInput
                  key={field.key}
                  field={field}
                  stepId={step.step_id}
                  value={getFieldValue(field, values)}
                  error={inputErrors[field.key] ?? getHubError(field.name)}
                  translate={translate}
                  onChange={(value) => changeValue(field, value)}
                />
              ))}
          </View>
        </Section>
      ))}
      {/* Beside the button, which is where a long form is scrolled to when the hub answers. */}
      {generalErrorNames.map((name) => (
        <Notice key={name} kind="error" icon="alert-circle-outline" title={getHubError(name)} />
      ))}
      <Button
        isLarge
        label={translate(`config.step.${step.step_id}.submit`) ?? 'Submit'}
        isBusy={isBusy}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: 10, gap: 12 } });
