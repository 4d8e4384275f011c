import { shiftDay } from '@mizan/domain/days';
import { units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';
import { returnFrom } from '@mizan/tests/trade';
import { createRandom } from '../dev/random';

/** Twenty products that sell unevenly over ten weeks in two branches, and some returns. */
async function openBusyShop() {
  const shop = await openShop();
  const random = createRandom(1);
  const branchIds = [shop.branchId, (await shop.addBranch()).id];
  for (let rank = 1; rank <= 20; rank++) {
    const product = await shop.addProduct({ stock: units(random.between(1, 5)) });
    for (let sale = random.between(0, 8); sale > 0; sale--) {
      const invoice = await shop.sell({
        product,
        branchId: random.pick(branchIds),
        unitPrice: random.between(1, 3) * rank ** 3,
        soldAt: `${shiftDay('2027-01-01', random.between(0, 67))}T09:00:00Z`,
        overrideStock: true,
      });
      if (random.chance(0.15)) await returnFrom(shop, invoice);
    }
  }
  return shop;
}

async function readInPages(shop, path, query) {
  let page = await shop.get(path, query);
  const rows = [...page.items];
  while (page.nextCursor) {
    page = await shop.get(path, { ...query, cursor: page.nextCursor });
    rows.push(...page.items);
  }
  return rows;
}

test.each([
  ['sales-by-product', [{}, { from: '2027-01-20', to: '2027-03-05' }, { from: '2027-03-08' }]],
  ['stock-value', [{}, { asOf: '2027-02-10' }]],
])('small pages of %s hold the rows of one large page, in order', async (name, periods) => {
  const shop = await openBusyShop();
  const queries = periods.flatMap((period) => [period, { ...period, branchId: shop.branchId }]);

  for (const query of queries) {
    const { items } = await shop.get(`/reports/${name}`, { ...query, limit: 200 });

    expect(items.length).toBeGreaterThan(4);
    expect(await readInPages(shop, `/reports/${name}`, { ...query, limit: 2 })).toEqual(items);
  }
});
