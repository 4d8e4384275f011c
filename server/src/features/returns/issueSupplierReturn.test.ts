import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { buy, reload, returnFrom } from '@mizan/tests/trade';

async function tenBought({ company = {}, ...fields } = {}) {
  const shop = await openShop(company);
  const product = await shop.addProduct();
  const supplier = await shop.addSupplier();
  const bill = await buy(shop, { product, supplier, qty: units(10), ...fields });
  return { shop, product, supplier, bill };
}

describe('buy 10 at 50 and 30 at 10, sell 30, and return 6 at 50', () => {
  async function afterTheReturn() {
    const { shop, product, supplier, bill } = await tenBought({ unitPrice: riyals(50) });
    await buy(shop, { product, qty: units(30) });
    await shop.sell({ product, qty: units(30) });
    await returnFrom(shop, bill, { qty: units(6) });
    return { shop, product, supplier };
  }

  test('4 units are left, worth 80', async () => {
    const { shop, product } = await afterTheReturn();

    expect(await shop.stockOf(product)).toBe(units(4));
    expect(shop.accountBalance('inventory')).toBe(riyals(80));
  });

  test('the payable falls by 345, from 575', async () => {
    const { shop, supplier } = await afterTheReturn();

    expect(await shop.balanceOf(supplier)).toBe(riyals(230));
  });

  test('the cost of goods falls by 180, from 600', async () => {
    const { shop } = await afterTheReturn();

    expect(shop.accountBalance('costOfGoods')).toBe(riyals(420));
  });
});

test("a return is numbered in its own series, and counts toward the bill's paid amount", async () => {
  const { shop, bill } = await tenBought();

  await returnFrom(shop, bill);

  expect(await reload(shop, bill)).toMatchObject({
    paid: riyals(11.5),
    returns: [{ kind: 'supplierReturn', number: 1 }],
  });
});

test('a return gives back its share of the VAT that the supplier printed', async () => {
  const { shop, bill } = await tenBought({ printedVat: riyals(14) });

  await returnFrom(shop, bill, { qty: units(5) });

  expect(shop.accountBalance('vatPaid')).toBe(riyals(7));
});

test('VAT that was part of the cost goes back out of the cost', async () => {
  const { shop, bill } = await tenBought({ company: { vatRegistered: false }, vatRate: 1500 });

  await returnFrom(shop, bill, { qty: units(2) });

  expect(shop.accountBalance('inventory')).toBe(riyals(92));
  expect(shop.accountBalance('vatPaid')).toBe(0);
});

test("a supplier's refund is a receipt voucher", async () => {
  const { shop, supplier, bill } = await tenBought({
    payments: [{ method: 'cash', amount: riyals(115) }],
  });

  const note = await returnFrom(shop, bill, { refundMethod: 'cash' });

  expect(note.settlements).toMatchObject([{ kind: 'receipt', amount: riyals(11.5) }]);
  expect(await shop.balanceOf(supplier)).toBe(0);
});

test("a cash purchase's return puts the money back in the drawer", async () => {
  const { shop, bill } = await tenBought({
    supplier: null,
    payments: [{ method: 'cash', amount: riyals(115) }],
  });

  await returnFrom(shop, bill, { qty: units(2) });

  expect(shop.accountBalance('cash')).toBe(riyals(-92));
});

describe('goods that have been sold', () => {
  async function allSold() {
    const bought = await tenBought();
    await bought.shop.sell({ product: bought.product, qty: units(10) });
    return bought;
  }

  test('cannot go back to the supplier', async () => {
    const { shop, bill } = await allSold();

    await expect(returnFrom(shop, bill)).rejects.toMatchObject({ code: 'insufficientStock' });
  });

  test('go back if the owner overrides the stock rule', async () => {
    const { shop, product, bill } = await allSold();

    await returnFrom(shop, bill, { overrideStock: true });

    expect(await shop.stockOf(product)).toBe(units(-1));
  });

  test("do not go back on a manager's override", async () => {
    const { shop, bill } = await allSold();
    const manager = await shop.hire('manager');

    await expect(returnFrom(manager, bill, { overrideStock: true })).rejects.toMatchObject({
      code: 'notAllowed',
    });
  });
});

test('staff return nothing to a supplier', async () => {
  const { shop, bill } = await tenBought();

  await expect(returnFrom(await shop.hire('staff'), bill)).rejects.toMatchObject({
    code: 'notAllowed',
  });
});
