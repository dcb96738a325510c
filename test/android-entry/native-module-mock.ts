import { readKotlinModules, type FunctionDeclaration, type ModuleDeclaration } from './kotlin-modules';
import type { MockProcess } from './mock-process';

type Implementation = (...args: never[]) => unknown;
type Listener = (payload: unknown) => void;

/** Keys that `await`, Babel's interop and Jest's formatter read from any object. */
const PROBED_KEYS = new Set(['then', '__esModule', '$$typeof', 'toJSON']);

/** The test's side of one module in modules/. It accepts only the names that the Kotlin source declares. */
export class NativeModuleMock {
  private readonly implementations = new Map<string, Implementation>();
  private calls: { name: string; args: unknown[] }[] = [];
  private subscriptions = new Set<{ eventName: string; listener: Listener }>();

  constructor(private readonly declaration: ModuleDeclaration) {}

  /** Sets the body of a function or the getter of a property. Without one, the result is undefined. */
  implement(name: string, implementation: Implementation): void {
    this.assertMember(name);
    this.implementations.set(name, implementation);
  }

  setReturnValue(name: string, value: unknown): void {
    this.implement(name, () => value);
  }

  /** Returns the arguments of each call of `name` in this test. */
  getCalls(name: string): unknown[][] {
    this.assertMember(name);
    return this.calls.filter((call) => call.name === name).map((call) => call.args);
  }

  /** Calls the listeners of the running process, as Kotlin's `sendEvent` does. */
  emit(eventName: string, payload: object = {}): void {
    this.assertEvent(eventName);
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  reset(): void {
    this.implementations.clear();
    this.calls = [];
  }

  /** Creates the object that `requireNativeModule` returns in `process`. */
  createModuleObject(process: MockProcess): object {
    process.onExit(() => this.subscriptions.clear());

    const addListener = (eventName: string, listener: Listener): { remove(): void } => {
      this.assertEvent(eventName);
      const subscription = { eventName, listener };
      if (process.isRunning) this.subscriptions.add(subscription);
      return { remove: () => this.subscriptions.delete(subscription) };
    };
    const getMember = (name: string | symbol): unknown => {
      if (typeof name === 'symbol' || PROBED_KEYS.has(name)) return undefined;
      if (name === 'addListener') return addListener;
      this.assertMember(name);
      const declaration = this.declaration.functions.find((candidate) => candidate.name === name);
      if (!declaration) return this.implementations.get(name)?.();
      const call = (...args: never[]): unknown => (process.isRunning ? this.call(declaration, args) : undefined);
      return declaration.isAsync ? async (...args: never[]) => call(...args) : call;
    };
    return new Proxy({}, { get: (_target, name) => getMember(name) });
  }

  private call({ name, parameterCount }: FunctionDeclaration, args: never[]): unknown {
    if (args.length > parameterCount) {
      throw new Error(`${this.declaration.name}.${name} takes ${parameterCount} arguments, received ${args.length}.`);
    }
    this.calls.push({ name, args });
    return this.implementations.get(name)?.(...args);
  }

  private assertMember(name: string): void {
    const { functions, properties } = this.declaration;
    if (functions.some((candidate) => candidate.name === name) || properties.includes(name)) return;
    throw new Error(`The Kotlin module ${this.declaration.name} declares no function or property "${name}".`);
  }

  private assertEvent(name: string): void {
    if (this.declaration.events.includes(name)) return;
    throw new Error(`The Kotlin module ${this.declaration.name} declares no event "${name}".`);
  }
}

const mocksByName = new Map(readKotlinModules().map((module) => [module.name, new NativeModuleMock(module)]));

beforeEach(() => mocksByName.forEach((mock) => mock.reset()));

/** `name` is the argument of `Name(...)` in the module's Kotlin definition. */
export function getNativeModule(name: string): NativeModuleMock {
  const mock = mocksByName.get(name);
  if (!mock) throw new Error(`No Kotlin module in modules/ declares Name("${name}").`);
  return mock;
}

/** Makes `requireNativeModule` return these mocks. The modules of libraries keep jest-expo's mocks. */
export function installNativeModules(process: MockProcess): void {
  jest.doMock('expo', () => {
    const expo = jest.requireActual<typeof import('expo')>('expo');
    const findModule = (name: string): object | undefined => mocksByName.get(name)?.createModuleObject(process);
    return {
      ...expo,
      requireNativeModule: (name: string) => findModule(name) ?? expo.requireNativeModule(name),
      requireOptionalNativeModule: (name: string) => findModule(name) ?? expo.requireOptionalNativeModule(name),
    };
  });
}
