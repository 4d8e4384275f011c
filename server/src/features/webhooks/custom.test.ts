import { openShop } from '@mizan/tests/shop';
import { connectSite, sampleOrder } from '@mizan/tests/website';

const tea = (fields) => ({ items: [{ ...sampleOrder.items[0], ...fields }] });

test('a signed order arrives as new, in minor units', async () => {
  const shop = await openShop();

  await (await connectSite(shop)).order();

  expect((await shop.get('/orders')).items).toMatchObject([
    { externalRef: 'W-1042', status: 'new', total: 3700, items: [{ qty: 2000, price: 1850 }] },
  ]);
});

test('a currency with three decimals keeps all three', async () => {
  const site = await connectSite(await openShop({ currency: 'BHD' }));

  const order = await site.order({ ...tea({ qty: 3, price: 1.235 }), total: 3.705 });

  expect(order).toMatchObject({ total: 3705, linesTotal: 3705 });
});

test('the signature covers the bytes as they were sent', async () => {
  const site = await connectSite(await openShop());

  const order = await site.deliver(
    JSON.stringify({ ...sampleOrder, customerName: 'مخبز الريف' }, null, 4),
  );

  expect(order.customerName).toBe('مخبز الريف');
});

test('a bad signature stores no order and tells nobody', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);

  await expect(site.send('orders', sampleOrder, 'wrong')).rejects.toMatchObject({
    status: 401,
    code: 'badSignature',
  });

  expect((await shop.get('/orders')).items).toEqual([]);
  expect(await shop.notifications()).toEqual([]);
});

test.each(['orders', 'messages', 'replies'])(
  '%s refuses a request with no signature',
  async (topic) => {
    const shop = await openShop();
    const site = await connectSite(shop);

    await expect(shop.server.anonymous.post(site.pathOf(topic))).rejects.toMatchObject({
      code: 'badSignature',
    });
  },
);

test('an address without a connection is not found', async () => {
  const { server } = await openShop();

  await expect(server.anonymous.post('/webhooks/orders', sampleOrder)).rejects.toMatchObject({
    status: 404,
  });
});

test('a repeated order succeeds without a second record or notification', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);

  const [first, second] = await Promise.all([site.order(), site.order()]);

  expect(second.id).toBe(first.id);
  expect(await shop.notifications()).toHaveLength(1);
});

test('two sites may use the same reference', async () => {
  const shop = await openShop();

  await (await connectSite(shop)).order();
  await (await connectSite(shop)).order();

  expect((await shop.get('/orders')).items).toHaveLength(2);
});

test.each([
  ['no items', { items: [] }, { items: 'noLines' }],
  ['a null item', { items: [null] }, { 'items[0]': 'invalid' }],
  ['a quantity of zero', tea({ qty: 0 }), { 'items[0].qty': 'mustBePositive' }],
  ['a negative price', tea({ price: -1 }), { 'items[0].price': 'tooSmall' }],
  ['a price with a comma', tea({ price: '1,250' }), { 'items[0].price': 'notANumber' }],
  ['an enormous total', { total: 1e21 }, { total: 'notANumber' }],
  ['a blank reference', { externalRef: ' ' }, { externalRef: 'required' }],
  ['a discount above its value', { discount: 37.01 }, { discount: 'discountTooLarge' }],
])('an order with %s is refused by field', async (_name, changes, fields) => {
  const site = await connectSite(await openShop());

  await expect(site.order(changes)).rejects.toMatchObject({ status: 400, fields });
});

test.each(['{"externalRef":', 'null', '[]'])('the signed body %s is refused', async (body) => {
  const site = await connectSite(await openShop());

  await expect(site.send('orders', body)).rejects.toMatchObject({ status: 400 });
});

test('a body past the limit is refused, and the connection says so', async () => {
  const site = await connectSite(await openShop());

  await expect(site.order({ note: 'x'.repeat(1024 * 1024) })).rejects.toMatchObject({
    status: 413,
  });

  expect((await site.lastDelivery()).refusal.code).toBe('bodyTooLarge');
});

test.each([
  ['its phone as a number', { phone: 500000123 }, { phone: '500000123' }],
  ['a SKU as a number', tea({ sku: 4021 }), { items: [{ sku: '4021' }] }],
  ['a null currency', { currency: null }, { total: 3700 }],
  ['a long note for a phone', { phone: 'اتصلوا بعد العصر '.repeat(20) }, { status: 'new' }],
])('an order with %s is accepted', async (_what, fields, stored) => {
  const site = await connectSite(await openShop());

  expect(await site.order(fields)).toMatchObject(stored);
});
