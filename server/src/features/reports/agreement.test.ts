import { figures } from '@mizan/domain/api/dashboard';
import { shiftDay } from '@mizan/domain/days';
import { sumOf } from '@mizan/domain/money';
import { tradeAtRandom } from '@mizan/tests/randomTrading';
import { openShop } from '@mizan/tests/shop';

const total = (rows, key) => sumOf(rows, (row) => row[key]);

// Each comparison answers with the figures that must be equal, under the name of their report.

async function compareSales(shop, query) {
  const read = (name) => shop.get(`/reports/${name}`, query);
  const declared = (await read('vat-return')).sales;
  return {
    profit: (await read('profit')).sales,
    byProduct: total((await read('sales-by-product')).items, 'sales'),
    byBranch: total((await read('sales-by-branch')).rows, 'sales'),
    byPeriod: total((await read('sales-by-period')).rows, 'sales'),
    vatReturn: total(declared, 'net') - total(declared, 'returns'),
  };
}

async function compareExpenses(shop, query) {
  const { expenses, expenseGroups } = await shop.get('/reports/profit', query);
  return { expenses, byCategory: total(expenseGroups, 'amount') };
}

async function compareBalances(shop, { from, to }) {
  const { rows, debit, credit } = await shop.get('/reports/trial-balance', { from, to });
  const balance = Object.fromEntries(rows.map((row) => [row.account, row.closing]));
  const aged = async (kind) =>
    total((await shop.get('/reports/aging', { kind, asOf: to })).items, 'balance');
  const stock = await shop.get('/reports/stock-value', { asOf: to });
  const flow = await shop.get('/reports/cash-flow', { from, to });
  const sheet = await shop.get('/reports/balance-sheet', { asOf: to });

  return [
    { debit, credit },
    { assets: sheet.assets.total, claims: sheet.liabilities.total + sheet.equity.total },
    { receivables: balance.receivables, aging: await aged('customer') },
    { payables: 0 - balance.payables, aging: await aged('supplier') },
    { inventory: balance.inventory, stockValue: total(stock.items, 'value') },
    ...flow.accounts.map(({ account, opening, rows: sources, closing }) => ({
      [account]: balance[account],
      closing,
      flowed: opening + total(sources, 'moneyIn') - total(sources, 'moneyOut'),
    })),
  ];
}

async function compareWithRecords(shop, parties) {
  const { rows } = await shop.get('/reports/trial-balance');
  const comparisons = rows.map(({ account, closing }) => ({
    closing,
    [account]: shop.accountBalance(account),
  }));
  for (const party of parties) {
    const { items } = await shop.get('/reports/aging', { kind: party.kind });
    const closing = items.find(({ id }) => id === party.id)?.balance ?? 0;
    comparisons.push({ closing, [party.name]: await shop.balanceOf(party) });
  }
  return comparisons;
}

async function compareDashboard(shop, branchId) {
  const dashboard = await shop.get('/dashboard', { branchId });
  const aged = async (kind) =>
    (await shop.get('/reports/aging', { kind, branchId })).totals.balance;
  const profitOf = ({ from, to }) => shop.get('/reports/profit', { from, to, branchId });
  const charted = { from: dashboard.dailySales[0].from, to: dashboard.today.to };
  const comparisons: object[] = [
    { receivables: dashboard.receivables, aging: await aged('customer') },
    { payables: dashboard.payables, aging: await aged('supplier') },
    { chart: total(dashboard.dailySales, 'sales'), profit: (await profitOf(charted)).sales },
  ];

  for (const { from, to, ...tiles } of [dashboard.today, dashboard.month]) {
    const { accounts } = await shop.get('/reports/cash-flow', { from, to, branchId });
    const flowed = (source) => {
      const rows = accounts.flatMap((flow) => flow.rows).filter((row) => row.source === source);
      return total(rows, 'moneyIn') - total(rows, 'moneyOut');
    };
    const reported = {
      ...(await profitOf({ from, to })),
      receipts: flowed('receipt'),
      payments: 0 - flowed('payment'),
    };
    for (const figure of figures) {
      const list = await shop.get('/dashboard/records', { figure, from, to, branchId, limit: 200 });
      const listed = total(list.items, 'amount');
      comparisons.push({
        [figure]: tiles[figure],
        report: reported[figure],
        listed,
        total: list.total,
      });
    }
  }
  return comparisons;
}

test.each([1, 2, 3])('after random trading from seed %i, every report agrees', async (seed) => {
  const shop = await openShop();
  const { from, to, branchIds, customers, suppliers } = await tradeAtRandom(shop, {
    seed,
    steps: 200,
  });
  const periods = [
    { from, to },
    { from: shiftDay(from, 9), to: shiftDay(to, -23) },
    { from: '2027-04-01', to: '2027-04-30' },
  ];

  const comparisons: object[] = await compareWithRecords(shop, [...customers, ...suppliers]);
  for (const period of periods) comparisons.push(...(await compareBalances(shop, period)));
  for (const branchId of [undefined, ...branchIds]) {
    comparisons.push(...(await compareDashboard(shop, branchId)));
    for (const period of periods) {
      const query = { ...period, branchId };
      comparisons.push(await compareSales(shop, query), await compareExpenses(shop, query));
    }
  }

  expect(comparisons.filter((each) => new Set(Object.values(each)).size > 1)).toEqual([]);
  expect(comparisons.flatMap(Object.values).every(Number.isInteger)).toBe(true);
  expect((await shop.get('/reports/profit')).returns).toBeGreaterThan(0);
});
