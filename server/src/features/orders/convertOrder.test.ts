import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { connectSite, convert } from '@mizan/tests/website';

async function shopWithOrder(order = {}, connection = {}) {
  const shop = await openShop();
  const tea = await shop.addProduct({ sku: 'TEA-250', stock: units(10) });
  const site = await connectSite(shop, connection);
  return { shop, tea, site, order: await site.order(order) };
}

const decide = (shop, order, status) => shop.post(`/orders/${order.id}/decision`, { status });
const reload = (shop, order) => shop.get(`/orders/${order.id}`);

test('the sample order invoices at 37.00, of which 4.83 is VAT', async () => {
  const { shop, order } = await shopWithOrder();

  expect(await convert(shop, order)).toMatchObject({ subtotal: 3217, vat: 483, total: 3700 });
});

test('before VAT, goods 100, coupon 20 and shipping 15 invoice at 109.25, for staff too', async () => {
  const { shop, order } = await shopWithOrder(
    { items: [{ sku: 'TEA-250', qty: 2, price: 50 }], discount: 20, shipping: 15, total: 109.25 },
    { pricesIncludeVat: false },
  );

  const invoice = await convert(await shop.hire('staff'), order);

  expect(invoice.total).toBe(10925);
  expect(invoice.lines).toMatchObject([{ discount: 2000 }, { isService: true, unitPrice: 1500 }]);
});

test('an order is invoiced once its invoice is issued', async () => {
  const { shop, order } = await shopWithOrder();

  const invoice = await convert(shop, order);

  expect(await reload(shop, order)).toMatchObject({ status: 'invoiced', invoiceId: invoice.id });
  expect((await shop.get('/inbox')).newOrders).toBe(0);
});

test('a draft leaves the order open', async () => {
  const { shop, order } = await shopWithOrder();

  const draft = await convert(shop, order, { status: 'draft' });

  expect(await reload(shop, order)).toMatchObject({ status: 'new', invoiceId: draft.id });
});

test('a sale that was held for the owner invoices its order when the owner issues it', async () => {
  const { shop, order } = await shopWithOrder();
  const held = await convert(await shop.hire('staff'), order, {
    status: 'draft',
    sendToOwner: true,
  });

  await shop.issueDraft(held, { pricesIncludeVat: true });

  expect((await reload(shop, order)).status).toBe('invoiced');
});

test('deleting its draft frees the order', async () => {
  const { shop, order } = await shopWithOrder();
  const draft = await convert(shop, order, { status: 'draft' });

  await shop.delete(`/invoices/${draft.id}`);

  expect((await convert(shop, order)).number).toBe(1);
});

test('two people converting at once make one invoice', async () => {
  const { shop, tea, order } = await shopWithOrder();
  const cashier = await shop.hire('staff');

  const results = await Promise.allSettled([convert(shop, order), convert(cashier, order)]);

  expect(results.filter(({ reason }) => reason)).toMatchObject([
    { reason: { code: 'orderHasInvoice' } },
  ]);
  expect(await shop.stockOf(tea)).toBe(units(8));
});

test("another company's order can be neither read nor invoiced", async () => {
  const { shop, order } = await shopWithOrder();
  const other = await openShop({ server: shop.server });

  await expect(reload(other, order)).rejects.toMatchObject({ status: 404 });
  await expect(other.sell({ orderId: order.id })).rejects.toMatchObject({ status: 404 });
});

test("staff can neither decide nor invoice another branch's order", async () => {
  const { shop, order } = await shopWithOrder();
  const elsewhere = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });

  await expect(decide(elsewhere, order, 'rejected')).rejects.toMatchObject({ status: 403 });
  await expect(convert(elsewhere, order, { branchId: elsewhere.branchId })).rejects.toMatchObject({
    status: 403,
  });
});

test('an order is invoiced in its own branch', async () => {
  const { shop, order } = await shopWithOrder();
  const { id: branchId } = await shop.addBranch();

  await expect(convert(shop, order, { branchId })).rejects.toMatchObject({
    code: 'orderOfAnotherBranch',
  });
});

test("another branch invoices an archived branch's order", async () => {
  const shop = await openShop();
  await shop.addProduct({ sku: 'TEA-250', stock: units(10) });
  const closed = await shop.addBranch();
  const site = await connectSite(shop, { branchId: closed.id });
  const order = await site.order();
  await shop.delete(`/website-connections/${site.id}`);
  await shop.post(`/branches/${closed.id}/archive`);

  expect((await convert(shop, order, { branchId: shop.branchId })).number).toBe(1);
});

test('a rejected order is neither invoiced nor accepted', async () => {
  const { shop, order } = await shopWithOrder();

  await decide(shop, order, 'rejected');

  await expect(convert(shop, order)).rejects.toMatchObject({ code: 'orderRejected' });
  await expect(decide(shop, order, 'accepted')).rejects.toMatchObject({ code: 'orderRejected' });
});

test.each(['draft', 'issued'])(
  'an order whose invoice is %s cannot be rejected',
  async (status) => {
    const { shop, order } = await shopWithOrder();
    await convert(shop, order, { status });

    await expect(decide(shop, order, 'rejected')).rejects.toMatchObject({
      code: 'orderHasInvoice',
    });
  },
);

test.each([
  ['new', ['waiting']],
  ['accepted', ['taken']],
  ['rejected', ['refused']],
  ['invoiced', ['billed last', 'billed first']],
])('the list of %s orders holds only those', async (status, references) => {
  const { shop, site, order } = await shopWithOrder({ externalRef: 'billed first' });
  await convert(shop, order);
  await site.order({ externalRef: 'waiting' });
  await decide(shop, await site.order({ externalRef: 'taken' }), 'accepted');
  await decide(shop, await site.order({ externalRef: 'refused' }), 'rejected');
  await convert(shop, await site.order({ externalRef: 'billed last' }));

  const { items } = await shop.get('/orders', { status });

  expect(items).toMatchObject(references.map((externalRef) => ({ externalRef, status })));
});
