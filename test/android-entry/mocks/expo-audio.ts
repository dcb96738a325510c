import { EventEmitter } from 'node:events';

class SharedObject {
  readonly events = new EventEmitter();
  isReleased = false;

  constructor(readonly options: object) {
    audioObjects.push(this);
  }

  addListener(name: string, listener: (event: unknown) => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  release(): void {
    this.isReleased = true;
  }
}

class AudioStream extends SharedObject {
  isStreaming = false;

  async start(): Promise<void> {
    await Promise.resolve();
    this.isStreaming = true;
  }

  stop(): void {
    this.isStreaming = false;
  }
}

class AudioPlayer extends SharedObject {
  play = jest.fn();
  remove = jest.fn();
}

/** Every stream and player that the current test created. */
export const audioObjects: SharedObject[] = [];

beforeEach(() => {
  audioObjects.length = 0;
});

export function installMock(): void {
  jest.doMock('expo-audio', () => ({
    AudioModule: { AudioStream },
    createAudioPlayer: (source: object) => new AudioPlayer(source),
  }));
}
