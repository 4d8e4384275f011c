import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Only the icons use it, and preparing their shapes for native code is a third of each render.
jest.mock('react-native-svg', () => {
  const shapes = ['Circle', 'Ellipse', 'G', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  return { Svg: () => null, ...Object.fromEntries(shapes.map((shape) => [shape, shape])) };
});

// React reads this clock around each component, and the preset's mock of it keeps every call.
// It stands still, because React also records a stack for 10,000 elements in each of its seconds.
performance.now = () => 0;
// At Jest's depth of 100, even the first 10,000 take long.
Error.stackTraceLimit = 8;

configure({ asyncUtilTimeout: 15_000 });

// The app talks to a real server and updates whenever it answers, which act() cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
