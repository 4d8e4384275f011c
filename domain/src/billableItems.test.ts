import { billableItems } from './billableItems';

const worth = (price) => ({ sku: 'TEA', name: null, qty: 1000, price, discount: 0 });
const discountsOf = (order) => billableItems(order).map((item) => item.discount);

test('a discount is shared by value and adds up to the halala', () => {
  const order = { items: [worth(1000), worth(1000), worth(4000)], shipping: 0, discount: 100 };

  expect(discountsOf(order)).toEqual([17, 17, 66]);
});

test('shipping takes no share of a discount that the goods can take', () => {
  expect(discountsOf({ items: [worth(10000)], shipping: 1500, discount: 2000 })).toEqual([2000, 0]);
});

test('what the goods cannot take comes off shipping', () => {
  expect(discountsOf({ items: [worth(1000)], shipping: 1500, discount: 1200 })).toEqual([
    1000, 200,
  ]);
});
