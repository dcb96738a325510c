import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../common/error-messages';
import type { Server } from '../../connection/server';
import { useRuntime } from '../../runtime/context';
import { useConnectionStatus } from '../../runtime/hooks';
import { Button, FormField, ListRow, Screen, Section, SwitchRow, useDiscardGuard, useOverlays } from '../../ui';
import { ConnectionBanner } from '../controls';
import { AccountSection } from './account-section';
import { HeaderRows } from './header-rows';
import { parseHubUrl, type UrlKind } from './hub-url';
import { renameDevice } from './registration';
import { RegistrationBanner } from './registration-banner';
import { serverFormSchema, type ServerFormValues, type ServerSettings } from './server-form';
import { STATUS_LABELS } from './status-label';
import { WifiRows } from './wifi-rows';

const URL_INPUT_PROPS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

function toFormValues(settings: ServerSettings): ServerFormValues {
  const { name, deviceName, internalUrl, externalUrl, isCloudEnabled, homeSsids, headers } = settings;
  const urls = { internalUrl: internalUrl ?? '', externalUrl: externalUrl ?? '' };
  return { name, deviceName, ...urls, isCloudEnabled, homeSsids, headers: Object.entries(headers) };
}

/** Shows the URL that will be used when it differs from the typed text. */
function getUrlHint(text: string, urlKind: UrlKind, defaultHint: string): string {
  const url = parseHubUrl(text, urlKind);
  return url.isValid && url.origins[0] !== text ? `Saves as ${url.origins[0]}` : defaultHint;
}

interface CloudRelayRowProps {
  cloudUrl: string | null;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Without a cloud URL it is a plain row, because a disabled switch would dim the reason. */
function CloudRelayRow({ cloudUrl, isOn, onChange }: CloudRelayRowProps): ReactNode {
  const subtitle = cloudUrl ?? 'Needs remote access through Home Assistant Cloud on your hub';
  return cloudUrl || isOn ? (
    <SwitchRow icon="cloud-outline" title="Cloud relay" subtitle={subtitle} isOn={isOn} onChange={onChange} />
  ) : (
    <ListRow icon="cloud-off-outline" title="Cloud relay" subtitle={subtitle} />
  );
}

export function ServerSettingsForm({
  server,
  headers,
}: {
  server: Server;
  headers: ServerSettings['headers'];
}): ReactNode {
  const runtime = useRuntime();
  const { runReportingErrors, showSnackbar } = useOverlays();
  const status = useConnectionStatus();
  const { control, handleSubmit, reset, setValue, setError, formState } = useForm({
    resolver: zodResolver(serverFormSchema),
    mode: 'onTouched',
    defaultValues: toFormValues({ ...server, headers, isCloudEnabled: server.isCloudEnabled && !!server.cloudUrl }),
  });
  const [internalUrl, externalUrl] = useWatch({ control, name: ['internalUrl', 'externalUrl'] });
  useDiscardGuard(formState.isDirty);

  async function saveForm({ deviceName, ...settings }: ServerSettings): Promise<void> {
    if (!(await runReportingErrors(() => runtime.servers.saveSettings(server.id, settings)))) return;
    try {
      if (deviceName !== server.deviceName) await renameDevice(runtime, server.id, deviceName);
      reset(toFormValues({ ...settings, deviceName }));
      showSnackbar('Saved');
    } catch (error) {
      reset(toFormValues({ ...settings, deviceName: server.deviceName }));
      setValue('deviceName', deviceName, { shouldDirty: true });
      setError('deviceName', { message: `The name wasn't changed. ${getErrorMessage(error)}` });
      showSnackbar('Saved, except for the device name');
    }
  }

  const submit = handleSubmit(saveForm, () => showSnackbar('Not saved. Check the marked fields.'));
  const saveButton = <Button isLarge label="Save" isBusy={formState.isSubmitting} onPress={() => void submit()} />;
  return (
    <Screen title={server.name} subtitle={STATUS_LABELS[status.state]} footer={formState.isDirty && saveButton}>
      <ConnectionBanner />
      <RegistrationBanner />
      <Section title="Names" isPadded>
        <FormField control={control} name="name" label="Server name" />
        <FormField
          control={control}
          name="deviceName"
          label="Device name"
          hint="Automations send alerts to this name."
        />
      </Section>
      <Section title="Addresses" isPadded>
        <FormField
          {...URL_INPUT_PROPS}
          control={control}
          name="internalUrl"
          label="Internal URL"
          hint={getUrlHint(internalUrl, 'internal', 'Used at home.')}
        />
        <FormField
          {...URL_INPUT_PROPS}
          control={control}
          name="externalUrl"
          label="External URL"
          hint={getUrlHint(externalUrl, 'external', 'Used away from home. Needs https.')}
        />
      </Section>
      <Section>
        <Controller
          control={control}
          name="isCloudEnabled"
          render={({ field }) => (
            <CloudRelayRow cloudUrl={server.cloudUrl} isOn={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
      <Section title="Home Wi-Fi" footnote="On any other named Wi-Fi, the app starts with the external URL.">
        <Controller
          control={control}
          name="homeSsids"
          render={({ field }) => <WifiRows ssids={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section title="Custom headers">
        <Controller
          control={control}
          name="headers"
          render={({ field }) => (
            <HeaderRows
              headers={Object.fromEntries(field.value)}
              onChange={(value) => field.onChange(Object.entries(value))}
            />
          )}
        />
      </Section>
      <AccountSection server={server} />
    </Screen>
  );
}
