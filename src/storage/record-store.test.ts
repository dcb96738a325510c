import * as z from 'zod/mini';
import { FakeDatabaseProvider } from '../../dev/fake-platform/storage';
import { RecordStore } from './record-store';

const noteSchema = z.object({ id: z.string(), serverId: z.string(), text: z.string() });
const NOTE = { id: 'a', serverId: 'home', text: 'first' };

function openStore(databases = new FakeDatabaseProvider(new Map())) {
  const records = new RecordStore(databases.open('records'));
  return { databases, records, notes: records.openCollection('notes', noteSchema) };
}

test('a record is durable when put returns', () => {
  const { databases, notes } = openStore();

  notes.put(NOTE);

  expect(openStore(databases).notes.get()).toEqual([NOTE]);
});

test('the first write stores the format version', () => {
  const { databases, notes } = openStore();

  notes.put(NOTE);

  expect(databases.open('records').getRow('meta', 'formatVersion')).toBe('1');
});

test('a failed write throws, notifies nobody and keeps the previous record', () => {
  const { databases, notes } = openStore();
  notes.put(NOTE);
  const listener = jest.fn();
  notes.subscribe(listener);
  databases.isDiskFull = true;

  expect(() => notes.update('a', { text: 'second' })).toThrow(expect.objectContaining({ code: 'storageWriteFailed' }));
  expect(notes.get()).toEqual([NOTE]);
  expect(listener).not.toHaveBeenCalled();
});

test('a transaction that throws changes nothing, also in a table that it loaded', () => {
  const { databases, notes: previousNotes } = openStore();
  previousNotes.put(NOTE);
  const { records, notes } = openStore(databases);

  const update = () =>
    records.runTransaction(() => {
      notes.put({ ...NOTE, id: 'b' });
      throw new Error('rejected');
    });

  expect(update).toThrow('rejected');
  expect(notes.get()).toEqual([NOTE]);
});

test('a listener can write', () => {
  const { notes } = openStore();
  notes.subscribe(() => notes.update('a', { text: 'edited' }));

  notes.put(NOTE);

  expect(notes.getById('a').text).toBe('edited');
});

test('an unreadable row is hidden and stays in the database', () => {
  const databases = new FakeDatabaseProvider(new Map());
  databases.open('records').write([{ table: 'notes', key: 'broken', value: '{"id":' }]);
  const { notes } = openStore(databases);

  notes.put(NOTE);

  expect(notes.get()).toEqual([NOTE]);
  expect(databases.open('records').getKeys('notes')).toEqual(['broken', 'a']);
});

test("removing a server's records leaves those of other servers", () => {
  const { records, notes } = openStore();
  notes.put(NOTE);
  notes.put({ id: 'b', serverId: 'cabin', text: 'other' });

  records.removeServerRecords('home');

  expect(notes.get().map(({ id }) => id)).toEqual(['b']);
});
