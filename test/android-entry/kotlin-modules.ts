import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODULES_DIRECTORY = path.join(__dirname, '../../modules');

export interface FunctionDeclaration {
  name: string;
  isAsync: boolean;
  parameterCount: number;
}

/** What JavaScript can use of a native module. Each list is sorted by name. */
export interface ModuleDeclaration {
  name: string;
  functions: FunctionDeclaration[];
  properties: string[];
  events: string[];
}

export interface KotlinModule extends ModuleDeclaration {
  /** The directory in modules/. */
  directoryName: string;
  /** The qualified name of the Kotlin class. */
  className: string;
  /** The literal event names that the class passes to `sendEvent`. */
  sentEvents: string[];
}

const COMMENT_PATTERN = /^\s*(\/\/.*$|\/\*[^]*?\*\/)/gm;
const FUNCTION_PATTERN = /\b(Async)?Function(?:<.*>)?\("(\w+)"\)\s*(?:Coroutine\s*)?\{\s*(\w+\s*:[\w\s<>?,.:*]+->)?/g;

export function sortByName<T extends { name: string }>(items: T[]): T[] {
  return [...items].sort((first, second) => first.name.localeCompare(second.name));
}

function findCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Expo supplies a `Promise` parameter itself. */
function countParameters(parameterList: string): number {
  return findCaptures(parameterList, /\w+\s*:\s*(\w+)/g).filter((type) => type !== 'Promise').length;
}

/** Reads an Expo `ModuleDefinition`. Names must be string literals, and lambda parameters must have types. */
export function parseModuleDefinition(kotlinSource: string): ModuleDeclaration {
  const source = kotlinSource.replace(COMMENT_PATTERN, '');
  const [name] = findCaptures(source, /\bName\("(\w+)"\)/g);
  if (!name) throw new Error('The ModuleDefinition has no Name("...") with a string literal.');

  const functions = [...source.matchAll(FUNCTION_PATTERN)].map(([, asyncPrefix, functionName = '', parameters]) => ({
    name: functionName,
    isAsync: asyncPrefix !== undefined,
    parameterCount: countParameters(parameters ?? ''),
  }));
  return {
    name,
    functions: sortByName(functions),
    properties: findCaptures(source, /\b(?:Property|Constant)\("(\w+)"\)/g).sort(),
    events: findCaptures(findCaptures(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g).sort(),
  };
}

export function readKotlinModules(): KotlinModule[] {
  return globSync('*/android/src/main/**/*.kt', { cwd: MODULES_DIRECTORY }).flatMap((relativePath) => {
    const source = readFileSync(path.join(MODULES_DIRECTORY, relativePath), 'utf8');
    if (!/\bModuleDefinition\s*\{/.test(source)) return [];

    const [packageName] = findCaptures(source, /^package ([\w.]+)/gm);
    const [simpleName] = findCaptures(source, /\bclass (\w+)\s*:\s*Module\(\)/g);
    return {
      ...parseModuleDefinition(source),
      directoryName: relativePath.slice(0, relativePath.indexOf(path.sep)),
      className: `${packageName}.${simpleName}`,
      sentEvents: findCaptures(source, /\bsendEvent\(\s*"(\w+)"/g),
    };
  });
}
