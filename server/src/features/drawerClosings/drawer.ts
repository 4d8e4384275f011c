import { accounts, entrySources, type Account, type EntrySource } from '@mizan/domain/accounts';
import type { Drawer } from '@mizan/domain/api/drawerClosings';
import { dayOf } from '@mizan/domain/days';
import { sumOf } from '@mizan/domain/money';
import { subHours } from 'date-fns/subHours';
import { creditOf, debitOf, netDebit, totalsBySource } from '../../books/accountTotals';
import type { Context } from '../../context';

const SMALL_HOURS = 5;
const FROM_CUSTOMERS: EntrySource[] = ['invoice', 'creditNote', 'receipt'];

/** The cash that the books say a branch holds, and how its day led there. */
export function getDrawer(context: Context, branchId: string): Drawer {
  const from = dayOf(subHours(context.now, SMALL_HOURS), context.company.timeZone);
  const soFar = { branchId, to: context.today };
  const expected = netDebit(context, ['cash'], soFar);
  const today = totalsBySource(context, accounts, { ...soFar, from });
  const takenInto = (account: Account): number =>
    sumOf(FROM_CUSTOMERS, (source) => debitOf(today, account, source));

  return {
    expected,
    day: {
      includesYesterday: from !== context.today,
      openingCash: expected - debitOf(today, 'cash'),
      cashFlows: entrySources
        .map((source) => ({ source, amount: debitOf(today, 'cash', source) }))
        .filter(({ amount }) => amount !== 0),
      sales: creditOf(today, 'sales'),
      returns: debitOf(today, 'sales', 'creditNote'),
      vat:
        creditOf(today, 'vatCollected', 'invoice') - debitOf(today, 'vatCollected', 'creditNote'),
      byCard: takenInto('card'),
      byTransfer: takenInto('bank'),
      expenses: debitOf(today, 'expenses', 'expense'),
    },
  };
}
