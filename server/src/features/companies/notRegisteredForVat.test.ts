import { riyals } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { returnFrom } from '@mizan/tests/trade';

test('a company that is not registered for VAT cannot charge it', async () => {
  const shop = await openShop({ vatRegistered: false });

  await expect(shop.sell({ vatRate: 1500 })).rejects.toMatchObject({
    status: 422,
    fields: { vatRate: 'notRegisteredForVat' },
  });
});

test('VAT that was charged before leaving the register is still given back', async () => {
  const shop = await openShop();
  const invoice = await shop.sell();
  await shop.patch('/company', { vatRegistered: false });

  expect((await returnFrom(shop, invoice)).vat).toBe(riyals(3));
});
