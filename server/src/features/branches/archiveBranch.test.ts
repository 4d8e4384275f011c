import { riyals, units } from '@mizan/tests/amounts';
import { setOpeningBalance, spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';

const archive = (member, branchId) => member.post(`/branches/${branchId}/archive`);

test('nothing is sold in an archived branch', async () => {
  const shop = await openShop();
  const { id: branchId } = await shop.addBranch();

  await archive(shop, branchId);

  await expect(shop.sell({ branchId })).rejects.toMatchObject({ code: 'branchArchived' });
});

const amount = riyals(10);

test.each([
  ['voucher', (shop, customer, branchId) => shop.collect({ customer, amount, branchId })],
  ['expense', (shop, _customer, branchId) => spend(shop, { branchId })],
  [
    'opening balance',
    (shop, customer, branchId) => setOpeningBalance(shop, customer, amount, { branchId }),
  ],
])('no %s is recorded in an archived branch', async (_name, record) => {
  const shop = await openShop();
  const { id: branchId } = await archive(shop, (await shop.addBranch()).id);

  await expect(record(shop, await shop.addCustomer(), branchId)).rejects.toMatchObject({
    code: 'branchArchived',
  });
});

test("an archived branch's invoice is collected in another branch", async () => {
  const shop = await openShop();
  const { id: branchId } = await shop.addBranch();
  const invoice = await shop.sell();
  await archive(shop, shop.branchId);

  await shop.collect({ invoice, amount: riyals(23), branchId });

  expect((await shop.get(`/invoices/${invoice.id}`)).status).toBe('paid');
});

test('a branch that holds stock cannot be archived', async () => {
  const shop = await openShop();
  await shop.addBranch();
  await shop.addProduct({ stock: units(1) });

  await expect(archive(shop, shop.branchId)).rejects.toMatchObject({ code: 'branchHoldsStock' });
});

test('a branch that sold all its stock can be archived', async () => {
  const shop = await openShop();
  await shop.addBranch();
  await shop.sell();

  expect((await archive(shop, shop.branchId)).archived).toBe(true);
});

test('the last open branch cannot be archived', async () => {
  const shop = await openShop();
  await archive(shop, (await shop.addBranch()).id);

  await expect(archive(shop, shop.branchId)).rejects.toMatchObject({ code: 'lastBranch' });
});

test('an archived branch can be restored', async () => {
  const shop = await openShop();
  const { id } = await archive(shop, (await shop.addBranch()).id);

  expect((await shop.post(`/branches/${id}/restore`)).archived).toBe(false);
});

test('a manager cannot archive their branch', async () => {
  const shop = await openShop();
  await shop.addBranch();

  await expect(archive(await shop.hire('manager'), shop.branchId)).rejects.toMatchObject({
    status: 403,
  });
});
