import { spend } from '@mizan/tests/money';
import { openShop } from '@mizan/tests/shop';
import { assignTask, openTeam } from '@mizan/tests/teamwork';
import { createContext } from '../context';
import { recordExpense } from '../features/expenses/recordExpense';
import { buildTextIndexes } from './textIndex';

const found = async (member, path, search) => (await member.get(path, { search })).items;

test.each(['الثلاجة', 'ثلاجه', 'ثلا', 'ثل', 'ثلاجة اصلاح', '"LG-5"', '50%', 'NOT'])(
  'a search for %s finds the text that holds it',
  async (search) => {
    const shop = await openShop();
    const { id } = await spend(shop, { note: 'إصلاح الثلاجة "LG-5" بخصم 50% note' });
    await spend(shop, { note: 'أكواب' });

    expect(await found(shop, '/expenses', search)).toMatchObject([{ id }]);
  },
);

test.each(['زرافة', 'أكواب زرافة', 'أكواب ز', 'أكو*', '"""', 'أكو\0اب'])(
  'a search for %j finds nothing in a text that lacks it',
  async (search) => {
    const shop = await openShop();
    await spend(shop, { note: 'أكواب' });

    expect(await found(shop, '/expenses', search)).toEqual([]);
  },
);

test('a record is found by its new text after an edit', async () => {
  const { manager, cashier } = await openTeam();
  const { id } = await assignTask(manager, cashier);

  await manager.patch(`/tasks/${id}`, { title: 'تنظيف الواجهة' });

  expect(await found(cashier, '/tasks', 'واجهة')).toMatchObject([{ id }]);
});

test("a search finds nothing of another branch's or another company's", async () => {
  const shop = await openShop();
  await spend(shop, { note: 'أكواب' });
  const branch = await shop.addBranch();
  const cashier = await shop.hire('staff', { branchIds: [branch.id] });
  const neighbour = await openShop({ server: shop.server });

  expect(await found(cashier, '/expenses', 'أكواب')).toEqual([]);
  expect(await found(neighbour, '/expenses', 'أكواب')).toEqual([]);
});

test('a word that hundreds of records hold still finds the latest first', async () => {
  const shop = await openShop();
  const context = createContext(shop.server.services, shop.user.id);
  const cups = { branchId: shop.branchId, category: 'أكواب', amount: 100, method: 'cash' };
  const ids = Array.from({ length: 600 }, () => recordExpense(context, cups).id);
  await spend(shop);

  expect((await found(shop, '/expenses', 'أكواب'))[0].id).toBe(ids.at(-1));
});

test('an index whose triggers a migration dropped is built again', async () => {
  const shop = await openShop();
  const client = shop.server.db.$client;
  for (const event of ['insert', 'update', 'delete']) {
    client.exec(`drop trigger expenses_text_${event}`);
  }
  const { id } = await spend(shop, { note: 'أكواب' });

  buildTextIndexes(client);

  expect(await found(shop, '/expenses', 'أكواب')).toMatchObject([{ id }]);
});
