import { riyals, units } from '@mizan/tests/amounts';
import { openShop } from '@mizan/tests/shop';

/** A cashier's sale of tea that is out of stock until `restock`. */
async function prepareSale() {
  const shop = await openShop();
  const cashier = await shop.hire('staff');
  const tea = await shop.addProduct({ stock: units(1) });
  const { branchId } = shop;
  const sale = {
    status: 'issued',
    branchId,
    lines: [{ productId: tea.id, qty: units(3), unitPrice: riyals(20) }],
    payments: [{ method: 'cash', amount: riyals(69) }],
  };
  const send = (attempt, changes = {}) =>
    cashier
      .post(
        '/invoices',
        { ...sale, ...changes },
        { 'Idempotency-Key': 'one-key', ...(attempt && { 'Idempotency-Attempt': attempt }) },
      )
      .catch(({ code, fields }) => ({ code, fields }));
  const restock = () =>
    shop.post('/stock-adjustments', { productId: tea.id, branchId, qty: units(9), reason: 'جرد' });
  return { shop, cashier, send, restock };
}

/** Makes every insert fail, and answers with a function that mends it. */
function breakTable({ db, services }, table) {
  services.log.level = 'silent';
  db.$client.exec(
    `create trigger fault before insert on ${table} begin select raise(abort, ''); end`,
  );
  return () => db.$client.exec('drop trigger fault');
}

test('a late copy of a refused attempt gets the same refusal, though its cause is gone', async () => {
  const { send, restock } = await prepareSale();
  const { fields } = await send('1');
  await restock();

  expect(await send('1')).toEqual({ code: 'insufficientStock', fields });
});

test('an earlier attempt that arrives after a refusal is refused, whatever its body', async () => {
  const { send } = await prepareSale();
  await send('2');

  expect(await send('1', { status: 'draft' })).toMatchObject({ code: 'insufficientStock' });
});

test('an attempt refused for its branch stays refused once the branch is given back', async () => {
  const { shop, cashier, send, restock } = await prepareSale();
  const other = await shop.post('/branches', { name: 'فرع جدة' });
  const moveTo = (id) => shop.patch(`/users/${cashier.user.id}`, { branchIds: [id] });
  await restock();
  await moveTo(other.id);
  await send('1');

  await moveTo(shop.branchId);

  expect(await send('1')).toMatchObject({ code: 'notYourBranch' });
});

test('the next attempt is judged afresh', async () => {
  const { send, restock } = await prepareSale();
  await send('1');
  await restock();

  expect(await send('2')).toMatchObject({ number: 1 });
});

test('once a key has succeeded, a refused attempt gets that answer', async () => {
  const { send, restock } = await prepareSale();
  await send('1');
  await restock();
  await send('2');

  expect(await send('1')).toMatchObject({ number: 1 });
});

test('a request with no attempt is judged afresh each time', async () => {
  const { send, restock } = await prepareSale();
  await send();
  await restock();

  expect(await send()).toMatchObject({ number: 1 });
});

test('a fault on the server does not use up an attempt', async () => {
  const { shop, send, restock } = await prepareSale();
  await restock();
  const mend = breakTable(shop.server, 'documents');
  await send('1');
  mend();

  expect(await send('1')).toMatchObject({ number: 1 });
});

test('a refusal that cannot be stored is answered as a fault', async () => {
  const { shop, send } = await prepareSale();
  breakTable(shop.server, 'refused_attempts');

  expect(await send('1')).toMatchObject({ code: 'serverError' });
});

test.each(['0', '1.5', 'one', '1000000000'])('the attempt %j is malformed', async (attempt) => {
  const { send } = await prepareSale();

  expect(await send(attempt)).toMatchObject({ fields: { 'Idempotency-Attempt': 'invalid' } });
});
