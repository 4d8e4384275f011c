import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { buy } from '@mizan/tests/trade';

test('a received bill is numbered in a series of its own', async () => {
  const shop = await openShop();
  await shop.sell();

  expect(await buy(shop, { qty: units(10) })).toMatchObject({
    number: 1,
    status: 'received',
    subtotal: riyals(100),
    vat: riyals(15),
    total: riyals(115),
    paid: 0,
  });
});

test('receiving a bill puts its quantity in stock', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ stock: units(2) });

  await buy(shop, { product, qty: units(10) });

  expect(await shop.stockOf(product)).toBe(units(12));
});

test('the supplier is owed the total', async () => {
  const shop = await openShop();
  const supplier = await shop.addSupplier();

  await buy(shop, { supplier, qty: units(10) });

  expect(await shop.balanceOf(supplier)).toBe(riyals(115));
});

test('a registered company stocks the net after discount, and claims the VAT', async () => {
  const shop = await openShop();

  await buy(shop, { qty: units(10), discount: riyals(20) });

  expect(shop.accountBalance('inventory')).toBe(riyals(80));
  expect(shop.accountBalance('vatPaid')).toBe(riyals(12));
});

test('for a company that is not registered, the VAT is part of the cost', async () => {
  const shop = await openShop({ vatRegistered: false });

  await buy(shop, { qty: units(10), vatRate: 1500 });

  expect(shop.accountBalance('inventory')).toBe(riyals(115));
  expect(shop.accountBalance('vatPaid')).toBe(0);
});

test('10 bought at 50 and 30 at 10 sell at an average cost of 20', async () => {
  const shop = await openShop();
  const product = await shop.addProduct();
  await buy(shop, { product, qty: units(10), unitPrice: riyals(50) });
  await buy(shop, { product, qty: units(30) });

  await shop.sell({ product });

  expect(shop.accountBalance('costOfGoods')).toBe(riyals(20));
});

test('2 sold at a guessed 8, then 10 bought at 11, leave 8 worth 88 and 6 more cost', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ cost: riyals(8) });
  await shop.sell({ product, qty: units(2), overrideStock: true });

  await buy(shop, { product, qty: units(10), unitPrice: riyals(11) });

  expect(await shop.stockOf(product)).toBe(units(8));
  expect(shop.accountBalance('inventory')).toBe(riyals(88));
  expect(shop.accountBalance('costOfGoods')).toBe(riyals(22));
});

test('a service that is bought is a cost at once, and no stock', async () => {
  const shop = await openShop();
  const product = await shop.addProduct({ isService: true });

  await buy(shop, { product, unitPrice: riyals(40) });

  expect(shop.accountBalance('costOfGoods')).toBe(riyals(40));
  expect(await shop.stockOf(product)).toBe(0);
});

test('what is paid with a bill becomes a payment voucher', async () => {
  const shop = await openShop();

  const bill = await buy(shop, {
    qty: units(10),
    payments: [{ method: 'transfer', amount: riyals(50) }],
  });

  expect(bill).toMatchObject({
    status: 'partPaid',
    settlements: [{ kind: 'payment', number: 1, amount: riyals(50) }],
  });
  expect(shop.accountBalance('bank')).toBe(riyals(-50));
});

test('a purchase with no supplier is paid straight from the drawer, with no voucher', async () => {
  const shop = await openShop();

  await buy(shop, { supplier: null, payments: [{ method: 'cash', amount: riyals(11.5) }] });

  expect(shop.accountBalance('cash')).toBe(riyals(-11.5));
  expect((await shop.get('/vouchers')).items).toEqual([]);
});

test('a purchase with no supplier cannot be left unpaid', async () => {
  const shop = await openShop();

  await expect(buy(shop, { supplier: null })).rejects.toMatchObject({ code: 'cashPurchaseUnpaid' });
});

test('a bill from a customer is refused', async () => {
  const shop = await openShop();

  await expect(buy(shop, { supplier: await shop.addCustomer() })).rejects.toMatchObject({
    code: 'wrongPartyKind',
  });
});

test('the VAT that the supplier printed replaces the calculated one', async () => {
  const shop = await openShop();

  const bill = await buy(shop, { qty: units(10), printedVat: riyals(15.02) });

  expect(bill).toMatchObject({ subtotal: riyals(100), total: riyals(115.02) });
  expect(shop.accountBalance('vatPaid')).toBe(riyals(15.02));
});

test('with VAT in the prices, correcting it leaves the total as it is', async () => {
  const shop = await openShop();

  const bill = await buy(shop, { pricesIncludeVat: true, printedVat: riyals(1.31) });

  expect(bill).toMatchObject({ subtotal: riyals(8.69), total: riyals(10) });
});

test('a supplier who printed no VAT is owed none', async () => {
  const shop = await openShop();

  expect(await buy(shop, { printedVat: 0 })).toMatchObject({ vat: 0, total: riyals(10) });
});

test('printed VAT above what the taxed lines come to is refused', async () => {
  const shop = await openShop();

  await expect(buy(shop, { printedVat: riyals(11.5) })).rejects.toMatchObject({
    status: 422,
    fields: { printedVat: 'printedVatTooLarge' },
  });
});
