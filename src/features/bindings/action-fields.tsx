import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../common/error-messages';
import { type EntityState, formatIdentifier, getDefaultAction, getServiceLabel } from '../../entities';
import { Button, Notice, Skeleton } from '../../ui';
import { canRunDefaultAction } from './binding-item';
import { DEFAULT_SERVICE_ID, type FormValues } from './form-values';
import { SelectField, type SelectOption, useOptionPicker } from './select-field';
import { ServiceFieldInput } from './service-field-input';
import type { ServiceOptionsState } from './use-service-options';

function createDefaultOption(entity: EntityState | undefined): SelectOption {
  const call = entity && getDefaultAction(entity);
  const description = call ? `Follows the state. Right now: ${getServiceLabel(call)}` : 'Follows the state';
  return { id: DEFAULT_SERVICE_ID, label: 'Same as its card', description };
}

function ServiceStatus({ services }: { services: ServiceOptionsState }): ReactNode {
  switch (services.status) {
    case 'loading':
      return <Skeleton rowCount={1} rowHeight={56} />;
    case 'offline':
      return (
        <Notice icon="cloud-off-outline" message="Other actions and their options appear when your hub is online." />
      );
    case 'failed': {
      const action = { label: 'Retry', onPress: services.retry };
      const message = getErrorMessage(services.error);
      return (
        <Notice
          kind="error"
          icon="alert-circle-outline"
          title="Couldn't load the actions"
          message={message}
          action={action}
        />
      );
    }
    case 'ready':
      return null;
  }
}

export interface ActionFieldsProps {
  form: UseFormReturn<FormValues>;
  entity: EntityState | undefined;
  services: ServiceOptionsState;
}

/** The choice of a service, and the fields of the chosen one. */
export function ActionFields({
  form: { control, setValue, clearErrors },
  entity,
  services,
}: ActionFieldsProps): ReactNode {
  const pickOption = useOptionPicker();
  const [serviceId, texts] = useWatch({ control, name: ['serviceId', 'texts'] });
  const { errors } = useFormState({ control });
  const [showsAllFields, setShowsAllFields] = useState(false);
  const [filledKeys] = useState(() => Object.keys(texts));

  const serviceOptions = services.status === 'ready' ? services.options : [];
  const options = canRunDefaultAction(entity) ? [createDefaultOption(entity), ...serviceOptions] : serviceOptions;
  const fields = serviceOptions.find(({ id }) => id === serviceId)?.fields ?? [];
  const visibleFields = fields.filter(
    ({ key, isAdvanced }) => showsAllFields || !isAdvanced || filledKeys.includes(key),
  );
  const fallbackText = serviceId ? formatIdentifier(serviceId.slice(serviceId.indexOf('.') + 1)) : 'Choose an action';

  async function chooseService(): Promise<void> {
    const chosenId = await pickOption('Action', options, serviceId);
    if (chosenId === undefined || chosenId === serviceId) return;
    setValue('serviceId', chosenId, { shouldDirty: true });
    clearErrors(['serviceId', 'texts']);
  }

  if (services.status === 'ready' && options.length === 0) {
    return <Notice kind="warning" icon="gesture-tap" message="This device has no actions. Choose another one." />;
  }
  return (
    <>
      <SelectField
        label="Action"
        valueText={options.find(({ id }) => id === serviceId)?.label ?? fallbackText}
        error={errors.serviceId?.message}
        isDisabled={services.status !== 'ready'}
        onPress={() => void chooseService()}
      />
      <ServiceStatus services={services} />
      {visibleFields.map((field) => (
        <ServiceFieldInput key={field.key} field={field} control={control} />
      ))}
      {visibleFields.length < fields.length && (
        <Button variant="text" icon="chevron-down" label="More options" onPress={() => setShowsAllFields(true)} />
      )}
    </>
  );
}
