import { moveCard, moveSection, removeCard, restoreCard, restoreSection, setCardEntity } from './layout-edits';
import type { Layout, LayoutCard } from './records';

function createCard(id: string): LayoutCard {
  return { id, entityId: `light.${id}`, kind: 'button' };
}

function getCardIds(layout: Layout): string[][] {
  return layout.map((section) => section.cards.map(({ id }) => id));
}

const FIRST_SECTION = { id: 'first', title: '', cards: ['a', 'b', 'c'].map(createCard) };
const LAYOUT: Layout = [FIRST_SECTION, { id: 'second', title: '', cards: [createCard('d')] }];

test.each([
  ['within its section', 'first', 2, [['b', 'c', 'a'], ['d']]],
  [
    'to another section',
    'second',
    0,
    [
      ['b', 'c'],
      ['a', 'd'],
    ],
  ],
  ['nowhere when the section is gone', 'removed', 0, [['a', 'b', 'c'], ['d']]],
])('moves a card %s', (_, sectionId, index, expectedIds) => {
  expect(getCardIds(moveCard(LAYOUT, 'a', { sectionId, index }))).toEqual(expectedIds);
});

test('moves a section with its cards', () => {
  expect(getCardIds(moveSection(LAYOUT, 'first', 1))).toEqual([['d'], ['a', 'b', 'c']]);
});

test('restores a removed card at its index', () => {
  expect(restoreCard(removeCard(LAYOUT, 'b'), createCard('b'), { sectionId: 'first', index: 1 })).toEqual(LAYOUT);
});

test('does not restore a card twice', () => {
  expect(restoreCard(LAYOUT, createCard('b'), { sectionId: 'second', index: 0 })).toEqual(LAYOUT);
});

test('does not restore a section twice', () => {
  expect(restoreSection(LAYOUT, FIRST_SECTION, 1)).toEqual(LAYOUT);
});

test.each([
  ['switch.kettle', 'button'],
  ['climate.hall', 'thermostat'],
])('a button card that is repointed to %s has the kind %s', (entityId, kind) => {
  expect(setCardEntity(LAYOUT, 'a', entityId)[0]?.cards[0]).toEqual({ id: 'a', entityId, kind });
});
