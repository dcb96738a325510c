import * as fc from 'fast-check';
import { type Backup, type BackupBinding, MAX_BACKUP_BYTE_COUNT, parseBackup, readBackup } from './backup-file';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const WIDGET: BackupBinding = { id: 'widget', kind: 'actionWidget', entityId: 'light.hall', call: null, label: 'Hall' };

function createBackup({ bindings = [WIDGET], cardCount = 1 } = {}): Backup {
  const cards = Array.from({ length: cardCount }, () => ({ entityId: 'light.hall', kind: 'toggle' as const }));
  const dashboards = [{ id: 'evening', title: 'Evening', sections: [{ title: '', cards }] }];
  return {
    format: 'home-companion-backup',
    version: 1,
    preferences: { theme: 'dark', isScreenKeptOn: false, selectedDashboardId: null },
    servers: [{ id: 'home', name: 'Home', urls: [], dashboards, bindings }],
  };
}

const TEXT = JSON.stringify(createBackup(), null, 2);
const CODE_CALL = { domain: 'lock', service: 'unlock', target: {}, data: { code: '1234' } };

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['other text', 'name,room', "This isn't a backup from this app. A backup is a .json file."],
  ['other JSON', '[1]', "This isn't a backup from this app."],
  ['a truncated file', TEXT.slice(0, 200), "This backup is cut off or has a typing error, so it isn't valid JSON."],
  ['UTF-16', [...TEXT].join('\0'), "This file isn't UTF-8 text. Choose the backup as the app exported it."],
  [
    'a newer version',
    TEXT.replace('"version": 1', '"version": 2'),
    'This backup is from a newer version of the app. Update the app first.',
  ],
  [
    'more than 5 MB',
    TEXT + ' '.repeat(MAX_BACKUP_BYTE_COUNT),
    'This file is larger than 5 MB, which is the limit for a backup.',
  ],
  ['501 cards', JSON.stringify(createBackup({ cardCount: 501 })), '“Evening” has 501 cards. The limit is 500.'],
  [
    'a repeated id',
    JSON.stringify(createBackup({ bindings: [WIDGET, WIDGET] })),
    'This backup uses the id “widget” twice.',
  ],
  [
    'a stored code',
    JSON.stringify(createBackup({ bindings: [{ ...WIDGET, call: CODE_CALL }] })),
    'This backup has a missing or invalid value at servers 1 › bindings 1 › call.',
  ],
  [
    'a tag without a UUID',
    JSON.stringify(createBackup({ bindings: [{ ...WIDGET, kind: 'nfcTag' }] })),
    'This backup has a missing or invalid value at servers 1 › bindings 1 › id.',
  ],
])('refuses %s with its cause', (_name, text, message) => {
  expect(parseBackup(text)).toEqual({ isValid: false, message });
});

test('does not read a file whose size is over the limit', async () => {
  const readText = jest.fn();

  const result = await readBackup({ byteCount: MAX_BACKUP_BYTE_COUNT + 1, readText });

  expect(result.isValid).toBe(false);
  expect(readText).not.toHaveBeenCalled();
});

test('a byte order mark, line endings and indentation do not change the result', async () => {
  const label = fc.string({ unit: 'binary', minLength: 1, maxLength: 15 });
  const format = fc.record({
    prefix: fc.constantFrom('', '\ufeff'),
    newline: fc.constantFrom('\n', '\r\n'),
    indent: fc.nat(4),
  });
  await fc.assert(
    fc.property(label, format, (text, { prefix, newline, indent }) => {
      const backup = createBackup({ bindings: [{ ...WIDGET, label: text }] });
      const fileText = prefix + JSON.stringify(backup, null, indent).replaceAll('\n', newline) + newline;
      expect(parseBackup(fileText)).toEqual({ isValid: true, backup });
    }),
    PROPERTY_OPTIONS,
  );
});

test('no truncated file is accepted', async () => {
  await fc.assert(
    fc.property(fc.nat(TEXT.length - 1), (length) => {
      expect(parseBackup(TEXT.slice(0, length)).isValid).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
