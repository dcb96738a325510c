require('react-native-gesture-handler/jestSetup');

// Nothing is laid out under Jest, so FlashList is told that it has the size of a phone.
require('@shopify/flash-list/jestSetup');

// Jest runs the web implementation of Worklets, which has no UI runtime for the gesture handler to bind to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
