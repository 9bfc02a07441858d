import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen loads its modules, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 15_000 });
