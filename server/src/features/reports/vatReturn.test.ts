import { riyals, units } from '@mizan/tests/amounts';
import { moveMoney } from '@mizan/tests/books';
import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { buy, returnFrom } from '@mizan/tests/trade';

const quarter = { from: '2027-01-01', to: '2027-03-31' };

test('sales 100,000, returns 2,000, purchases 60,000 and rent 10,000 leave 4,200 due', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ price: riyals(1000) });
  await buy(shop, { product, qty: units(100), unitPrice: riyals(600) });
  await returnFrom(shop, await shop.sell({ product, qty: units(100) }), { qty: units(2) });
  await spend(shop, { category: 'إيجار', amount: riyals(11_500), vat: riyals(1500) });

  const { sales, purchases, due } = await shop.get('/reports/vat-return', quarter);

  expect(sales[0]).toMatchObject({
    net: riyals(100_000),
    returns: riyals(2000),
    vat: riyals(14_700),
  });
  expect(purchases[0]).toMatchObject({ net: riyals(70_000), returns: 0, vat: riyals(10_500) });
  expect(due).toBe(riyals(4200));
});

test('zero-rated and exempt sales each have their own line', async () => {
  const shop = await openShop();
  for (const [taxCategory, price] of [
    ['zeroRated', 30],
    ['exempt', 50],
  ]) {
    const product = await shop.addProduct({ taxCategory, price: riyals(price), isService: true });
    await shop.sell({ product });
  }

  expect((await shop.get('/reports/vat-return', quarter)).sales).toEqual([
    { category: 'standard', net: 0, returns: 0, vat: 0 },
    { category: 'zeroRated', net: riyals(30), returns: 0, vat: 0 },
    { category: 'exempt', net: riyals(50), returns: 0, vat: 0 },
  ]);
});

test('a standard product invoiced at 0% is declared as zero-rated', async () => {
  const shop = await openShop();
  await shop.sell({ vatRate: 0 });

  const { sales } = await shop.get('/reports/vat-return', quarter);

  expect(sales.map((line) => line.net)).toEqual([0, riyals(20), 0]);
});

test('returns to a supplier stand apart from purchases', async () => {
  const shop = await openShop();
  await returnFrom(shop, await buy(shop, { qty: units(10) }), { qty: units(2) });

  const { purchases } = await shop.get('/reports/vat-return', quarter);

  expect(purchases[0]).toMatchObject({ net: riyals(100), returns: riyals(20), vat: riyals(12) });
});

test('an expense with no VAT is not declared', async () => {
  const shop = await openShop();
  await spend(shop, { category: 'رواتب', amount: riyals(4000) });

  const { purchases } = await shop.get('/reports/vat-return', quarter);

  expect(purchases.map((line) => line.net)).toEqual([0, 0, 0]);
});

test('paying the VAT lowers what is unpaid, and leaves the return as it was', async () => {
  const shop = await openShop();
  await shop.sell({ unitPrice: riyals(1000) });

  await moveMoney(shop, 'vatPayment', riyals(100));

  expect(await shop.get('/reports/vat-return', quarter)).toMatchObject({
    due: riyals(150),
    unpaid: riyals(50),
  });
});

test("one branch's return asks for no payment, since another may have made it", async () => {
  const shop = await openShop();
  const olaya = await shop.addBranch();
  await shop.sell({ unitPrice: riyals(1000) });
  await moveMoney(shop, 'vatPayment', riyals(150), { branchId: olaya.id });

  const report = await shop.get('/reports/vat-return', { branchId: shop.branchId });

  expect(report).not.toHaveProperty('unpaid');
});

test("paying VAT from before the books began leaves this quarter's unpaid", async () => {
  const shop = await openShop();
  await moveMoney(shop, 'openingVat', riyals(900));
  await shop.sell({ unitPrice: riyals(1000) });

  await moveMoney(shop, 'vatPayment', riyals(900));

  expect((await shop.get('/reports/vat-return', quarter)).unpaid).toBe(riyals(150));
});

test('VAT that was refunded is not set against later sales', async () => {
  const shop = await openShop();
  await buy(shop, { unitPrice: riyals(400) });
  await moveMoney(shop, 'vatRefund', riyals(60));

  await shop.sell({ unitPrice: riyals(1000) });

  expect((await shop.get('/reports/vat-return', quarter)).unpaid).toBe(riyals(150));
});

test('a refund leaves nothing unpaid in an earlier period', async () => {
  const shop = await openShop();
  await buy(shop, { unitPrice: riyals(400) });

  await moveMoney(shop, 'vatRefund', riyals(60));

  expect((await shop.get('/reports/vat-return', { to: '2026-12-31' })).unpaid).toBe(0);
});
