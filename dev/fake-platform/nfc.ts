import { createObservableValue } from '../../src/common/observable-value';
import type { ConnectedTag, NfcPlatform, NfcState, TagMessage, TagScan } from '../../src/platform/nfc';
import type { CommandOutcome } from '../../src/platform/widgets';
import { FakeCommandChannel } from './command-channel';
import type { FakeCorePlatform } from './core';

/** The NDEF capacity of an NTAG213. */
const DEFAULT_CAPACITY_BYTES = 137;

/** A physical tag. */
export interface FakeTag {
  kind: ConnectedTag['kind'];
  capacityBytes: number;
  isWritable: boolean;
  /** The tag leaves the field during a write. */
  isLostDuringWrite: boolean;
  message: TagMessage | null;
}

export function createFakeTag(properties: Partial<FakeTag> = {}): FakeTag {
  const defaults = { capacityBytes: DEFAULT_CAPACITY_BYTES, isWritable: true, isLostDuringWrite: false };
  return { kind: 'ndef', message: null, ...defaults, ...properties };
}

function connectTag(tag: FakeTag): ConnectedTag {
  async function write(message: TagMessage): Promise<void> {
    if (tag.isLostDuringWrite) throw new Error('android.nfc.TagLostException');
    tag.kind = 'ndef';
    tag.message = message;
  }
  return { kind: tag.kind, capacityBytes: tag.capacityBytes, isWritable: tag.isWritable, write };
}

export class FakeNfcPlatform implements NfcPlatform {
  readonly state = createObservableValue<NfcState>('on');
  /** Set while the app waits for a tag to write. */
  readonly reader = createObservableValue<{ connect(tag: FakeTag): void } | null>(null);
  readonly scans = new FakeCommandChannel<TagScan>();
  readonly handleScans = this.scans.setHandler;
  readonly getState = this.state.get;
  settingsOpenCount = 0;

  constructor(private readonly core: FakeCorePlatform) {}

  openSettings(): void {
    this.settingsOpenCount += 1;
  }

  async runWithTag<T>(signal: AbortSignal, operation: (tag: ConnectedTag) => Promise<T>): Promise<T> {
    const tag = await new Promise<FakeTag>((resolve, reject) => {
      const reader = { connect: resolve };
      this.reader.set(reader);
      signal.addEventListener('abort', () => {
        if (this.reader.get() === reader) this.reader.set(null);
        reject(new Error('The wait for a tag was aborted.'));
      });
    });
    this.reader.set(null);
    return operation(connectTag(tag));
  }

  /** Holds `tag` to the phone. A waiting write takes it; otherwise a written tag is a scan, with an outcome. */
  async presentTag(tag: FakeTag): Promise<CommandOutcome> {
    const reader = this.reader.get();
    reader?.connect(tag);
    const bindingId = tag.message?.uri.split('/').at(-1);
    return reader || !bindingId || this.getState() !== 'on' ? {} : this.scan(bindingId);
  }

  /** Resolves when the app has handled the scan, which needs a running process. */
  scan(bindingId: string): Promise<CommandOutcome> {
    return this.scans.enqueue({ source: 'nfc', bindingId, createdAtMs: this.core.scheduler.getTimeMs() });
  }
}

export function createFakeNfcPlatform(core: FakeCorePlatform): FakeNfcPlatform {
  return new FakeNfcPlatform(core);
}
