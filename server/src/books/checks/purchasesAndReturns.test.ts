import { units } from '@mizan/tests/amounts';
import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import { buy, returnFrom } from '@mizan/tests/trade';
import { checkBooks } from '../checkBooks';

const onReturns = 'where document_id in (select id from documents where original_id is not null)';

test.each([
  [
    'update document_lines set cost = 1',
    'a purchase costs its price, with or without all of its VAT',
  ],
  [
    `update journal_lines set amount = 1 where account = 'inventory'`,
    "each purchase's cost is in stock or in the cost of goods",
  ],
  [
    `update journal_lines set amount = 1 where account = 'vatPaid'`,
    'the VAT claimed on each purchase is in its account',
  ],
  [`update document_lines set qty = 9000 ${onReturns}`, 'no more comes back than was on the line'],
  [
    `update document_lines set qty = 2000 ${onReturns}`,
    'a line that came back whole gave back its net, VAT and cost exactly',
  ],
  [
    `update documents set status = 'void' where kind = 'bill'`,
    'everything on a void document has come back',
  ],
  ['update open_items set amount = 1', "each document is in its party's records"],
])('"%s" breaks the promise that %s', async (damage, promise) => {
  const server = await startServer({ checksBooks: false });
  const shop = await openShop({ server });
  await returnFrom(shop, await buy(shop, { qty: units(2) }));

  server.db.$client.exec(damage);

  expect(checkBooks(server.db).map((broken) => broken.promise)).toContain(promise);
});
