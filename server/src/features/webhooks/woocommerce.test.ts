import { openShop } from '@mizan/tests/shop';
import { connectSite } from '@mizan/tests/website';

const tea = (fields = {}) => ({
  name: 'شاي',
  sku: 'TEA-250',
  quantity: 2,
  subtotal: '100.00',
  subtotal_tax: '15.00',
  total: '80.00',
  total_tax: '12.00',
  price: 40,
  ...fields,
});

/** Before VAT: goods 100, a coupon of 20 and shipping 15. */
const wooOrder = (fields = {}) => ({
  id: 914,
  number: '914',
  status: 'processing',
  currency: 'SAR',
  discount_total: '20.00',
  shipping_total: '15.00',
  shipping_tax: '2.25',
  total: '109.25',
  billing: { first_name: 'مخبز', last_name: 'الريف', company: '', phone: '0500000123' },
  line_items: [tea()],
  fee_lines: [],
  ...fields,
});

async function openStore(fields = {}) {
  const shop = await openShop();
  return { shop, store: await connectSite(shop, { kind: 'woocommerce', ...fields }) };
}

test('the unsigned first request gets exactly 200', async () => {
  const { shop, store } = await openStore();

  const { status } = await shop.server.anonymous
    .request('post', store.pathOf('orders'))
    .type('form')
    .send('webhook_id=12');

  expect(status).toBe(200);
});

test('an order arrives with its buyer and what was charged', async () => {
  const { store } = await openStore();

  expect(await store.deliver(wooOrder())).toMatchObject({
    externalRef: '914',
    customerName: 'مخبز الريف',
    phone: '0500000123',
    total: 10925,
  });
});

test.each([
  [true, [{ price: 5750, discount: 2300 }, { price: 1725 }]],
  [false, [{ price: 5000, discount: 2000 }, { price: 1500 }]],
])(
  'the coupon is taken once, where prices including VAT is %p',
  async (pricesIncludeVat, lines) => {
    const { store } = await openStore({ pricesIncludeVat });

    expect(await store.deliver(wooOrder())).toMatchObject({ lines, linesTotal: 10925 });
  },
);

test('three for 10.00 still total 10.00', async () => {
  const { store } = await openStore();
  const line = tea({
    quantity: 3,
    subtotal: '8.70',
    subtotal_tax: '1.30',
    total: '8.70',
    total_tax: '1.30',
  });

  const order = await store.deliver(wooOrder({ line_items: [line] }));

  expect(order.lines[0]).toMatchObject({ qty: 3000, price: 334, discount: 2 });
});

test('a fee is billed with the shipping, and a negative one is a discount', async () => {
  const { store } = await openStore();
  const fees = [
    { total: '10.00', total_tax: '1.50' },
    { total: '-4.00', total_tax: '-0.60' },
  ];

  const order = await store.deliver(wooOrder({ fee_lines: fees, total: '116.15' }));

  expect(order).toMatchObject({ shipping: 2875, discount: 460, linesTotal: 11615 });
});

test('a product with no SKU and a buyer with no name are accepted', async () => {
  const { store } = await openStore();

  const order = await store.deliver(
    wooOrder({ line_items: [tea({ sku: '' })], billing: { first_name: '', phone: '' } }),
  );

  expect(order).toMatchObject({ customerName: 'عميل الموقع', phone: null });
  expect(order.lines[0]).toMatchObject({ name: 'شاي', product: null });
});

test.each([
  ['a deleted order', { id: 914 }],
  ['a failed order', wooOrder({ status: 'failed' })],
  ['a product', { id: 31, status: 'publish', sku: 'TEA-250' }],
])('%s is ignored', async (_name, body) => {
  const { store } = await openStore();

  expect(await store.send('orders', body)).toEqual({ ignored: true });
});

test('an unreadable order counts as no failure, and the owner is told', async () => {
  const { shop, store } = await openStore();

  const answer = await store.send('orders', wooOrder({ currency: 'USD' }));

  expect(answer.error.code).toBe('wrongCurrency');
  expect(await shop.notifications()).toMatchObject([{ type: 'orderRefused' }]);
});

test('a wrong secret is refused, and tells nobody', async () => {
  const { shop, store } = await openStore();

  await expect(store.send('orders', wooOrder(), 'wrong')).rejects.toMatchObject({ status: 401 });

  expect(await shop.notifications()).toEqual([]);
});
