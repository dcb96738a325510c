// Import this before anything that loads react-native-gesture-handler.
import 'react-native-gesture-handler/jestSetup';

// Jest runs the web implementation of Worklets, which has no UI runtime for the gesture handler to bind to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
