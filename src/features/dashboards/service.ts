import type { AppError } from '../../common/app-error';
import { createObservableValue } from '../../common/observable-value';
import type { ServerConnection } from '../../connection/server-connection';
import { supportsSharing } from '../../hub/shared-dashboards';
import type { Observable, Unsubscribe } from '../../platform/core';
import type { Core } from '../../runtime/core';
import { DashboardStore, groupCards } from './store/dashboard-store';
import { setCardEntity } from './store/layout-edits';
import {
  type Card,
  countCards,
  type Dashboard,
  type DashboardSection,
  type Layout,
  MAX_CARD_COUNT,
  type SectionDraft,
} from './store/records';
import { type Share, ShareStore } from './store/share-store';
import { ShareSync } from './store/share-sync';

export { getCardKinds, getDefaultCardKind } from './store/card-kinds';
export { cardKindSchema, cardSchema, dashboardSchema, MAX_CARD_COUNT } from './store/records';
export type { Card, CardKind, Dashboard, DashboardSection, SectionDraft } from './store/records';

export type SaveResult = { type: 'saved'; dashboardId: string } | { type: 'tooManyCards'; cardCount: number };

/** Every write is synchronous and throws `storageWriteFailed` when the device cannot store it. */
export interface DashboardService {
  /** A server's dashboards in the user's order, including the household's. The same id gives the same observable. */
  observeList(serverId: string): Observable<readonly Dashboard[]>;
  /** A dashboard's sections with their cards; empty for an unknown id. The same id gives the same observable. */
  observeSections(dashboardId: string): Observable<readonly DashboardSection[]>;
  find(dashboardId: string): Dashboard | undefined;
  create(serverId: string, title: string, sections: readonly SectionDraft[]): SaveResult;
  rename(dashboardId: string, title: string): void;
  reorder(dashboardIds: readonly string[]): void;
  remove(dashboardId: string): void;
  saveLayout(dashboard: Dashboard, layout: Layout): SaveResult;
  /** Points a card at another entity, and changes its kind when that no longer fits. */
  repointCard(card: Pick<Card, 'id' | 'dashboardId'>, entityId: string): void;
  /** The hub receives this, and every later change of a shared dashboard, as soon as it is reachable. */
  setShared(dashboard: Dashboard, isShared: boolean): void;
  shares: Observable<readonly Share[]>;
  /** By server id, the reason why the hub refused the latest write of a shared dashboard. */
  shareErrors: Observable<Readonly<Record<string, AppError | null>>>;
  /** For a backup: the dashboards of every server that were created on this device, and their cards. */
  exportRecords(): { dashboards: Dashboard[]; cards: Card[] };
  /**
   * From a backup: creates `dashboard`, or replaces the one with its id. It takes those of `cards` that have its id
   * and ignores `dashboard.isShared`. Joins an open transaction.
   */
  importRecords(dashboard: Dashboard, cards: readonly Card[]): SaveResult;
}

export function createDashboardService(core: Core): DashboardService {
  const { platform, records } = core;
  const store = new DashboardStore(core);
  const shareStore = new ShareStore(core, store);
  const shareErrors = createObservableValue<Record<string, AppError | null>>({});

  function saveLayout(dashboard: Omit<Dashboard, 'sections'>, layout: Layout): SaveResult {
    const cardCount = countCards(layout);
    if (cardCount > MAX_CARD_COUNT) return { type: 'tooManyCards', cardCount };
    shareStore.recordChange(dashboard.id, () => store.put(dashboard, layout));
    return { type: 'saved', dashboardId: dashboard.id };
  }

  function create(serverId: string, title: string, sections: readonly SectionDraft[]): SaveResult {
    const createId = (): string => platform.crypto.createUuid();
    const layout = sections.map((section) => ({
      id: createId(),
      title: section.title,
      cards: section.cards.map(({ entityId, kind }) => ({ id: createId(), entityId, kind })),
    }));
    const position = store.getNextPosition(serverId);
    return saveLayout({ id: createId(), serverId, title, position, isShared: false }, layout);
  }

  function startSync(connection: ServerConnection): Unsubscribe {
    const { serverId } = connection;
    const onWriteResult = (error: AppError | null): void =>
      shareErrors.set({ ...shareErrors.get(), [serverId]: error });
    return connection.onSession(({ socket }) => {
      if (!supportsSharing(socket.hubVersion)) return undefined;
      const sync = new ShareSync({ core, shareStore, serverId, socket, onWriteResult });
      return () => sync.stop();
    });
  }

  core.cleanups.add(core.connections.onConnection(startSync));

  return {
    observeList: (serverId) => store.observeList(serverId),
    observeSections: (dashboardId) => store.observeSections(dashboardId),
    find: (dashboardId) => store.find(dashboardId),
    create,
    saveLayout,
    shareErrors,
    shares: shareStore.shares,
    setShared: (dashboard, isShared) => shareStore.setShared(dashboard, isShared),
    remove: (dashboardId) => shareStore.recordChange(dashboardId, () => store.remove(dashboardId)),
    rename: (dashboardId, title) => shareStore.recordChange(dashboardId, () => store.update(dashboardId, { title })),
    reorder: (dashboardIds) =>
      records.runTransaction(() => dashboardIds.forEach((id, position) => store.update(id, { position }))),
    repointCard: ({ id, dashboardId }, entityId) => {
      const dashboard = store.find(dashboardId);
      if (dashboard) saveLayout(dashboard, setCardEntity(store.observeSections(dashboardId).get(), id, entityId));
    },
    exportRecords: () => {
      const dashboards = store.getAll().filter(({ id }) => !shareStore.shares.getById(id)?.isReceived);
      return { dashboards, cards: dashboards.flatMap(({ id }) => store.getCards(id)) };
    },
    importRecords: (dashboard, cards) => {
      const ownCards = cards.filter((card) => card.dashboardId === dashboard.id);
      const isShared = store.find(dashboard.id)?.isShared ?? false;
      return saveLayout({ ...dashboard, isShared }, groupCards(dashboard.sections, ownCards));
    },
  };
}
