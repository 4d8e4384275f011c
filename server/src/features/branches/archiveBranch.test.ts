import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

const archive = (member, branchId) => member.post(`/branches/${branchId}/archive`);

test('nothing is sold in an archived branch', async () => {
  const shop = await openShop();
  const { id: branchId } = await shop.addBranch();

  await archive(shop, branchId);

  await expect(shop.sell({ branchId })).rejects.toMatchObject({ code: 'branchArchived' });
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
