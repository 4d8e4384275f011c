import { riyals } from '@mizan/tests/amounts';
import { moveMoney } from '@mizan/tests/books';
import { openShop } from '@mizan/tests/shop';

const reverse = (shop, move) => shop.post(`/money-moves/${move.id}/reversal`, { reason: 'مكرر' });

test.each([
  ['opening', 'cash', 'equity', 'cash'],
  ['opening', 'bank', 'equity', 'bank'],
  ['capital', 'bank', 'equity', 'bank'],
  ['drawings', 'cash', 'cash', 'equity'],
  ['deposit', undefined, 'cash', 'bank'],
  ['withdrawal', undefined, 'bank', 'cash'],
  ['vatPayment', undefined, 'bank', 'vatCollected'],
  ['vatRefund', undefined, 'vatPaid', 'bank'],
  ['openingVat', undefined, 'vatCollected', 'equity'],
])('%s (%s) moves money from %s to %s', async (kind, account, from, to) => {
  const shop = await openShop();

  await moveMoney(shop, kind, riyals(100), { account });

  expect([shop.accountBalance(from), shop.accountBalance(to)]).toEqual([riyals(-100), riyals(100)]);
});

test('card takings reach the bank less their fee, which is an expense', async () => {
  const shop = await openShop();

  await moveMoney(shop, 'cardSettlement', riyals(1000), { fee: riyals(8) });

  expect(['card', 'bank', 'expenses'].map(shop.accountBalance)).toEqual(
    [-1000, 992, 8].map(riyals),
  );
});

test.each([
  ['cardSettlement', 100],
  ['deposit', 1],
])('a %s of 100 with a fee of %i is refused', async (kind, fee) => {
  const shop = await openShop();

  await expect(moveMoney(shop, kind, riyals(100), { fee: riyals(fee) })).rejects.toMatchObject({
    fields: { fee: 'feeDoesNotFit' },
  });
});

test('money cannot be moved tomorrow', async () => {
  const shop = await openShop();

  await expect(moveMoney(shop, 'deposit', 1, { date: '2027-03-11' })).rejects.toMatchObject({
    code: 'dateAfterToday',
  });
});

test('a reversal undoes a move, fee and all', async () => {
  const shop = await openShop();
  const move = await moveMoney(shop, 'cardSettlement', riyals(1000), { fee: riyals(8) });

  await reverse(shop, move);

  expect(['card', 'bank', 'expenses'].map(shop.accountBalance)).toEqual([0, 0, 0]);
});

test('a move is reversed only once', async () => {
  const shop = await openShop();
  const move = await moveMoney(shop, 'deposit', riyals(100));
  await reverse(shop, move);

  await expect(reverse(shop, move)).rejects.toMatchObject({ code: 'alreadyReversed' });
});

test('staff neither move money nor see its moves', async () => {
  const cashier = await (await openShop()).hire('staff');

  await expect(moveMoney(cashier, 'deposit', 1)).rejects.toMatchObject({ status: 403 });
  await expect(cashier.get('/money-moves')).rejects.toMatchObject({ status: 403 });
});

test("a manager neither moves nor sees another branch's money", async () => {
  const shop = await openShop();
  const { id: branchId } = await shop.addBranch();
  await moveMoney(shop, 'deposit', 1, { branchId });
  const manager = await shop.hire('manager');

  await expect(moveMoney(manager, 'deposit', 1, { branchId })).rejects.toMatchObject({
    status: 403,
  });
  expect((await manager.get('/money-moves')).items).toEqual([]);
});
