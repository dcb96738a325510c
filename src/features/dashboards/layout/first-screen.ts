import * as z from 'zod/mini';
import type { CacheTable } from '../../../storage/cache';
import { cardKindSchema } from '../service';
import type { ViewSection } from './sections';
import { type Summary, SUMMARY_KINDS } from './summary';

/** Fills a large tablet. */
const FIRST_SCREEN_CARD_COUNT = 60;
const FIRST_SCREEN_KEY = 'firstScreen';

/** All that the generated dashboard needs for its first paint. Its size does not depend on the home's. */
export interface FirstScreen {
  sections: ViewSection[];
  summary: Summary;
}

const firstScreenSchema = z.object({
  sections: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      icon: z.nullable(z.string()),
      floorName: z.nullable(z.string()),
      readingEntityIds: z.array(z.string()),
      cards: z.array(z.object({ entityId: z.string(), kind: cardKindSchema })),
    }),
  ),
  summary: z.object({
    counts: z.record(z.enum(SUMMARY_KINDS), z.number()),
    personCount: z.number(),
    weatherEntityId: z.nullable(z.string()),
  }),
});

function truncateSections(sections: readonly ViewSection[]): ViewSection[] {
  const firstSections: ViewSection[] = [];
  let remainingCount = FIRST_SCREEN_CARD_COUNT;
  for (const section of sections) {
    if (remainingCount <= 0) break;
    firstSections.push({ ...section, cards: section.cards.slice(0, remainingCount) });
    remainingCount -= section.cards.length;
  }
  return firstSections;
}

export function readFirstScreen(table: CacheTable): FirstScreen | undefined {
  return firstScreenSchema.safeParse(table.read(FIRST_SCREEN_KEY)).data;
}

export function writeFirstScreen(table: CacheTable, sections: readonly ViewSection[], summary: Summary): void {
  table.write([[FIRST_SCREEN_KEY, { sections: truncateSections(sections), summary }]]);
}
