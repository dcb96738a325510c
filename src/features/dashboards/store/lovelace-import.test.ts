import * as fc from 'fast-check';
import { getDomain } from '../../../entities';
import { getCardKinds } from './card-kinds';
import { convertLovelaceConfig, type ImportedView } from './lovelace-import';

const LAMP = { entityId: 'light.lamp', kind: 'toggle' };
const FAN = { entityId: 'fan.attic', kind: 'toggle' };
const LAMP_TILE = { type: 'tile', entity: 'light.lamp' };
const FAN_TILE = { type: 'tile', entity: 'fan.attic' };

function convertViews(config: unknown): ImportedView[] {
  const result = convertLovelaceConfig(config);
  return result.type === 'views' ? result.views : [];
}

function convertCards(...cards: unknown[]): ImportedView | undefined {
  return convertViews({ views: [{ title: 'Home', cards }] })[0];
}

test.each([
  ['a tile', LAMP_TILE, [LAMP]],
  ['a button', { type: 'button', entity: 'light.lamp' }, [{ entityId: 'light.lamp', kind: 'button' }]],
  ['an entity card', { type: 'entity', entity: 'light.lamp' }, [{ entityId: 'light.lamp', kind: 'sensor' }]],
  ['a kind that does not fit', { type: 'thermostat', entity: 'light.lamp' }, [LAMP]],
  ['an id with capitals and spaces', { type: 'tile', entity: ' Light.Lamp ' }, [LAMP]],
  ['a glance card', { type: 'glance', entities: ['light.lamp', { entity: 'fan.attic' }] }, [LAMP, FAN]],
  [
    'a grid in a stack',
    { type: 'vertical-stack', cards: [{ type: 'grid', cards: [LAMP_TILE] }, FAN_TILE] },
    [LAMP, FAN],
  ],
  ['a conditional card', { type: 'conditional', conditions: [{ entity: 'fan.attic' }], card: LAMP_TILE }, [LAMP]],
  ['a conditional row', { type: 'entities', entities: [{ type: 'conditional', row: { entity: 'fan.attic' } }] }, [FAN]],
  ['a custom card with an entity', { type: 'custom:mushroom-light-card', entity: 'light.lamp' }, [LAMP]],
  ['a camera', { type: 'picture-glance', camera_image: 'camera.door' }, [{ entityId: 'camera.door', kind: 'camera' }]],
])('converts %s', (_, card, expectedCards) => {
  expect(convertCards(card)?.sections).toEqual([{ title: 'Home', cards: expectedCards }]);
});

test('gives a titled entities card its own section', () => {
  const view = convertCards({ type: 'entities', title: 'Lights', entities: ['light.lamp'] }, FAN_TILE);

  expect(view?.sections).toEqual([
    { title: 'Lights', cards: [LAMP] },
    { title: 'Home', cards: [FAN] },
  ]);
});

test('names the sections of a sections view after their headings', () => {
  const sections = [
    { type: 'grid', cards: [{ type: 'heading', heading: 'Lounge' }, LAMP_TILE] },
    { type: 'grid', title: 'Attic', cards: [FAN_TILE] },
  ];

  expect(convertViews({ views: [{ type: 'sections', sections }] })[0]?.sections).toEqual([
    { title: 'Lounge', cards: [LAMP] },
    { title: 'Attic', cards: [FAN] },
  ]);
});

test('lists the cards that have no equivalent', () => {
  const view = convertCards({ type: 'markdown' }, LAMP_TILE, { type: 'map', entities: ['person.sam'] }, 7);

  expect(view?.skippedTypes).toEqual(['markdown', 'map', 'unknown']);
});

test('reports that conditions were dropped', () => {
  expect(convertCards({ ...LAMP_TILE, visibility: [{ condition: 'user' }] })?.hasConditions).toBe(true);
});

test('skips a stack that is nested 10,000 deep', () => {
  let card: unknown = LAMP_TILE;
  for (let depth = 0; depth < 10_000; depth++) card = { type: 'vertical-stack', cards: [card] };

  expect(convertCards(card)).toMatchObject({ sections: [], skippedTypes: ['unknown'] });
});

test.each([
  [null, 'generated'],
  [{ strategy: { type: 'original-states' } }, 'generated'],
  [{ views: [{ title: 'Home' }] }, 'empty'],
  [{ views: 'none' }, 'empty'],
])('classifies %j as %s', (config, type) => {
  expect(convertLovelaceConfig(config)).toEqual({ type });
});

test('gives only valid cards for arbitrary JSON', async () => {
  const entity = fc.oneof(fc.constantFrom('light.lamp', 'climate.hall', 'constructor.name'), fc.jsonValue());
  const type = fc.oneof(
    fc.constantFrom('tile', 'entities', 'conditional', 'heading', 'section', 'thermostat', 'custom:x', '__proto__'),
    fc.jsonValue(),
  );
  const { list } = fc.letrec((tie) => ({
    list: fc.array(tie('node'), { maxLength: 3 }),
    node: fc.oneof(
      { maxDepth: 3 },
      entity,
      fc.record(
        { type, entity, title: fc.jsonValue(), card: tie('node'), cards: tie('list'), entities: tie('list') },
        { requiredKeys: [] },
      ),
    ),
  }));
  const view = fc.record({ cards: list, sections: list, badges: list });
  const config = fc.oneof(fc.jsonValue(), fc.record({ views: fc.array(view, { maxLength: 2 }) }));

  await fc.assert(
    fc.property(config, (value) => {
      const sections = convertViews(value).flatMap((importedView) => importedView.sections);
      for (const { entityId, kind } of sections.flatMap((section) => section.cards)) {
        expect(entityId).toMatch(/^\w+\.\w+$/);
        expect(getCardKinds({ domain: getDomain(entityId) })).toContain(kind);
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});
