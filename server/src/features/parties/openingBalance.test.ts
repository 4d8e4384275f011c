import { riyals } from '@mizan/tests/amounts';
import { setOpeningBalance, statementOf } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

async function customerOwing500() {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  await setOpeningBalance(shop, customer, riyals(500), { date: '2026-11-30' });
  const [debt] = await statementOf(shop, customer);
  return { shop, customer, debt };
}

test('an opening balance is owed, and is no sale', async () => {
  const { shop, customer } = await customerOwing500();

  expect(await shop.balanceOf(customer)).toBe(riyals(500));
  expect(shop.accountBalance('equity')).toBe(riyals(-500));
});

test("a supplier's negative opening balance is owed to the company", async () => {
  const shop = await openShop();

  await setOpeningBalance(shop, await shop.addSupplier(), riyals(-200));

  expect(shop.accountBalance('payables')).toBe(riyals(200));
});

test('an opening balance takes payments like a document', async () => {
  const { shop, customer, debt } = await customerOwing500();

  await shop.collect({ invoice: debt, amount: riyals(200) });

  expect((await statementOf(shop, customer))[0].remaining).toBe(riyals(300));
});

test('opening debt 500, invoices of 1,150 and 230, and 400 unallocated total 1,480', async () => {
  const { shop, customer } = await customerOwing500();
  await shop.sell({ customer, unitPrice: riyals(1000) });
  await shop.sell({ customer, unitPrice: riyals(200) });

  await shop.collect({ customer, amount: riyals(400) });

  expect(await shop.balanceOf(customer)).toBe(riyals(1480));
});

test('setting the same opening balance again adds nothing', async () => {
  const { shop, customer, debt } = await customerOwing500();

  await setOpeningBalance(shop, customer, riyals(500));

  expect(await statementOf(shop, customer)).toEqual([debt]);
});

test('an opening balance that a lock moved to a later day is not posted again', async () => {
  const shop = await openShop();
  const customer = await shop.addCustomer();
  shop.server.db.$client.exec(`update companies set locked_through = '2027-02-28'`);
  await setOpeningBalance(shop, customer, riyals(500), { date: '2027-01-01' });

  await setOpeningBalance(shop, customer, riyals(500), { date: '2027-01-01' });

  expect(await statementOf(shop, customer)).toMatchObject([{ date: '2027-03-01' }]);
});

test('a corrected opening balance replaces the old one from its own day', async () => {
  const { shop, customer } = await customerOwing500();

  await setOpeningBalance(shop, customer, riyals(700));

  const totals = await shop.get(`/parties/${customer.id}/statement-totals`, { to: '2026-11-30' });
  expect(totals.closing).toBe(riyals(700));
});

test.each([
  [700, 0],
  [150, 50],
  [0, 200],
  [-100, 200],
])('correcting it to %d after 200 was paid leaves %d as credit', async (corrected, credit) => {
  const { shop, customer, debt } = await customerOwing500();
  const receipt = await shop.collect({ invoice: debt, amount: riyals(200) });

  await setOpeningBalance(shop, customer, riyals(corrected));

  expect((await shop.get(`/vouchers/${receipt.id}`)).unallocated).toBe(riyals(credit));
});

test('staff cannot set an opening balance', async () => {
  const { shop, customer } = await customerOwing500();

  await expect(setOpeningBalance(await shop.hire('staff'), customer, 0)).rejects.toMatchObject({
    status: 403,
  });
});
