import appConfig from '../../../app.config';

export const playedHaptics: string[] = [];
export const openedBrowserUrls: string[] = [];

beforeEach(() => {
  playedHaptics.length = 0;
  openedBrowserUrls.length = 0;
});

/** Mocks the libraries of the `Device` adapter. */
export function installMock(): void {
  const playHaptic = async (type: string) => void playedHaptics.push(type);

  jest.doMock('expo-device', () => ({ deviceName: 'Test phone', manufacturer: 'Google', modelName: 'Pixel 9' }));
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
  jest.doMock('expo-web-browser', () => ({ openBrowserAsync: async (url: string) => openedBrowserUrls.push(url) }));
  jest.doMock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    performAndroidHapticsAsync: playHaptic,
    notificationAsync: playHaptic,
  }));
  jest.doMock('expo-constants', () => {
    const library = jest.requireActual('expo-constants');
    return { ...library, __esModule: true, default: { ...library.default, expoConfig: appConfig } };
  });
}
