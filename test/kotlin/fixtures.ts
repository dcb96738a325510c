import fs from 'node:fs';
import path from 'node:path';

/**
 * Hands a value that TypeScript produced to the Kotlin tests. Call it from a `*.fixtures.test.ts`; it writes only under
 * `npm run test:kotlin`. Kotlin reads `File(System.getProperty("fixtureDirectory"), "<name>.json")`.
 */
export function writeKotlinFixture(name: string, value: unknown): void {
  const directory = process.env.KOTLIN_FIXTURE_DIRECTORY;
  if (!directory) return;
  fs.writeFileSync(path.join(directory, `${path.basename(name, '.json')}.json`), JSON.stringify(value));
}
