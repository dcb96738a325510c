import * as z from 'zod/mini';
import type { Observable } from '../../../platform/core';
import type { Core } from '../../../runtime/core';
import type { Collection } from '../../../storage/collection';
import {
  type Card,
  cardSchema,
  type Dashboard,
  dashboardSchema,
  type DashboardSection,
  type Layout,
  MAX_CARD_COUNT,
} from './records';

/** The cards of one dashboard are one record, so that opening it parses no other dashboard's cards. */
const cardListSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  cards: z.array(cardSchema).check(z.maxLength(MAX_CARD_COUNT)),
});
type CardList = z.infer<typeof cardListSchema>;

const NO_CARDS: readonly Card[] = [];

function comparePositions(first: { position: number }, second: { position: number }): number {
  return first.position - second.position;
}

/** Cards whose section is not in `sections` follow in an untitled section, so that none is lost. */
export function groupCards(sections: Dashboard['sections'], cards: readonly Card[]): DashboardSection[] {
  const groups = new Map(sections.map(({ id, title }) => [id, { id, title, cards: new Array<Card>() }]));
  for (const card of [...cards].sort(comparePositions)) {
    const group = groups.get(card.section) ?? { id: card.section, title: '', cards: [] };
    group.cards.push(card);
    groups.set(card.section, group);
  }
  return [...groups.values()];
}

/** Reads and writes the dashboards on this device. */
export class DashboardStore {
  private readonly dashboards: Collection<Dashboard>;
  private readonly cardLists: Collection<CardList>;
  private readonly listObservables = new Map<string, Observable<readonly Dashboard[]>>();
  private readonly sectionObservables = new Map<string, Observable<readonly DashboardSection[]>>();

  constructor(private readonly core: Core) {
    const { records } = core;
    this.dashboards = records.openCollection('dashboards', dashboardSchema);
    this.cardLists = records.openCollection('cardLists', cardListSchema);
  }

  find(dashboardId: string): Dashboard | undefined {
    return this.dashboards.getById(dashboardId);
  }

  getAll(): Dashboard[] {
    return [...this.dashboards.get()].sort(comparePositions);
  }

  getCards(dashboardId: string): readonly Card[] {
    return this.cardLists.getById(dashboardId)?.cards ?? NO_CARDS;
  }

  getNextPosition(serverId: string): number {
    return (this.observeList(serverId).get().at(-1)?.position ?? -1) + 1;
  }

  observeList(serverId: string): Observable<readonly Dashboard[]> {
    const observable = this.listObservables.get(serverId) ?? this.createListObservable(serverId);
    this.listObservables.set(serverId, observable);
    return observable;
  }

  observeSections(dashboardId: string): Observable<readonly DashboardSection[]> {
    const observable = this.sectionObservables.get(dashboardId) ?? this.createSectionObservable(dashboardId);
    this.sectionObservables.set(dashboardId, observable);
    return observable;
  }

  /** Creates or replaces a dashboard. Throws when `layout` has more than `MAX_CARD_COUNT` cards. */
  put(dashboard: Omit<Dashboard, 'sections'>, layout: Layout): void {
    const { id: dashboardId, serverId } = dashboard;
    const cards = layout.flatMap((section) =>
      section.cards.map((card, position) => ({ ...card, dashboardId, serverId, section: section.id, position })),
    );
    this.core.records.runTransaction(() => {
      this.dashboards.put({ ...dashboard, sections: layout.map(({ id, title }) => ({ id, title })) });
      this.cardLists.put({ id: dashboardId, serverId, cards });
    });
  }

  update(dashboardId: string, changes: Partial<Pick<Dashboard, 'title' | 'position' | 'isShared'>>): void {
    this.dashboards.update(dashboardId, changes);
  }

  remove(dashboardId: string): void {
    const { records, preferences } = this.core;
    records.runTransaction(() => {
      this.dashboards.remove(dashboardId);
      this.cardLists.remove(dashboardId);
      if (preferences.get().selectedDashboardId === dashboardId) preferences.update({ selectedDashboardId: null });
    });
  }

  private createListObservable(serverId: string): Observable<readonly Dashboard[]> {
    let list: readonly Dashboard[] = [];
    const get = (): readonly Dashboard[] => {
      const current = this.getAll().filter((dashboard) => dashboard.serverId === serverId);
      const isUnchanged = current.length === list.length && current.every((item, index) => item === list[index]);
      if (!isUnchanged) list = current;
      return list;
    };
    return { get, subscribe: this.dashboards.subscribe };
  }

  private createSectionObservable(dashboardId: string): Observable<readonly DashboardSection[]> {
    let previous: { dashboard?: Dashboard; cards?: readonly Card[]; sections: DashboardSection[] } = { sections: [] };
    return {
      get: () => {
        const dashboard = this.find(dashboardId);
        const cards = this.getCards(dashboardId);
        if (dashboard !== previous.dashboard || cards !== previous.cards) {
          previous = { dashboard, cards, sections: groupCards(dashboard?.sections ?? [], cards) };
        }
        return previous.sections;
      },
      subscribe: (listener) => {
        const subscriptions = [this.dashboards.subscribe(listener), this.cardLists.subscribe(listener)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    };
  }
}
