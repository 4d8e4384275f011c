import { openShop } from '@mizan/tests/shop';
import { connectSite } from '@mizan/tests/website';

const sar = (amount) => ({ amount, currency: 'SAR' });
const vat = (amount) => ({ percent: '15.00', amount: sar(amount) });

function tea({ quantity = 2, price = 50, discount = 0, tax = 15, total = 115 } = {}) {
  return {
    name: 'شاي',
    sku: 'TEA-250',
    quantity,
    amounts: {
      price_without_tax: sar(price),
      total_discount: sar(discount),
      tax: vat(tax),
      total: sar(total),
    },
  };
}

function orderCreated({
  item = tea(),
  shipping = 0,
  cod = 0,
  tax = 15,
  total = 115,
  ...data
} = {}) {
  return {
    event: 'order.created',
    merchant: 7001,
    data: {
      id: 880012,
      reference_id: 5521,
      currency: 'SAR',
      customer: { first_name: 'مخبز', last_name: 'الريف', mobile: 500000123, mobile_code: '+966' },
      items: [item],
      amounts: {
        shipping_cost: sar(shipping),
        cash_on_delivery: sar(cod),
        tax: vat(tax),
        total: sar(total),
      },
      ...data,
    },
  };
}

async function openStore(fields = {}) {
  const shop = await openShop();
  return { shop, store: await connectSite(shop, { kind: 'salla', ...fields }) };
}

test('a new order arrives under its reference, with the buyer and the full phone number', async () => {
  const { store } = await openStore();

  expect(await store.deliver(orderCreated())).toMatchObject({
    externalRef: '5521',
    customerName: 'مخبز الريف',
    phone: '+966500000123',
    total: 11500,
    lines: [{ sku: 'TEA-250', qty: 2000, price: 5750, discount: 0 }],
  });
});

test('amounts sent as strings read the same', async () => {
  const { store } = await openStore();
  const item = tea({ quantity: '2', price: '50.00', discount: '0.00', total: '115.00' });

  const order = await store.deliver(orderCreated({ item, total: '115.00' }));

  expect(order).toMatchObject({ total: 11500, linesTotal: 11500 });
});

describe.each([
  [true, 5750],
  [false, 5000],
])('where prices including VAT is %p', (pricesIncludeVat, price) => {
  test.each([
    ['on the order', tea()],
    ['on its line', tea({ discount: 20, tax: 12, total: 92 })],
    ['on its line, stated with its VAT', tea({ discount: 23, tax: 12, total: 92 })],
  ])('goods 100, shipping 15 and a coupon of 20 %s total 109.25', async (_where, item) => {
    const { store } = await openStore({ pricesIncludeVat });

    const order = await store.deliver(
      orderCreated({ item, shipping: 15, tax: 14.25, total: 109.25 }),
    );

    expect(order.linesTotal).toBe(10925);
    expect(order.lines[0].price).toBe(price);
  });
});

test('a shelf price of 10.00 survives being sent as 8.70', async () => {
  const { store } = await openStore();
  const item = tea({ quantity: 3, price: 8.7, tax: 3.91, total: 30 });

  const order = await store.deliver(orderCreated({ item, tax: 3.91, total: 30 }));

  expect(order.lines).toMatchObject([{ price: 1000, discount: 0 }]);
});

test('the fee for cash on delivery is billed with the shipping', async () => {
  const { store } = await openStore();

  const order = await store.deliver(orderCreated({ shipping: 15, cod: 5, tax: 18, total: 138 }));

  expect(order).toMatchObject({ shipping: 2300, discount: 0, linesTotal: 13800 });
});

test('another event gets 200 and is ignored', async () => {
  const { shop, store } = await openStore();

  const answer = await store.send('orders', { event: 'product.updated', data: { id: 4 } });

  expect(answer).toEqual({ ignored: true });
  expect((await shop.get('/orders')).items).toEqual([]);
});

test('a wrong secret is refused', async () => {
  const { store } = await openStore();

  await expect(store.send('orders', orderCreated(), 'wrong')).rejects.toMatchObject({
    status: 401,
  });
});

test('an order in another currency is refused, and its retry tells the owner nothing new', async () => {
  const { shop, store } = await openStore();
  const body = orderCreated({ currency: 'KWD' });

  await expect(store.deliver(body)).rejects.toMatchObject({ code: 'wrongCurrency' });
  await expect(store.deliver(body)).rejects.toMatchObject({ code: 'wrongCurrency' });

  expect(await shop.notifications()).toMatchObject([
    { refType: 'websiteConnection', refId: store.id },
  ]);
});
