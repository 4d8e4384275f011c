import { openShop } from '@mizan/tests/shop';

test('a barcode typed in Arabic-Indic digits is found in Latin ones', async () => {
  const shop = await openShop();
  await shop.addProduct({ barcode: '٠٦٢٨١٧' });

  const { items } = await shop.get('/products', { search: '062817' });

  expect(items).toMatchObject([{ barcode: '062817' }]);
});

test('two products of one company cannot share a barcode', async () => {
  const shop = await openShop();
  await shop.addProduct({ barcode: '062817' });

  await expect(shop.addProduct({ barcode: '062817' })).rejects.toMatchObject({
    code: 'barcodeTaken',
  });
});
