import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React records a stack for each element, and at Jest's depth of 100 that dominates a render.
Error.stackTraceLimit = 8;

configure({ asyncUtilTimeout: 15_000 });

// The app talks to a real server and updates whenever it answers, which act() cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
