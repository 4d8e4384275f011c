import type { Account } from '@mizan/domain/accounts';
import { currencies } from '@mizan/domain/currencies';
import type { Day } from '@mizan/domain/days';
import { toDecimalText } from '@mizan/domain/money';
import { canSeeWholeBooks } from '@mizan/domain/permissions';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context';
import { param, prepared } from '../../../db/prepared';
import { branches } from '../../../db/schema/companies';
import { journalEntries, journalLines } from '../../../db/schema/journal';
import { inScope, requirePermission } from '../../../db/scope';
import { FileAnswer } from '../../../http/fileAnswer';

/** hledger tells an account's type from the first part of its name. */
export const hledgerAccounts: Record<Account, string> = {
  cash: 'assets:cash',
  card: 'assets:card',
  bank: 'assets:bank',
  receivables: 'assets:receivables',
  inventory: 'assets:inventory',
  vatPaid: 'assets:vat paid',
  payables: 'liabilities:payables',
  vatCollected: 'liabilities:vat collected',
  equity: 'equity:owner',
  sales: 'revenues:sales',
  costOfGoods: 'expenses:cost of goods',
  expenses: 'expenses:operating',
};

const linesOfDay = prepared((db) =>
  db
    .select({
      entrySeq: journalEntries.seq,
      source: journalEntries.source,
      number: journalEntries.number,
      isReversal: journalEntries.isReversal,
      branch: branches.name,
      account: journalLines.account,
      amount: journalLines.amount,
    })
    .from(journalEntries)
    .innerJoin(branches, eq(branches.id, journalEntries.branchId))
    .innerJoin(journalLines, eq(journalLines.entrySeq, journalEntries.seq))
    .where(
      and(eq(journalEntries.companyId, param('companyId')), eq(journalEntries.date, param('date'))),
    )
    .orderBy(journalEntries.seq, journalLines.seq),
);

/** The whole journal in hledger's format. */
export function exportJournal(context: Context): FileAnswer {
  requirePermission(context, canSeeWholeBooks);
  return new FileAnswer('text/plain; charset=utf-8', journalParts(context));
}

function* journalParts(context: Context): Iterable<Buffer> {
  const days = context.db
    .selectDistinct({ date: journalEntries.date })
    .from(journalEntries)
    .where(inScope(context, journalEntries))
    .orderBy(journalEntries.date)
    .all();

  const declarations = [
    `commodity ${amountText(context, 0)}\n`,
    ...Object.values(hledgerAccounts).map((name) => `account ${name}\n`),
  ];
  yield Buffer.from(declarations.join(''));
  for (const { date } of days) yield Buffer.from(entriesOfDay(context, date));
}

function entriesOfDay(context: Context, date: Day): string {
  const lines = linesOfDay(context.db).all({ companyId: context.company.id, date });
  return lines
    .map(({ entrySeq, source, number, isReversal, branch, account, amount }, index) => {
      const posting = `    ${hledgerAccounts[account]}  ${amountText(context, amount)}\n`;
      if (entrySeq === lines[index - 1]?.entrySeq) return posting;
      const title = [source, number, isReversal && 'reversed'].filter(Boolean).join(' ');
      return `\n${date} ${title}  ; branch: ${asTagValue(branch)}\n${posting}`;
    })
    .join('');
}

function amountText({ company }: Context, amount: number): string {
  return `${toDecimalText(amount, currencies[company.currency].decimals)} ${company.currency}`;
}

// A line break would start a posting, and a comma another tag.
function asTagValue(text: string): string {
  return text.replace(/[\s,]+/g, ' ');
}
