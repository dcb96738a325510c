import { type ImperativeRouter, useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { AppError } from '../../common/app-error';
import { useRuntime } from '../../runtime/context';
import type { Runtime } from '../../runtime/create-runtime';
import { type Overlays, useOverlays } from '../../ui';
import { getEntityRoute } from '../links/service';
import type { Alert } from './alert';
import type { OpenRequest } from './alert-interactions';
import { parseLink } from './links';
import { type AlertAction, parseOptions, removeFormatting } from './payload';

export interface AlertCommands {
  /** Marks the alert read and follows its `clickAction`. */
  open(alert: Alert): void;
  runAction(alert: Alert, action: AlertAction): void;
  /** Deletes with an offer to undo. */
  remove(alerts: readonly Alert[]): void;
  continueFromTray(request: OpenRequest): void;
}

/** From a screen above the tabs, navigating alone would push a second set of tabs. */
function openInbox(router: ImperativeRouter): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/inbox');
}

function getClickAction(alert: Alert): string | undefined {
  const { clickAction } = parseOptions(alert, alert.receivedAtMs);
  return clickAction === 'noAction' ? undefined : clickAction;
}

function createAlertCommands(runtime: Runtime, overlays: Overlays, router: ImperativeRouter): AlertCommands {
  const { inbox, interactions } = runtime.notifications;
  const { device } = runtime.platform;
  const report = (operation: () => unknown): void => void overlays.runReportingErrors(operation);

  async function openLink({ serverId }: Alert, text: string): Promise<void> {
    const connection = runtime.connections.get(serverId);
    const server = connection.access.getServer();
    const link = parseLink(text, server);
    switch (link.kind) {
      case 'inbox':
        return openInbox(router);
      case 'entity':
        return router.push(getEntityRoute({ serverId, entityId: link.entityId }));
      case 'externalUrl':
        return device.openBrowser(link.url);
      case 'hubPath': {
        // The internal URL is used only once it is verified on this network.
        const origin = connection.session.get()?.address.url ?? server.externalUrl ?? server.cloudUrl;
        if (!origin) throw new AppError('offline', `serverId=${serverId} has no verified endpoint.`);
        return device.openBrowser(origin + link.path);
      }
      case 'unsupported':
        return overlays.showSnackbar("This alert has a link that the app doesn't open.");
    }
  }

  async function runAction(alert: Alert, action: AlertAction): Promise<void> {
    if (action.uri !== undefined) {
      inbox.markRead([alert]);
      return openLink(alert, action.uri);
    }
    if (action.requiresUnlock && device.isLocked()) throw new AppError('phoneLocked', 'The keyguard is showing.');
    if (!action.isReply) return interactions.sendAction(alert, action);
    const replyText = await overlays.askText({
      title: removeFormatting(alert.title) || action.title,
      label: 'Your reply',
      confirmLabel: 'Send',
      validate: (text) => (text ? undefined : 'Type a reply.'),
    });
    if (replyText !== undefined) await interactions.sendAction(alert, action, replyText);
  }

  /** An action that needs authentication is sent only after a tap inside the unlocked app. */
  async function continueFromTray({ alert, action }: OpenRequest): Promise<void> {
    openInbox(router);
    if (!alert) return;
    const linkText = action ? action.uri : getClickAction(alert);
    if (linkText !== undefined) return openLink(alert, linkText);
    if (!action) return;
    const question = {
      title: `${action.title}?`,
      message: removeFormatting(alert.message),
      confirmLabel: action.title,
    };
    if (action.isReply || (await overlays.askConfirmation(question))) await runAction(alert, action);
  }

  return {
    runAction: (alert, action) => report(() => runAction(alert, action)),
    continueFromTray: (request) => report(() => continueFromTray(request)),
    open: (alert) =>
      report(() => {
        inbox.markRead([alert]);
        const clickAction = getClickAction(alert);
        return clickAction && openLink(alert, clickAction);
      }),
    remove: (alerts) =>
      report(() => {
        inbox.remove(alerts);
        const message = alerts.length === 1 ? 'Notification deleted' : `${alerts.length} notifications deleted`;
        overlays.showSnackbar(message, { label: 'Undo', onPress: () => report(() => inbox.restore(alerts)) });
      }),
  };
}

export function useAlertCommands(): AlertCommands {
  const runtime = useRuntime();
  const overlays = useOverlays();
  // The global `router` throws during the first render, which is when a tap that started the app continues.
  const router = useRouter();
  return useMemo(() => createAlertCommands(runtime, overlays, router), [runtime, overlays, router]);
}

/** Continues a tap in the tray that opened the app. Mount it where it lives as long as the tabs do. */
export function useTrayNavigation(): void {
  const { interactions } = useRuntime().notifications;
  const commands = useAlertCommands();
  useEffect(() => {
    function handleRequest(): void {
      const request = interactions.takeOpenRequest();
      if (request) commands.continueFromTray(request);
    }
    handleRequest();
    return interactions.openRequest.subscribe(handleRequest);
  }, [interactions, commands]);
}
