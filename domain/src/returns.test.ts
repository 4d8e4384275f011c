import { calculateReturn, excessOf, refundAsPaid } from './returns';

/** 3 × 10.00 less 1.00. */
const threeUnits = { position: 0, qty: 3000, unitPrice: 1000, discount: 100, net: 2900, vat: 435 };

test.each([
  [0, { discount: 33, net: 967, vat: 145 }],
  [1000, { discount: 34, net: 966, vat: 145 }],
  [2000, { discount: 33, net: 967, vat: 145 }],
])(
  'after %i thousandths came back, the next unit takes its share of the discount',
  (returnedQty, line) => {
    const original = { lines: [{ ...threeUnits, returnedQty }], pricesIncludeVat: false };

    expect(calculateReturn(original, [{ position: 0, qty: 1000 }]).lines).toMatchObject([line]);
  },
);

test('a return of 23 against 15 outstanding leaves 8 to give back', () => {
  expect(excessOf(2300, { total: 11500, paid: 10000 })).toBe(800);
});

test('a refund is shared over the methods by what each has not yet given back', () => {
  const paid = [
    { method: 'cash', amount: 3000 },
    { method: 'card', amount: 6000 },
  ];

  expect(refundAsPaid(4000, paid, [{ method: 'cash', amount: 1000 }])).toEqual([
    { method: 'cash', amount: 1000 },
    { method: 'card', amount: 3000 },
  ]);
});
