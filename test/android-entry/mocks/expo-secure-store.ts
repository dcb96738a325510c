export const secureItems = new Map<string, string>();

beforeEach(() => secureItems.clear());

function validateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store rejects the key "${key}".`);
  return key;
}

export function installMock(): void {
  jest.doMock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => secureItems.get(validateKey(key)) ?? null,
    setItemAsync: async (key: string, value: string) => void secureItems.set(validateKey(key), value),
    deleteItemAsync: async (key: string) => void secureItems.delete(validateKey(key)),
  }));
}
