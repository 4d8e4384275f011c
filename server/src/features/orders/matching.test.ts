import { openShop } from '@mizan/tests/shop';
import { connectSite } from '@mizan/tests/website';

const match = (member, order, position, product) =>
  member.post(`/orders/${order.id}/matches`, { position, productId: product.id });

test('a SKU is found in any case and either kind of digits', async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ sku: 'TEA-250' });

  const order = await (
    await connectSite(shop)
  ).order({ items: [{ sku: 'tea-٢٥٠', qty: 1, price: 37 }] });

  expect(order.lines[0].product.id).toBe(tea.id);
});

test('a SKU that only another company has is accepted and marked unknown', async () => {
  const shop = await openShop();
  await (await openShop({ server: shop.server })).addProduct({ sku: 'TEA-250' });

  const order = await (await connectSite(shop)).order();

  expect(order.lines).toMatchObject([{ sku: 'TEA-250', product: null, isKnownSku: false }]);
});

test("a match holds for the site's next order", async () => {
  const shop = await openShop();
  const tea = await shop.addProduct({ sku: 'OURS' });
  const site = await connectSite(shop);

  await match(await shop.hire('staff'), await site.order(), 0, tea);

  expect((await site.order({ externalRef: 'next' })).lines[0].product.id).toBe(tea.id);
});

test("another company's product cannot be matched", async () => {
  const shop = await openShop();
  const theirs = await (await openShop({ server: shop.server })).addProduct();
  const order = await (await connectSite(shop)).order();

  await expect(match(shop, order, 0, theirs)).rejects.toMatchObject({ status: 404 });
});

test('orders with shipping share one shipping service', async () => {
  const shop = await openShop();
  const site = await connectSite(shop);

  await site.order({ externalRef: 'first', shipping: 15 });
  await site.order({ externalRef: 'second', shipping: 20 });

  expect((await shop.get('/products')).items).toMatchObject([{ sku: 'SHIPPING', isService: true }]);
});

test('shipping never takes goods out of stock', async () => {
  const shop = await openShop();
  const boxes = await shop.addProduct({ sku: 'SHIPPING' });

  const order = await (await connectSite(shop)).order({ shipping: 15 });

  expect(order.lines[1].product).toBeNull();
  await expect(match(shop, order, 1, boxes)).rejects.toMatchObject({ code: 'shippingIsAService' });
});

test('a zero-rated product adds no VAT to what the lines total', async () => {
  const shop = await openShop();
  await shop.addProduct({ sku: 'TEA-250', taxCategory: 'zeroRated' });

  const order = await (await connectSite(shop, { pricesIncludeVat: false })).order();

  expect(order.linesTotal).toBe(3700);
});

test.each(['+966 50 000 0123', '00966500000123', '966500000123', '500000123', '٠٥٠٠٠٠٠١٢٣'])(
  'the buyer %s is the customer 050-000-0123',
  async (phone) => {
    const shop = await openShop();
    const customer = await shop.addCustomer({ phone: '050-000-0123' });

    const order = await (await connectSite(shop)).order({ phone });

    expect(order.customer.id).toBe(customer.id);
  },
);

test('neither a supplier nor the same digits in another country is the buyer', async () => {
  const shop = await openShop();
  await shop.addSupplier({ phone: '0500000123' });
  await shop.addCustomer({ phone: '+971500000123' });

  const order = await (await connectSite(shop)).order({ phone: '0500000123' });

  expect(order.customer).toBeNull();
});
