import { riyals, units } from './amounts';

/** An instant on the tests' first day, from a time in UTC such as 09:30. */
export const at = (time) => `2027-03-10T${time}:00.000Z`;

/** Sends a count of one product for review. */
export const countShelf = (member, product, qty, line = {}) =>
  member.post('/stock-counts', {
    branchId: member.branchId,
    lines: [{ productId: product.id, qty, ...line }],
  });

export const decideCount = (member, count, status = 'approved') =>
  member.post(`/stock-counts/${count.id}/decision`, { status });

export const closeDrawer = (member, counted, fields = {}) =>
  member.post('/drawer-closings', { branchId: member.branchId, counted, ...fields });

export const drawerOf = (member) => member.get(`/branches/${member.branchId}/drawer`);

export async function holdASale(shop) {
  const cashier = await shop.hire('staff');
  return cashier.sell({ product: await shop.addProduct(), status: 'draft', sendToOwner: true });
}

/** Starts with 500, sells 69 in cash and 230 as 30 cash and 200 card, refunds 23 and spends 40. */
export async function tradeForADay(shop) {
  const { branchId } = shop;
  const cash = (amount) => ({ method: 'cash', amount: riyals(amount) });
  await shop.post('/money-moves', {
    kind: 'opening',
    branchId,
    account: 'cash',
    amount: riyals(500),
    date: '2027-03-09',
  });
  const sale = await shop.sell({ customer: null, qty: units(3), payments: [cash(69)] });
  await shop.sell({
    customer: null,
    qty: units(10),
    payments: [cash(30), { method: 'card', amount: riyals(200) }],
  });
  await shop.post(`/invoices/${sale.id}/returns`, {
    reason: 'عبوة تالفة',
    lines: [{ position: 0, qty: units(1) }],
  });
  await shop.post('/expenses', { branchId, category: 'ضيافة', ...cash(40) });
}
