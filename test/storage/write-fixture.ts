// Writes the fixture of the current format version: npx tsx test/storage/write-fixture.ts
// The fixture of a released version never changes. Raise FORMAT_VERSION, migrate the records, and add a fixture.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { FORMAT_VERSION } from '../../src/storage/record-store';
import { World } from '../simulation/world';
import { fillStore, readStoredRows } from './fill-store';

async function writeFixture(): Promise<void> {
  const world = await World.start();
  await fillStore(world);
  const filepath = join(__dirname, `store-v${FORMAT_VERSION}.json`);
  const options = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(readStoredRows(world.phone)), options));
}

void writeFixture();
