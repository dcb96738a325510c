import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MODULES_DIRECTORY, parseModuleDefinition, readKotlinModules } from './kotlin-modules';
import { readTypeScriptModules } from './typescript-modules';

const kotlinModules = readKotlinModules();
const typeScriptModules = readTypeScriptModules();

test('every module that TypeScript requires is defined in Kotlin', () => {
  const kotlinNames = kotlinModules.map(({ name }) => name);

  expect(typeScriptModules.map(({ name }) => name).sort()).toEqual(kotlinNames.sort());
});

describe.each(kotlinModules)('$name', ({ name, functions, properties, events, ...kotlinModule }) => {
  test('has the same functions, properties and events in TypeScript and Kotlin', () => {
    const typeScriptModule = typeScriptModules.find((candidate) => candidate.name === name);

    expect(typeScriptModule).toEqual({ name, functions, properties, events });
  });

  test('declares every event that it sends', () => {
    expect(events).toEqual(expect.arrayContaining(kotlinModule.sentEvents));
  });

  test('is registered in expo-module.config.json', () => {
    const configPath = path.join(MODULES_DIRECTORY, kotlinModule.directoryName, 'expo-module.config.json');

    expect(JSON.parse(readFileSync(configPath, 'utf8')).android.modules).toContain(kotlinModule.className);
  });
});

describe('parseModuleDefinition', () => {
  test.each([
    ['Function("read") { store.read() }', false, 0],
    ['Function("read") { names: Map<String, Any?>, limit: Int? -> store.read() }', false, 2],
    ['AsyncFunction("read") { name: String, promise: Promise -> store.read() }', true, 1],
    ['AsyncFunction("read") Coroutine { name: String -> store.read() }', true, 1],
  ])('reads %s', (declaration, isAsync, parameterCount) => {
    const { functions } = parseModuleDefinition(`Name("Sample")\n${declaration}`);

    expect(functions).toEqual([{ name: 'read', isAsync, parameterCount }]);
  });

  test('ignores a declaration in a comment', () => {
    expect(parseModuleDefinition('Name("Sample")\n// Function("read") { }').functions).toEqual([]);
  });
});
