export const dateTimePicker = { open: jest.fn(), dismiss: jest.fn() };

function createVideoPlayer() {
  const listeners = new Map<string, (payload: object) => void>();
  return {
    source: undefined as unknown,
    muted: false,
    play: jest.fn(),
    addListener(eventName: string, listener: (payload: object) => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    emit: (eventName: string, payload: object) => listeners.get(eventName)?.(payload),
  };
}

export const videoPlayer = createVideoPlayer();

beforeEach(() => {
  dateTimePicker.open.mockClear();
  dateTimePicker.dismiss.mockClear();
  Object.assign(videoPlayer, createVideoPlayer());
});

/** Each view renders as a host element with the library's props and a `testID` that names it. */
export function installMock(): void {
  const createView = (testID: string) => (props: object) =>
    require('react').createElement('View', { ...props, testID });

  jest.doMock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: dateTimePicker }));
  jest.doMock('react-native-webview', () => ({ WebView: createView('WebView') }));
  jest.doMock('expo-image', () => ({ Image: createView('ExpoImage') }));
  jest.doMock('expo-video', () => ({
    VideoView: createView('ExpoVideoView'),
    useVideoPlayer(source: unknown, configurePlayer: (player: typeof videoPlayer) => void) {
      videoPlayer.source = source;
      configurePlayer(videoPlayer);
      return videoPlayer;
    },
  }));
}
