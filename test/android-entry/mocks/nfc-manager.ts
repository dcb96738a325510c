import { getNativeModule } from '../native-module-mock';

type Callback = (error?: string | null, result?: unknown) => void;

export const companionNfc = getNativeModule('CompanionNfc');

function createReaderState() {
  return {
    /** The options of the running tag registration, or null without one. */
    registration: null as Record<string, unknown> | null,
    /** Answers the pending `requestTechnology`. */
    pendingRequest: null as Callback | null,
    ndefStatus: { isWritable: true, maxSize: 137 },
    writeError: null as string | null,
    writes: [] as { method: string; bytes: number[] }[],
  };
}

export const nfcReader = createReaderState();

beforeEach(() => {
  Object.assign(nfcReader, createReaderState());
  companionNfc.setReturnValue('getState', 'on');
});

/** Completes the pending request as a tag with the technology `tech` does. */
export function presentTag(tech: string): void {
  nfcReader.pendingRequest?.(null, tech);
  nfcReader.pendingRequest = null;
}

function createWriteMethod(method: string) {
  return (bytes: number[], _options: object, callback: Callback): void => {
    if (!nfcReader.writeError) nfcReader.writes.push({ method, bytes });
    callback(nfcReader.writeError);
  };
}

/** Mocks only the native module, so the library's JavaScript runs. */
export function installMock(): void {
  require('react-native').NativeModules.NfcManager = {
    addListener: () => undefined,
    removeListeners: () => undefined,
    start: (callback: Callback) => callback(),
    hasTagEventRegistration: (callback: Callback) => callback(null, nfcReader.registration !== null),
    registerTagEvent: (options: Record<string, unknown>, callback: Callback) => {
      nfcReader.registration = options;
      callback();
    },
    unregisterTagEvent: (callback: Callback) => {
      nfcReader.registration = null;
      callback();
    },
    requestTechnology: (_techs: string[], _options: object, callback: Callback) => {
      nfcReader.pendingRequest = callback;
    },
    cancelTechnologyRequest: (callback: Callback) => {
      nfcReader.pendingRequest?.('cancelled');
      nfcReader.pendingRequest = null;
      callback();
    },
    queryNdefStatus: (callback: Callback) => callback(null, nfcReader.ndefStatus),
    writeNdefMessage: createWriteMethod('writeNdefMessage'),
    formatNdef: createWriteMethod('formatNdef'),
  };
}
