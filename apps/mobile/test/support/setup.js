// The preset's mock records each call, and React's scheduler makes one for each unit of work.
performance.now = Date.now;

// expo-router's testing library installs an incomplete Reanimated mock. The real module runs instead.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Jest has no layout engine, so FlashList is given a phone-sized viewport of 60-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Metro takes the sheet's source. Its CommonJS build has worklets that capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer has no native view handles, and Reanimated warns whenever motion is reduced.
const EXPECTED_WARNINGS = /scrollable node handle|Reduced motion setting is overwritten/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!EXPECTED_WARNINGS.test(message)) printWarning(message, ...details);
};
