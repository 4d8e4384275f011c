import { prepareCompany } from './company';
import { simulate } from './simulate';

let company;
beforeAll(async () => {
  company = await prepareCompany();
});
afterEach(() => jest.useRealTimers());

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'three phones on a bad network lose and repeat nothing, seed %i',
  async (seed) => {
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });

    expect(await simulate(company, seed, jest.advanceTimersByTime)).toBeUndefined();
  },
);
