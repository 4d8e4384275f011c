import type { Account } from '@mizan/domain/accounts';
import { prorate } from '@mizan/domain/money';
import { endOfLastMonth } from '@mizan/domain/periods';
import { netDebit } from '../../server/src/books/accountTotals';
import type { Context } from '../../server/src/context';
import { getVatReturn } from '../../server/src/features/reports/vatReturn';
import { commands } from './commands';
import { DAYS_OF_TRADING, type Demo } from './team';

const NOTE_OF_100 = 10_000;
const FLOAT = 30 * NOTE_OF_100;

export function bankTheTakings(demo: Demo): void {
  for (const branchId of [demo.mainBranchId, demo.secondBranchId]) {
    demo.act(demo.owner, DAYS_OF_TRADING, (context) => {
      commands.moveMoney(context, { kind: 'opening', branchId, account: 'cash', amount: FLOAT });
      commands.moveMoney(context, {
        kind: 'opening',
        branchId,
        account: 'bank',
        amount: 4_000_000,
      });
    });
    for (let daysAgo = DAYS_OF_TRADING - 4; daysAgo > 0; daysAgo -= 7) {
      demo.act(demo.owner, daysAgo, (context) => bankOneWeek(context, branchId));
    }
  }

  demo.act(demo.owner, 10, (context) => {
    const branchId = demo.mainBranchId;
    const { unpaid = 0 } = getVatReturn(context, { to: endOfLastMonth(context.today) });
    if (unpaid > 0) commands.moveMoney(context, { kind: 'vatPayment', branchId, amount: unpaid });
    commands.moveMoney(context, { kind: 'drawings', branchId, amount: 500_000 });
  });
}

function bankOneWeek(context: Context, branchId: string): void {
  const balanceOf = (account: Account): number =>
    netDebit(context, [account], { branchId, to: context.today });

  const cards = balanceOf('card');
  if (cards > 0) {
    commands.moveMoney(context, {
      kind: 'cardSettlement',
      branchId,
      amount: cards,
      fee: prorate(cards, 8, 1000),
    });
  }

  const spareNotes = Math.floor((balanceOf('cash') - FLOAT) / NOTE_OF_100);
  if (spareNotes > 0) {
    commands.moveMoney(context, { kind: 'deposit', branchId, amount: spareNotes * NOTE_OF_100 });
  }
}
