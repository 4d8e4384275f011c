import { openJoinedShop } from '@mizan/tests/eInvoicing';

const numbersOf = ({ items }) => items.map(({ number }) => number);

async function sellThree() {
  const shop = await openJoinedShop();
  const customer = await shop.addCustomer({ name: 'مقهى الريف' });
  await shop.sell({ customer });
  await shop.sell();
  await shop.sell({ customer });
  await shop.settle();
  return shop;
}

test('an e-invoice is found by its number, in its own state only', async () => {
  const shop = await sellThree();

  expect(numbersOf(await shop.get('/e-invoices', { search: '2' }))).toEqual([2]);
  expect(numbersOf(await shop.get('/e-invoices', { search: '2', state: 'accepted' }))).toEqual([2]);
  expect(numbersOf(await shop.get('/e-invoices', { search: '2', state: 'rejected' }))).toEqual([]);
});

test("a search by name pages through a customer's e-invoices, latest first", async () => {
  const shop = await sellThree();
  const query = { search: 'ريف', limit: 1 };

  const first = await shop.get('/e-invoices', query);
  const second = await shop.get('/e-invoices', { ...query, cursor: first.nextCursor });

  expect([first, second].map(numbersOf)).toEqual([[3], [1]]);
});
