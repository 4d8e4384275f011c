import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

test('a draft has no number', async () => {
  const shop = await openShop();

  expect((await shop.sell({ status: 'draft' })).number).toBeNull();
});

test('a draft takes no stock', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(10) });

  await shop.sell({ product, status: 'draft' });

  expect(await shop.stockOf(product)).toBe(units(10));
});

test("saving under a draft's id replaces it", async () => {
  const shop = await openShop();
  const draft = await shop.sell({ status: 'draft' });

  await shop.sell({ id: draft.id });

  expect((await shop.get('/invoices')).items).toMatchObject([{ id: draft.id, status: 'issued' }]);
});

test('a draft is dated on the day it is issued', async () => {
  const shop = await openShop();
  const draft = await shop.sell({ status: 'draft' });
  shop.server.setTime('2027-03-12T09:00:00Z');

  expect((await shop.issueDraft(draft)).date).toBe('2027-03-12');
});

test('an issued invoice cannot be replaced', async () => {
  const shop = await openShop();
  const invoice = await shop.sell();

  await expect(shop.sell({ id: invoice.id })).rejects.toMatchObject({ code: 'notADraft' });
});

test('an issued invoice cannot be deleted', async () => {
  const shop = await openShop();
  const invoice = await shop.sell();

  await expect(shop.delete(`/invoices/${invoice.id}`)).rejects.toMatchObject({ code: 'notADraft' });
});
