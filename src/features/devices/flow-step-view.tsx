import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { formatIdentifier } from '../../entities';
import type { FlowStep } from '../../hub/config-flows';
import { Button, EmptyState, ListRow, Section, Text } from '../../ui';
import { parseFields } from './flow-fields';
import { FlowForm } from './flow-form';
import type { TranslateFlowText } from './flow-text';
import type { SetupFlow } from './setup-flow';
import { INTEGRATIONS_PAGE_PATH, useOpenHubPage } from './use-open-hub-page';

export const DONE_ACTION = { label: 'Done', onPress: (): void => router.dismissTo('/devices') };

export interface FlowStepViewProps {
  flow: SetupFlow;
  step: FlowStep;
  translate: TranslateFlowText;
  isBusy: boolean;
}

function StepIntroduction({ step, translate }: FlowStepViewProps): ReactNode {
  const title = translate(`config.step.${step.step_id}.title`);
  const description = translate(`config.step.${step.step_id}.description`);
  if (!title && !description) return null;
  return (
    <View style={styles.introduction}>
      {!!title && (
        <Text variant="headline" role="heading">
          {title}
        </Text>
      )}
      {!!description && (
        <Text isSecondary selectable>
          {description}
        </Text>
      )}
    </View>
  );
}

function MenuOptions({ flow, step, translate, isBusy }: FlowStepViewProps): ReactNode {
  const prefix = `config.step.${step.step_id}`;
  const options = Array.isArray(step.menu_options)
    ? step.menu_options.map((id) => [id, translate(`${prefix}.menu_options.${id}`) ?? formatIdentifier(id)] as const)
    : Object.entries(step.menu_options);
  return (
    <Section>
      {options.map(([id, title]) => (
        <ListRow
          key={id}
          hasChevron
          title={title}
          subtitle={translate(`${prefix}.menu_option_descriptions.${id}`)}
          isDisabled={isBusy}
          onPress={() => flow.submit({ next_step_id: id })}
        />
      ))}
    </Section>
  );
}

export function FlowStepView(props: FlowStepViewProps): ReactNode {
  const { flow, step, translate, isBusy } = props;
  const openHubPage = useOpenHubPage();
  const openIntegrationsPage = (): void => openHubPage(INTEGRATIONS_PAGE_PATH);
  const fields = step.type === 'form' ? parseFields(step.data_schema) : null;
  const { url } = step;

  if (fields || step.type === 'menu') {
    return (
      <>
        <StepIntroduction {...props} />
        {fields ? (
          <FlowForm {...props} fields={fields} onSubmit={(input) => flow.submit(input)} />
        ) : (
          <MenuOptions {...props} />
        )}
        <Button
          variant="text"
          icon="open-in-new"
          label="Use your hub's web page instead"
          onPress={openIntegrationsPage}
        />
      </>
    );
  }
  if (step.type === 'progress') {
    return (
      <View aria-live="polite" style={styles.progress}>
        <EmptyState
          icon="timer-sand"
          title="Setting up"
          message={
            translate(`config.progress.${step.progress_action}`) ?? 'Your hub is working on it. This can take a moment.'
          }
        />
        <ActivityIndicator size={32} aria-label="Working" />
      </View>
    );
  }
  if (step.type === 'external' && url) {
    return (
      <>
        <EmptyState
          icon="web"
          title={translate(`config.step.${step.step_id}.title`) ?? 'Continue on a website'}
          message={translate(`config.step.${step.step_id}.description`) ?? 'Finish this step there, then come back.'}
          action={{ label: 'Open website', icon: 'open-in-new', onPress: () => openHubPage(url) }}
        />
        <Button variant="text" label="I have finished there" isBusy={isBusy} onPress={() => flow.refresh()} />
      </>
    );
  }
  if (step.type === 'create_entry') {
    return (
      <EmptyState
        icon="check"
        satelliteIcons={['lightbulb', 'thermostat', 'lock', 'speaker']}
        title={`${step.title || 'The device'} is set up`}
        message={translate('config.create_entry.default') ?? 'You will find it among your devices in a moment.'}
        action={DONE_ACTION}
      />
    );
  }
  if (step.type === 'abort') {
    // A renewed sign-in or a changed configuration also ends in an abort.
    const isSuccess = step.reason?.endsWith('_successful');
    return (
      <EmptyState
        icon={isSuccess ? 'check' : 'information-outline'}
        title={isSuccess ? 'All set' : 'Setup stopped'}
        message={translate(`config.abort.${step.reason}`) ?? formatIdentifier(step.reason ?? 'unknown_reason')}
        action={DONE_ACTION}
      />
    );
  }
  return (
    <EmptyState
      icon="web"
      title="Continue on your hub's web page"
      message="This step has a control that the app can't show. The device is waiting there under Discovered."
      action={{ label: 'Open web page', icon: 'open-in-new', onPress: openIntegrationsPage }}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, gap: 8 },
  progress: { marginVertical: 'auto' },
});
