require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');
require('../photos/jest-setup');

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Jest has no app manifest to take the scheme from.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `regrove://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

// The first render of a screen also compiles it.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
