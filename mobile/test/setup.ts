import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen loads its modules, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 15_000 });

// These library components update themselves on timers that no test can wrap in act().
const selfUpdating = /^(VirtualizedList|BottomTabView|Animated\(.*\))$/;
const report = console.error;
console.error = (message, ...details) => {
  if (!(String(message).includes('not wrapped in act') && selfUpdating.test(details[0]))) {
    report(message, ...details);
  }
};
