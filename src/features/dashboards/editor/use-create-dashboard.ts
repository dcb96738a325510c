import { router } from 'expo-router';
import { useRuntime } from '../../../runtime/context';
import { useConnection } from '../../../runtime/hooks';
import { useOverlays } from '../../../ui';
import { generateSections } from '../layout/sections';
import { countCards, MAX_CARD_COUNT, type SectionDraft } from '../store/records';
import { formatCardLimitMessage, validateDashboardTitle } from './texts';

export interface DashboardCreator {
  createEmpty(): Promise<void>;
  createFromAreas(): Promise<void>;
  create(title: string, sections: readonly SectionDraft[]): Promise<void>;
}

/** Each function creates a dashboard on the server in scope, and opens it in the editor. */
export function useCreateDashboard(navigation: 'push' | 'replace' = 'push'): DashboardCreator {
  const { dashboards } = useRuntime();
  const { serverId, home, entities } = useConnection();
  const { askText, runReportingErrors, showSnackbar } = useOverlays();

  async function create(title: string, sections: readonly SectionDraft[]): Promise<void> {
    await runReportingErrors(() => {
      const result = dashboards.create(serverId, title, sections);
      if (result.type === 'tooManyCards') showSnackbar(formatCardLimitMessage(result.cardCount));
      else router[navigation](`/dashboards/${result.dashboardId}`);
    });
  }

  async function createWithPrompt(sections: readonly SectionDraft[]): Promise<void> {
    const cardCount = countCards(sections);
    if (cardCount > MAX_CARD_COUNT) return showSnackbar(`${formatCardLimitMessage(cardCount)} Start an empty one.`);
    const title = await askText({
      title: 'New dashboard',
      label: 'Name',
      confirmLabel: 'Create',
      validate: validateDashboardTitle,
    });
    if (title) await create(title, sections);
  }

  return {
    create,
    createEmpty: () => createWithPrompt([]),
    createFromAreas: () => createWithPrompt(generateSections(home.get(), entities)),
  };
}
