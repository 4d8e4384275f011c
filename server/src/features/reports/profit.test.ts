import { riyals, units } from '@mizan/tests/amounts';
import { moveMoney } from '@mizan/tests/books';
import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { returnFrom } from '@mizan/tests/trade';

const march = { from: '2027-03-01', to: '2027-03-31' };
const april = { from: '2027-04-01', to: '2027-04-30' };

test('selling 3 at 20 that cost 12 makes 24, since VAT is no income', async () => {
  const shop = await openShop();
  await shop.sell({ qty: units(3) });

  expect(await shop.get('/reports/profit', march)).toMatchObject({
    sales: riyals(60),
    costOfGoods: riyals(36),
    expenses: 0,
    profit: riyals(24),
  });
});

test('a March sale returned in April leaves March at 80 and April at −80', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ cost: riyals(120), price: riyals(200), stock: units(1) });
  const invoice = await shop.sell({ product });
  shop.server.setTime('2027-04-02T09:00:00Z');

  await returnFrom(shop, invoice);

  expect((await shop.get('/reports/profit', march)).profit).toBe(riyals(80));
  expect((await shop.get('/reports/profit', april)).profit).toBe(riyals(-80));
});

test('expenses are listed by category before VAT, with card fees beside them', async () => {
  const shop = await openShop();
  await spend(shop, { category: 'إيجار', amount: riyals(1150), vat: riyals(150) });
  await moveMoney(shop, 'cardSettlement', riyals(500), { fee: riyals(4) });

  const { expenses, expenseGroups } = await shop.get('/reports/profit', march);

  expect(expenses).toBe(riyals(1004));
  expect(expenseGroups).toMatchObject([
    { name: 'إيجار', amount: riyals(1000) },
    { name: 'رسوم البطاقات', amount: riyals(4) },
  ]);
});

test('an expense reversed in April comes off April, not March', async () => {
  const shop = await openShop();
  const expense = await spend(shop, { amount: riyals(100) });
  shop.server.setTime('2027-04-02T09:00:00Z');

  await shop.post(`/expenses/${expense.id}/reversal`, { reason: 'مكرر' });

  expect((await shop.get('/reports/profit', march)).expenseGroups).toMatchObject([
    { amount: riyals(100) },
  ]);
  expect((await shop.get('/reports/profit', april)).expenseGroups).toMatchObject([
    { amount: riyals(-100) },
  ]);
});

test('a period that ends before it starts is refused', async () => {
  const shop = await openShop();

  await expect(
    shop.get('/reports/profit', { from: march.to, to: march.from }),
  ).rejects.toMatchObject({
    status: 400,
    fields: { to: 'invalidDate' },
  });
});
