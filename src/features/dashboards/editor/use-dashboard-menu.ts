import { MIN_SHARING_VERSION, supportsSharing } from '../../../hub/shared-dashboards';
import { useRuntime } from '../../../runtime/context';
import { useServer } from '../../../runtime/hooks';
import { type MenuItem, useOverlays } from '../../../ui';
import type { Dashboard } from '../service';
import { validateDashboardTitle } from './texts';

/** Returns a function that opens the menu to rename, share or delete a dashboard of the server in scope. */
export function useDashboardMenu(onDeleted?: () => void): (dashboard: Dashboard) => void {
  const { dashboards } = useRuntime();
  const { askConfirmation, askText, runReportingErrors, showMenu } = useOverlays();
  const canShare = supportsSharing(useServer()?.hubVersion ?? '');

  async function renameDashboard(dashboard: Dashboard): Promise<void> {
    const title = await askText({
      title: 'Rename dashboard',
      label: 'Name',
      confirmLabel: 'Save',
      initialValue: dashboard.title,
      validate: validateDashboardTitle,
    });
    if (title) await runReportingErrors(() => dashboards.rename(dashboard.id, title));
  }

  async function deleteDashboard(dashboard: Dashboard): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${dashboard.title}?`,
      message: dashboard.isShared
        ? "It disappears for your household too. This can't be undone."
        : "Its cards are removed. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runReportingErrors(() => dashboards.remove(dashboard.id)))) onDeleted?.();
  }

  function getShareItem(dashboard: Dashboard): MenuItem {
    const onPress = (): void => void runReportingErrors(() => dashboards.setShared(dashboard, !dashboard.isShared));
    if (dashboard.isShared) {
      return { title: 'Stop sharing', subtitle: 'Only you keep it', icon: 'account-off-outline', onPress };
    }
    return {
      title: 'Share with household',
      subtitle: canShare
        ? 'Everyone on your hub sees it in this app'
        : `Needs Home Assistant ${MIN_SHARING_VERSION} or newer`,
      icon: 'account-multiple-outline',
      isDisabled: !canShare,
      onPress,
    };
  }

  return (dashboard) =>
    showMenu(dashboard.title, [
      { title: 'Rename', icon: 'pencil-outline', onPress: () => void renameDashboard(dashboard) },
      getShareItem(dashboard),
      { title: 'Delete', icon: 'delete-outline', tone: 'alert', onPress: () => void deleteDashboard(dashboard) },
    ]);
}
