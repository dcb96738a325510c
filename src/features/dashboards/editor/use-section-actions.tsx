import { getDomain } from '../../../entities';
import { useRuntime } from '../../../runtime/context';
import { useConnection } from '../../../runtime/hooks';
import { createMoveItems, useOverlays } from '../../../ui';
import { ServerScope } from '../../controls';
import { getDefaultCardKind } from '../store/card-kinds';
import { addCards, moveSection, removeSection, renameSection, restoreSection } from '../store/layout-edits';
import { countCards, type DashboardSection, type LayoutCard } from '../store/records';
import { CardPickerSheet } from './card-picker-sheet';
import { formatCount, formatSectionTitle, validateSectionTitle } from './texts';
import type { EditLayout } from './use-layout-editor';

export interface SectionActions {
  /** Resolves with whether a section was added. */
  addSection(): Promise<boolean>;
  /** Without `section`, the cards go to a new section that has no title. */
  pickCards(section?: DashboardSection): Promise<void>;
  showSectionMenu(section: DashboardSection): void;
}

export function useSectionActions(sections: readonly DashboardSection[], editLayout: EditLayout): SectionActions {
  const { crypto } = useRuntime().platform;
  const { serverId } = useConnection();
  const { askText, showMenu, showSheet, showSnackbar } = useOverlays();

  function askTitle(title: string, confirmLabel: string, initialValue?: string): Promise<string | undefined> {
    return askText({ title, confirmLabel, initialValue, label: 'Title (optional)', validate: validateSectionTitle });
  }

  function appendSection(title: string, cards: LayoutCard[]): boolean {
    return editLayout((layout) => [...layout, { id: crypto.createUuid(), title, cards }]);
  }

  async function addSection(): Promise<boolean> {
    const title = await askTitle('New section', 'Add');
    return title !== undefined && appendSection(title, []);
  }

  async function pickCards(section?: DashboardSection): Promise<void> {
    const entityIds = await showSheet<readonly string[]>((close) => (
      <ServerScope serverId={serverId}>
        <CardPickerSheet cardCount={countCards(sections)} onClose={close} />
      </ServerScope>
    ));
    if (!entityIds) return;
    const cards = entityIds.map((entityId) => ({
      id: crypto.createUuid(),
      entityId,
      kind: getDefaultCardKind({ domain: getDomain(entityId) }),
    }));
    if (section) editLayout((layout) => addCards(layout, section.id, cards));
    else appendSection('', cards);
  }

  async function renameWithPrompt(section: DashboardSection): Promise<void> {
    const title = await askTitle('Rename section', 'Save', section.title);
    if (title !== undefined) editLayout((layout) => renameSection(layout, section.id, title));
  }

  function removeWithUndo(section: DashboardSection, index: number): void {
    if (!editLayout((layout) => removeSection(layout, section.id))) return;
    showSnackbar(`${formatSectionTitle(section)} removed`, {
      label: 'Undo',
      onPress: () => editLayout((layout) => restoreSection(layout, section, index)),
    });
  }

  function showSectionMenu(section: DashboardSection): void {
    const index = sections.indexOf(section);
    const moveTo = (toIndex: number): void => void editLayout((layout) => moveSection(layout, section.id, toIndex));
    showMenu(formatSectionTitle(section), [
      { title: 'Rename', icon: 'pencil-outline', onPress: () => void renameWithPrompt(section) },
      ...createMoveItems(index, sections.length, moveTo),
      {
        title: 'Remove section',
        subtitle: section.cards.length > 0 ? `With its ${formatCount(section.cards.length, 'card')}` : undefined,
        icon: 'delete-outline',
        tone: 'alert',
        onPress: () => removeWithUndo(section, index),
      },
    ]);
  }

  return { addSection, pickCards, showSectionMenu };
}
