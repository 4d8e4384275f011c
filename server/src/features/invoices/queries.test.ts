import { openShop } from '@mizan/tests/shop';

async function numbersFound(member, query = {}) {
  const { items } = await member.get('/invoices', query);
  return items.map((invoice) => invoice.number);
}

test('an invoice is found by its number', async () => {
  const shop = await openShop();
  await shop.sell();
  await shop.sell();

  expect(await numbersFound(shop, { search: '٢' })).toEqual([2]);
});

test("an invoice is found by its customer's name", async () => {
  const shop = await openShop();
  await shop.sell({ customer: await shop.addCustomer({ name: 'أسواق الإحسان' }) });
  await shop.sell();

  expect(await numbersFound(shop, { search: 'الاحسان' })).toEqual([1]);
});

test("a draft is found by its customer's name", async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer({ name: 'أسواق الإحسان' });
  const { id } = await shop.sell({ customer, status: 'draft' });
  await shop.sell({ customer });
  await shop.sell({ status: 'draft' });

  const { items } = await shop.get('/invoices', { search: 'الاحسان', status: 'draft' });

  expect(items).toMatchObject([{ id }]);
});

test('invoices are filtered by status', async () => {
  const shop = await openShop();
  await shop.sell({ payments: [{ method: 'cash', amount: 2300 }] });
  await shop.sell();

  expect(await numbersFound(shop, { status: 'unpaid' })).toEqual([2]);
});

test('a period includes both of its days', async () => {
  const shop = await openShop();
  for (const day of ['01', '02', '03', '04']) {
    await shop.sell({ soldAt: `2027-03-${day}T09:00:00Z` });
  }

  expect(await numbersFound(shop, { from: '2027-03-02', to: '2027-03-03' })).toEqual([3, 2]);
});

test("a manager's list leaves out other branches", async () => {
  const shop = await openShop();
  await shop.sell();
  const manager = await shop.hire('manager', { branchIds: [(await shop.addBranch()).id] });

  expect(await numbersFound(manager)).toEqual([]);
});
