import { readFileSync } from 'node:fs';
import { getIconCodePoint } from '../bindings/service';

const GLYPHS_PATH = 'modules/companion-surfaces/src/main/java/app/hearth/companion/surfaces/logic/Glyphs.kt';

const constants = [...readFileSync(GLYPHS_PATH, 'utf8').matchAll(/const val (\w+) = (\w+)/g)];

test.each(constants.map(([, name = '', value]) => ({ name, codePoint: Number(value) })))(
  'Glyphs.$name is the code point of that icon in the installed font',
  ({ name, codePoint }) => {
    expect(codePoint).toBe(getIconCodePoint(name.toLowerCase().replaceAll('_', '-')));
  },
);
