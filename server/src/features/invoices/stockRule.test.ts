import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

async function shopWithTwoTeas() {
  const shop = await openShop();
  return { shop, product: await shop.addProduct({ stock: units(2) }) };
}

async function heldSale() {
  const { shop, product } = await shopWithTwoTeas();
  const cashier = await shop.hire('staff');
  const payments = [{ method: 'cash', amount: riyals(115) }];
  const draft = await cashier.sell({
    product,
    qty: units(5),
    payments,
    status: 'draft',
    sendToOwner: true,
  });
  return { shop, cashier, draft };
}

test('selling more than is in stock is refused, naming the line', async () => {
  const { shop, product } = await shopWithTwoTeas();

  await expect(shop.sell({ product, qty: units(5) })).rejects.toMatchObject({
    fields: { 'lines[0].qty': 'insufficientStock' },
  });
});

test('repeated products are summed first', async () => {
  const { shop, product } = await shopWithTwoTeas();
  const line = { productId: product.id, qty: units(2), unitPrice: riyals(20) };

  await expect(shop.sell({ product, lines: [line, line] })).rejects.toMatchObject({
    code: 'insufficientStock',
  });
});

test('the owner can override the stock rule', async () => {
  const { shop, product } = await shopWithTwoTeas();

  await shop.sell({ product, qty: units(5), overrideStock: true });

  expect(await shop.stockOf(product)).toBe(units(-3));
});

test.each(['manager', 'staff'])('a %s cannot override the stock rule', async (role) => {
  const { shop, product } = await shopWithTwoTeas();
  const seller = await shop.hire(role);

  await expect(seller.sell({ product, qty: units(5), overrideStock: true })).rejects.toMatchObject({
    status: 403,
  });
});

test('a service sells with no stock', async () => {
  const shop = await openShop();
  const delivery = await shop.addProduct({ isService: true });

  expect((await shop.sell({ product: delivery })).status).toBe('issued');
});

test('sending a sale to the owner notifies the owner', async () => {
  const { shop, draft } = await heldSale();

  expect(await shop.notifications()).toMatchObject([{ refType: 'invoice', refId: draft.id }]);
});

test('a held sale is issued with its payments, its day and its seller', async () => {
  const { shop, cashier, draft } = await heldSale();
  shop.server.setTime('2027-03-12T09:00:00Z');

  const invoice = await shop.issueDraft(draft, { overrideStock: true });

  expect(invoice).toMatchObject({ status: 'paid', date: '2027-03-10', createdBy: cashier.user.id });
});

test('only the owner deletes a held sale', async () => {
  const { cashier, draft } = await heldSale();

  await expect(cashier.delete(`/invoices/${draft.id}`)).rejects.toMatchObject({
    code: 'heldForOwner',
  });
});
