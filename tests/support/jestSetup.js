// Only packages that need native views or modules are mocked, each with the mock that it ships.
import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));

configure({ asyncUtilTimeout: 15_000 });
configureGlobal({ seed: 20270108 });

const CONSOLE_METHODS = ['error', 'warn'];

beforeEach(() => {
  // The app runs on real asynchronous SQL, so its state updates land outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const method of CONSOLE_METHODS) jest.spyOn(console, method);
});

afterEach(() => {
  const messages = CONSOLE_METHODS.flatMap((method) => console[method].mock.calls);
  for (const method of CONSOLE_METHODS) console[method].mockRestore();
  jest.useRealTimers();
  if (messages.length > 0) throw new Error(`Unexpected console output: ${messages[0]}`);
});
