import { riyals, units } from '@mizan/tests/amounts';
import { reverseVoucher, setOpeningBalance, statementOf } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

/** Owes 500 from January, buys for 69 and pays 100. The opening balance is entered last. */
async function customerWithHistory() {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  await shop.sell({ customer, qty: units(3) });
  const receipt = await shop.collect({ customer, amount: riyals(100) });
  await setOpeningBalance(shop, customer, riyals(500), { date: '2027-01-01' });
  return { shop, customer, receipt };
}

const balances = (lines) => lines.map(({ balance }) => balance);
const totalsOf = (member, party, query = {}) =>
  member.get(`/parties/${party.id}/statement-totals`, query);

test('a statement runs by date, with the balance after each line', async () => {
  const { shop, customer } = await customerWithHistory();

  expect(balances(await statementOf(shop, customer))).toEqual([500, 569, 469].map(riyals));
});

test('read newest first, each line keeps its balance', async () => {
  const { shop, customer } = await customerWithHistory();

  const lines = await statementOf(shop, customer, { newestFirst: true, limit: 2 });

  expect(balances(lines)).toEqual([469, 569].map(riyals));
});

test('the balance runs on over a page that ends in the middle of a day', async () => {
  const { shop, customer } = await customerWithHistory();
  const { nextCursor } = await shop.get(`/parties/${customer.id}/statement`, { limit: 2 });

  expect(balances(await statementOf(shop, customer, { cursor: nextCursor }))).toEqual([
    riyals(469),
  ]);
});

test('newest first, the balance runs back over a page that ends in the middle of a day', async () => {
  const { shop, customer } = await customerWithHistory();
  const query = { newestFirst: true, limit: 1 };
  const { nextCursor } = await shop.get(`/parties/${customer.id}/statement`, query);

  const lines = await statementOf(shop, customer, { ...query, cursor: nextCursor });

  expect(balances(lines)).toEqual([riyals(569)]);
});

test('a period opens with what was owed before it', async () => {
  const { shop, customer } = await customerWithHistory();

  expect(await totalsOf(shop, customer, { from: '2027-03-01', to: '2027-03-31' })).toEqual({
    opening: riyals(500),
    added: riyals(69),
    deducted: riyals(100),
    otherBranches: 0,
    closing: riyals(469),
  });
});

test('a period leaves out what came after it', async () => {
  const { shop, customer } = await customerWithHistory();

  expect((await totalsOf(shop, customer, { to: '2027-03-09' })).closing).toBe(riyals(500));
});

test('seen from one branch, a line for the others makes it add up', async () => {
  const { shop, customer } = await customerWithHistory();
  const cashier = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });
  await cashier.collect({ customer, amount: riyals(9) });

  expect(balances(await statementOf(cashier, customer))).toEqual([riyals(-9)]);
  expect(await totalsOf(cashier, customer)).toMatchObject({
    otherBranches: riyals(469),
    closing: riyals(460),
  });
});

test('a reversal is a line of its own, which names its voucher', async () => {
  const { shop, customer, receipt } = await customerWithHistory();

  await reverseVoucher(shop, receipt);

  expect((await statementOf(shop, customer)).at(-1)).toMatchObject({
    reverses: { id: receipt.id, kind: 'receipt' },
    balance: riyals(569),
  });
});

test("another company's party has no statement", async () => {
  const { shop, customer } = await customerWithHistory();
  const rival = await openShop({ server: shop.server });

  await expect(statementOf(rival, customer)).rejects.toMatchObject({ status: 404 });
  await expect(totalsOf(rival, customer)).rejects.toMatchObject({ status: 404 });
});
