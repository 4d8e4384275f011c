import { dayOf } from '@mizan/domain/days';
import { createRandom } from '../../dev/random';
import { units } from './amounts';
import { documentOperations } from './randomTrading/documents';
import { moneyOperations } from './randomTrading/money';
import { stockOperations } from './randomTrading/stock';

const operations = { ...documentOperations, ...moneyOperations, ...stockOperations };
export const operationNames = Object.keys(operations);

// Sales and bills come up more often, so that the rest has something to work on.
const draws = [...operationNames, 'sell', 'sell', 'sell', 'buy', 'settleDebts'];
const FOUR_MONTHS_MS = 120 * 24 * 60 * 60 * 1000;

/**
 * Does `steps` random operations through HTTP as the shop's owner, in two branches, while the
 * server's clock moves on by four months. The same seed always does the same. An unexpected
 * refusal fails the run.
 */
export async function tradeAtRandom(shop, { seed, steps, afterEach = undefined }) {
  const market = await openMarket(shop);
  const random = createRandom(seed);
  const today = () => dayOf(shop.server.now(), shop.company.timeZone);
  const trader = { ...market, shop, random, today, ...finders(shop, random) };
  const from = today();
  const start = shop.server.now().getTime();

  const done = [];
  const deck = [];
  for (let tries = 0; done.length < steps; tries++) {
    if (tries % draws.length === 0) deck.push(...draws);
    shop.server.setTime(start + (FOUR_MONTHS_MS * done.length) / steps);
    const name = random.pick(deck);
    // An operation with no record to act on answers with nothing, and stays in the deck.
    if (!(await operations[name](trader))) continue;
    deck.splice(deck.indexOf(name), 1);
    done.push(name);
    await afterEach?.({ step: done.length, name });
  }
  return { ...market, from, to: today(), done };
}

async function openMarket(shop) {
  const branchIds = [shop.branchId, (await shop.addBranch()).id];
  const products = [
    await shop.addProduct({ name: 'شاي', cost: 1200, price: 1999, stock: units(40) }),
    await shop.addProduct({ name: 'لوز', cost: 3001, price: 4550, stock: units(7.5) }),
    await shop.addProduct({ name: 'علك', cost: 7, price: 15 }),
    await shop.addProduct({ name: 'دواء', cost: 833, price: 1000, taxCategory: 'zeroRated' }),
    await shop.addProduct({ name: 'طابع', cost: 100, price: 150, taxCategory: 'exempt' }),
    await shop.addProduct({ name: 'توصيل', cost: 900, price: 1500, isService: true }),
  ];
  const customers = [await shop.addCustomer(), await shop.addCustomer({ name: 'تموينات الحي' })];
  const suppliers = [await shop.addSupplier(), await shop.addSupplier({ name: 'مصنع التمور' })];
  return { branchIds, products, customers, suppliers };
}

/** Candidates are read straight from the database, in the order that they were written. */
function finders(shop, random) {
  const findAll = (table, condition) =>
    shop.server.db.$client
      .prepare(`select * from ${table} where company_id = ? and ${condition} order by rowid`)
      .all(shop.company.id);

  function findAny(table, condition) {
    const rows = findAll(table, condition);
    return rows.length > 0 ? random.pick(rows) : undefined;
  }
  return { findAll, findAny };
}
