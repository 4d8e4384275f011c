import { see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { rowsRenderedBy } from '@mizan/tests/renders';
import { openShop } from '@mizan/tests/shop';

test('a keystroke in a 100-line invoice renders one row and the total', async () => {
  const shop = await openShop();
  const [tea, dates] = [await shop.addProduct(), await shop.addProduct({ name: 'تمر' })];
  const lines = [...Array(99).fill(tea), dates].map(({ id }) => ({
    productId: id,
    qty: 1000,
    unitPrice: 2000,
  }));
  const draft = await shop.sell({ status: 'draft', product: tea, lines });
  await openApp(shop);
  await tap('المبيعات', draft.party.name, 'تعديل');

  const rendered = await rowsRenderedBy(async () => {
    await type('كمية تمر', '2');
    await see(/2,323\.00/);
  });

  expect(rendered).toEqual(['كمية تمر']);
});
