import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import { checkBooks } from './checkBooks';

test.each([
  [`update journal_lines set amount = 1 where account = 'cash'`, 'every entry balances'],
  ['update account_totals set debit = 1', 'kept account totals equal the journal'],
  ['update account_months set debit = 1', 'kept account months equal their days'],
  ['update document_lines set vat = 1', 'a document adds up from its lines'],
  [`update document_lines set document_date = ''`, "a line bears its document's date"],
  ['update product_totals set sales = 1', 'kept product sales equal the lines sold'],
  ['update product_totals set invoiced = 1', 'kept invoiced amounts equal the lines invoiced'],
  ['update product_totals set moved_value = 1', 'kept stock values equal the moves'],
  ['update tax_totals set net = 1', 'kept tax totals equal the lines traded'],
  ['update open_totals set remaining = 1', 'kept open totals equal what remains unsettled'],
  ['update parties set balance = 1', "a party's balance is the sum of its records"],
  ['update allocations set amount = 1', 'what is settled equals what was allocated'],
  ['update documents set paid = 1', "a document's paid amount is what has settled it"],
  ['update stock_levels set qty = 1', "a branch's stock is the sum of its moves"],
  ['update stock_moves set value = 1', 'the inventory account equals the stock moves'],
  ['update counters set last = 2', 'every number handed out is on a record'],
  ['update documents set number = 2', 'no record is numbered past its counter'],
])('"%s" breaks the promise that %s', async (damage, promise) => {
  const server = await startServer({ checksBooks: false });
  const shop = await openShop({ server });
  await shop.sell({ payments: [{ method: 'cash', amount: 1000 }] });

  server.db.$client.exec(damage);

  expect(checkBooks(server.db).map((broken) => broken.promise)).toContain(promise);
});
