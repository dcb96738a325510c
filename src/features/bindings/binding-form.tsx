import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type Binding, MAX_LABEL_LENGTH } from '../../actions/binding';
import { type EntityState, getDefaultAction } from '../../entities';
import { useConnection, useEntity, useHome } from '../../runtime/hooks';
import { Button, FormField, navigateBack, Notice, Screen, Section, useDiscardGuard, useOverlays } from '../../ui';
import { ConnectionBanner } from '../controls';
import { useEntityPicker } from '../entity-browser';
import { ActionFields } from './action-fields';
import { type BindingItem, canRunDefaultAction, mayRequireConfirmation, presentBinding } from './binding-item';
import type { BindingDraft } from './binding-records';
import {
  createCall,
  createFormSchema,
  createFormValues,
  DEFAULT_SERVICE_ID,
  type FormValues,
  hasChanges,
} from './form-values';
import { SelectField } from './select-field';
import { useServiceOptions } from './use-service-options';

/** Domains that only report, and so have no services. */
const READ_ONLY_DOMAINS = ['sensor', 'binary_sensor', 'person', 'device_tracker', 'zone', 'sun', 'weather', 'event'];

export interface SubmitAction {
  label: string;
  icon?: string;
  /** Returns whether the draft was saved, which closes the form. An error is shown and keeps it open. */
  onSubmit(draft: BindingDraft): boolean | Promise<boolean>;
}

export interface BindingFormProps {
  title: string;
  kind: Binding['kind'];
  saved?: Binding;
  /** The first is the main one. */
  submitActions: SubmitAction[];
  renderPreview(item: BindingItem, draft: BindingDraft): ReactNode;
  /** Runs once the form may be left without a question. Goes back by default. */
  onSaved?(): void;
}

function isControllable(entity: EntityState): boolean {
  return !READ_ONLY_DOMAINS.includes(entity.domain) || getDefaultAction(entity) !== null;
}

function suggestLabel(entity: EntityState | undefined): string {
  return entity?.friendlyName.trim().slice(0, MAX_LABEL_LENGTH).trim() ?? '';
}

/** The screen that creates or edits a widget, a quick-settings tile or a tag. It needs a `ServerScope`. */
export function BindingForm(props: BindingFormProps): ReactNode {
  const { title, kind, saved, submitActions, renderPreview, onSaved = navigateBack } = props;
  const { serverId, entities } = useConnection();
  const home = useHome();
  const { runReportingErrors } = useOverlays();
  const pickEntity = useEntityPicker();
  const hasAction = kind !== 'sensorWidget';

  // The schema depends on the entity, so the entity's id is known before the form is.
  const [entityId, setEntityId] = useState(saved?.entityId ?? '');
  const entity = useEntity(entityId);
  const services = useServiceOptions(hasAction ? entity : undefined);
  const getFields = ({ serviceId }: FormValues) =>
    (services.status === 'ready' && services.options.find(({ id }) => id === serviceId)?.fields) || [];

  const form = useForm<FormValues>({
    defaultValues: createFormValues(saved),
    resolver: (values, context, options) =>
      zodResolver(createFormSchema(getFields(values), saved))(values, context, options),
  });
  const values = useWatch({ control: form.control, compute: (formValues: FormValues) => formValues });
  const createDraft = (formValues: FormValues): BindingDraft => ({
    serverId,
    entityId,
    label: formValues.label.trim(),
    call: createCall(formValues, getFields(formValues), saved).call,
  });
  const draft = createDraft(values);

  const [isSaved, setSaved] = useState(false);
  useDiscardGuard(!isSaved && hasChanges(values, createFormValues(saved)));
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) finish();
  }, [isSaved]);

  async function chooseEntity(): Promise<void> {
    const chosenId = await pickEntity({ title: 'Choose a device', isIncluded: hasAction ? isControllable : undefined });
    if (!chosenId || chosenId === entityId) return;
    const isLabelSuggested = draft.label === '' || draft.label === suggestLabel(entity);
    const label = isLabelSuggested ? suggestLabel(entities.get(chosenId)) : values.label;
    setEntityId(chosenId);
    form.reset({ entityId: chosenId, serviceId: DEFAULT_SERVICE_ID, label, texts: {} });
  }

  async function submit({ onSubmit }: SubmitAction, validValues: FormValues): Promise<void> {
    const isUnchanged = saved?.entityId === entityId && saved.call === null;
    if (hasAction && validValues.serviceId === DEFAULT_SERVICE_ID && !isUnchanged && !canRunDefaultAction(entity)) {
      return form.setError('serviceId', { message: 'Choose an action.' });
    }
    await runReportingErrors(async () => setSaved(await onSubmit(createDraft(validValues))));
  }

  const previewBinding = { ...draft, id: saved?.id ?? '', kind, label: draft.label || 'Label' };
  const item = presentBinding(previewBinding, entity, home);
  const placeholder = { icon: 'plus', stateText: 'Choose a device' };
  return (
    <Screen
      title={title}
      footer={submitActions.map((action, index) => (
        <Button
          key={action.label}
          isLarge={index === 0}
          variant={index === 0 ? 'filled' : 'text'}
          label={action.label}
          icon={action.icon}
          isDisabled={form.formState.isSubmitting || isSaved}
          onPress={form.handleSubmit((validValues) => submit(action, validValues))}
        />
      ))}
    >
      <ConnectionBanner />
      {renderPreview(entityId ? item : { ...item, ...placeholder }, draft)}
      <Section isPadded>
        <SelectField
          label="Device"
          valueText={entity?.friendlyName ?? (entityId ? 'No longer on your hub' : 'Choose a device')}
          error={form.formState.errors.entityId?.message}
          onPress={() => void chooseEntity()}
        />
        <FormField
          control={form.control}
          name="label"
          label="Label"
          hint={`${draft.label.length} of ${MAX_LABEL_LENGTH}`}
        />
        {hasAction && entityId !== '' && (
          <ActionFields key={entityId} form={form} entity={entity} services={services} />
        )}
      </Section>
      {hasAction && entityId !== '' && mayRequireConfirmation(draft) && (
        <Notice
          icon="shield-check-outline"
          message="Anything that reaches a lock, a cover or an alarm asks you to confirm first. Codes are never saved."
        />
      )}
    </Screen>
  );
}
