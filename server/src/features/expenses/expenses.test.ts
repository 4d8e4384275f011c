import { riyals } from '@mizan/tests/amounts';
import { reverseExpense, spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

test('an expense has no VAT unless it says so', async () => {
  const shop = await openShop();

  await spend(shop);

  expect(shop.accountBalance('expenses')).toBe(riyals(115));
});

test('the VAT within an expense is no cost', async () => {
  const shop = await openShop();

  await spend(shop, { vat: riyals(15), method: 'transfer' });

  expect(shop.accountBalance('expenses')).toBe(riyals(100));
  expect(shop.accountBalance('vatPaid')).toBe(riyals(15));
  expect(shop.accountBalance('bank')).toBe(riyals(-115));
});

test('VAT is part of the cost to a company that is not registered', async () => {
  const shop = await openShop({ vatRegistered: false });

  await spend(shop, { vat: riyals(15) });

  expect(shop.accountBalance('expenses')).toBe(riyals(115));
});

test('the VAT cannot be the whole amount', async () => {
  await expect(spend(await openShop(), { vat: riyals(115) })).rejects.toMatchObject({
    fields: { vat: 'vatExceedsAmount' },
  });
});

test('an expense can be dated on an earlier day', async () => {
  expect((await spend(await openShop(), { date: '2027-02-28' })).date).toBe('2027-02-28');
});

test('an expense cannot be dated tomorrow', async () => {
  await expect(spend(await openShop(), { date: '2027-03-11' })).rejects.toMatchObject({
    code: 'dateAfterToday',
  });
});

test('an expense dated in a locked period lands on the first open day', async () => {
  const shop = await openShop();
  shop.server.db.$client.exec(`update companies set locked_through = '2027-02-28'`);

  expect(await spend(shop, { date: '2027-02-10' })).toMatchObject({
    date: '2027-03-01',
    postedLate: true,
  });
});

test('the owner is notified of their own expense, and a manager is not', async () => {
  const shop = await openShop();
  const manager = await shop.hire('manager');

  const expense = await spend(shop);

  expect(await shop.notifications()).toMatchObject([{ refType: 'expense', refId: expense.id }]);
  expect(await manager.notifications()).toEqual([]);
});

test("staff list only their own branches' expenses", async () => {
  const shop = await openShop();
  const here = await spend(shop);
  await spend(shop, { branchId: (await shop.addBranch()).id });

  const { items } = await (await shop.hire('staff')).get('/expenses');

  expect(items).toEqual([here]);
});

test('a search finds an expense however its hamza is written', async () => {
  const shop = await openShop();
  await spend(shop);
  const rent = await spend(shop, { category: 'إيجار' });

  expect((await shop.get('/expenses', { search: 'ايجار' })).items).toEqual([rent]);
});

test('a reversal gives the money back on the day of the reversal', async () => {
  const shop = await openShop();
  const expense = await spend(shop, { date: '2027-02-28', vat: riyals(15) });

  const reversed = await reverseExpense(shop, expense);

  expect(reversed).toMatchObject({ date: '2027-02-28', reversedOn: '2027-03-10' });
  expect(shop.accountBalance('cash')).toBe(0);
});

test('an expense is reversed only once', async () => {
  const shop = await openShop();
  const expense = await spend(shop);
  await reverseExpense(shop, expense);

  await expect(reverseExpense(shop, expense)).rejects.toMatchObject({ code: 'alreadyReversed' });
});

test('staff cannot reverse an expense', async () => {
  const cashier = await (await openShop()).hire('staff');

  await expect(reverseExpense(cashier, await spend(cashier))).rejects.toMatchObject({
    status: 403,
  });
});

test('the owner is notified of a reversed expense', async () => {
  const shop = await openShop();

  await reverseExpense(await shop.hire('manager'), await spend(shop));

  expect((await shop.notifications())[0].type).toBe('expenseReversed');
});
