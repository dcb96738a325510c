import type { ReactNode } from 'react';
import {
  getBooleanAttribute,
  getNumberAttribute,
  getStringAttribute,
  hasFeature,
  UPDATE_FEATURES,
} from '../../../entities';
import { useRuntime } from '../../../runtime/context';
import { useServer } from '../../../runtime/hooks';
import { Button, Notice, Text, useOverlays } from '../../../ui';
import { ActionRow, ServiceButton } from '../controls/action-buttons';
import { Card } from '../controls/cards';
import { DialFace } from '../controls/dial';
import { DialReadout } from '../controls/dial-readout';
import { Hero, StateBadge, StateHeader } from '../controls/hero';
import { useDetail } from '../detail-context';

function InstallButton(): ReactNode {
  const { entity, isDisabled, callService } = useDetail();
  const { askConfirmation } = useOverlays();
  const canBackUp = hasFeature(entity, UPDATE_FEATURES.backup);

  async function installUpdate(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Install ${getStringAttribute(entity, 'latest_version') ?? 'the update'}?`,
      message: `${canBackUp ? 'Your hub makes a backup first. ' : ''}The device may restart and be unavailable for a while.`,
      confirmLabel: 'Install',
    });
    if (isConfirmed) await callService('install', canBackUp ? { backup: true } : {});
  }

  return <Button icon="download" label="Install update" isDisabled={isDisabled} onPress={() => void installUpdate()} />;
}

function AdminActions(): ReactNode {
  const { entity } = useDetail();
  const isAvailable = entity.state === 'on';
  // The hub refuses to skip an update that installs itself.
  const canSkip = isAvailable && getBooleanAttribute(entity, 'auto_update') !== true;
  return (
    <ActionRow>
      {isAvailable && hasFeature(entity, UPDATE_FEATURES.install) && <InstallButton />}
      {canSkip && <ServiceButton service="skip" icon="debug-step-over" />}
      {getStringAttribute(entity, 'skipped_version') && <ServiceButton service="clear_skipped" icon="restore" />}
    </ActionRow>
  );
}

function ReleaseCard(): ReactNode {
  const { entity } = useDetail();
  const { device } = useRuntime().platform;
  const { runReportingErrors } = useOverlays();
  const summary = getStringAttribute(entity, 'release_summary');
  const url = getStringAttribute(entity, 'release_url') ?? '';
  const hasWebUrl = /^https?:\/\//i.test(url);
  if (!summary && !hasWebUrl) return null;
  return (
    <Card title="What's new">
      {!!summary && <Text>{summary}</Text>}
      {hasWebUrl && (
        <Button
          variant="neutral"
          icon="open-in-new"
          label="Read the release notes"
          onPress={() => void runReportingErrors(() => device.openBrowser(url))}
        />
      )}
    </Card>
  );
}

export function UpdateControls(): ReactNode {
  const { entity, presentation } = useDetail();
  const isAdmin = useServer()?.userIsAdmin === true;
  const isInstalling = getBooleanAttribute(entity, 'in_progress') === true;
  const percent = getNumberAttribute(entity, 'update_percentage');
  const versions = ['installed_version', 'latest_version'].flatMap((name) => getStringAttribute(entity, name) ?? []);
  const versionText = [...new Set(versions)].join(' → ') || null;
  const isSkipped = entity.state === 'off' && !!getStringAttribute(entity, 'skipped_version');
  return (
    <>
      {isInstalling ? (
        <DialFace tone={presentation.tone} progress={(percent ?? 0) / 100}>
          <DialReadout
            status="Installing"
            tone={presentation.tone}
            value={percent === null ? '…' : `${Math.round(percent)} %`}
            caption={versionText}
          />
        </DialFace>
      ) : (
        <Hero>
          <StateBadge />
          <StateHeader title={isSkipped ? 'Update skipped' : undefined} caption={versionText} />
          {isAdmin && <AdminActions />}
        </Hero>
      )}
      {!isAdmin && entity.state === 'on' && (
        <Notice icon="shield-account-outline" message="Only an administrator of your hub can install updates." />
      )}
      <ReleaseCard />
    </>
  );
}
