import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

test('a product with no history is removed, from phones too', async () => {
  const shop = await openShop();
  const { id } = await shop.addProduct();

  await shop.delete(`/products/${id}`);

  await expect(shop.get(`/products/${id}`)).rejects.toMatchObject({ status: 404 });
  expect((await shop.get('/changes')).removedIds).toEqual([id]);
});

test('a product that had stock moves to the archive', async () => {
  const shop = await openShop();
  const { id } = await shop.addProduct({ stock: units(1) });

  await shop.delete(`/products/${id}`);

  expect((await shop.get('/products')).items).toEqual([]);
  expect((await shop.get('/products', { archived: true })).items).toMatchObject([{ id }]);
});

test('a service that is only on a draft is archived too', async () => {
  const shop = await openShop();
  const delivery = await shop.addProduct({ isService: true });
  await shop.sell({ product: delivery, status: 'draft' });

  expect((await shop.delete(`/products/${delivery.id}`)).archived).toBe(true);
});

test('a restored product is listed again', async () => {
  const shop = await openShop();
  const { id } = await shop.addProduct({ stock: units(1) });
  await shop.delete(`/products/${id}`);

  await shop.post(`/products/${id}/restore`);

  expect((await shop.get('/products')).items).toMatchObject([{ id }]);
});

test('staff cannot delete a product', async () => {
  const shop = await openShop();
  const { id } = await shop.addProduct();
  const cashier = await shop.hire('staff');

  await expect(cashier.delete(`/products/${id}`)).rejects.toMatchObject({ status: 403 });
});
