/* global jest, beforeEach, afterEach, expect */

// Only third-party modules with native code are mocked. The app's own modules run as they ship.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's Jest preset omits the view commands that an Android ripple sends.
jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate: () => undefined,
  setPressed: () => undefined,
};

// The CommonJS build is not workletised and logs an error. Metro uses this source build too.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList 2.0.2's own jestSetup imports an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
