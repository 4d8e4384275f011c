import { operationNames, tradeAtRandom } from '@mizan/tests/randomTrading';
import { openShop } from '@mizan/tests/shop';
import { checkBooks } from './checkBooks';

test.each([
  { seed: 1, vatRegistered: true },
  { seed: 2, vatRegistered: true },
  { seed: 3, vatRegistered: false },
])(
  'the books agree after each of 200 random operations of every kind (seed $seed)',
  async ({ seed, vatRegistered }) => {
    const shop = await openShop({ vatRegistered });

    const { done } = await tradeAtRandom(shop, {
      seed,
      steps: 200,
      afterEach: (step) =>
        expect(checkBooks(shop.server.db).map((broken) => ({ ...step, ...broken }))).toEqual([]),
    });

    expect(new Set(done)).toEqual(new Set(operationNames));
  },
);
