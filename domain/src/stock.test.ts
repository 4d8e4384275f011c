import { valueAddedBy, valueAtAverage } from './stock';

test('goods leave at the unrounded average', () => {
  expect(valueAtAverage({ stockQty: 3000, stockValue: 1000, cost: 0 }, 2000)).toBe(667);
});

test("the product's own cost serves while there is no average", () => {
  expect(valueAtAverage({ stockQty: 0, stockValue: 0, cost: 800 }, 2000)).toBe(1600);
});

test('buying 10 at 11 after selling 2 at a guessed 8 leaves stock worth 88', () => {
  const holding = { stockQty: -2000, stockValue: -1600, cost: 800 };

  expect(holding.stockValue + valueAddedBy(holding, 10000, 11000)).toBe(8800);
});
