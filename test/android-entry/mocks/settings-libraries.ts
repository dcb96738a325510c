function createLibraryState() {
  return {
    authenticationResponse: { success: true } as { success: boolean; error?: string },
    keepAwakeTags: new Set<string>(),
    /** File contents by URI. */
    files: new Map<string, string>(),
    /** What the document and directory pickers return. Null cancels them. */
    pickedUri: null as string | null,
    sharedUris: [] as string[],
  };
}

export const settingsLibraries = createLibraryState();

beforeEach(() => {
  Object.assign(settingsLibraries, createLibraryState());
});

class MockFile {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  create(): void {
    settingsLibraries.files.set(this.uri, '');
  }

  async write(text: string): Promise<void> {
    settingsLibraries.files.set(this.uri, text);
  }

  async text(): Promise<string | undefined> {
    return settingsLibraries.files.get(this.uri);
  }
}

async function pickDirectoryAsync() {
  const { pickedUri } = settingsLibraries;
  if (!pickedUri) throw Object.assign(new Error('The picker was cancelled.'), { code: 'ERR_PICKER_CANCELLED' });
  return { createFile: (name: string) => new MockFile(pickedUri, name) };
}

async function getDocumentAsync() {
  const { pickedUri: uri, files } = settingsLibraries;
  return uri ? { canceled: false, assets: [{ uri, size: files.get(uri)?.length }] } : { canceled: true, assets: null };
}

export function installMock(): void {
  jest.doMock('expo-local-authentication', () => ({
    authenticateAsync: async () => settingsLibraries.authenticationResponse,
    getEnrolledLevelAsync: async () => (settingsLibraries.authenticationResponse.error === 'not_enrolled' ? 0 : 1),
    SecurityLevel: { NONE: 0 },
  }));
  jest.doMock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag: string) => void settingsLibraries.keepAwakeTags.add(tag),
    deactivateKeepAwake: async (tag: string) => void settingsLibraries.keepAwakeTags.delete(tag),
  }));
  jest.doMock('expo-document-picker', () => ({ getDocumentAsync }));
  jest.doMock('expo-sharing', () => ({
    shareAsync: async (uri: string) => void settingsLibraries.sharedUris.push(uri),
  }));
  jest.doMock('expo-file-system', () => ({
    File: MockFile,
    Directory: { pickDirectoryAsync },
    Paths: { cache: 'file:///cache' },
  }));
}
