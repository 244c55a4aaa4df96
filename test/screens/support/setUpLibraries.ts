// The library ships this mock. Without it, its provider renders nothing until a native event.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
