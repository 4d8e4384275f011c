import type { LedgerQuery } from '@mizan/domain/api/reports';
import { bookWords as words, postingName } from '@mizan/domain/bookWords';
import type { Context } from '../../../context';
import { listCompanyBranches } from '../../branches/queries';
import { getMovement, listPostings } from '../ledger';
import type { Table } from './csvFile';
import { debitAndCredit } from './tables';

const ROWS_PER_PART = '5000';

/** Oldest first, as an accountant reads it. */
export function* ledgerTable(context: Context, query: LedgerQuery): Iterable<Table> {
  const branchNames = new Map(listCompanyBranches(context).map(({ id, name }) => [id, name]));
  const { opening, debit, credit, closing } = getMovement(context, query);
  yield [
    ['التاريخ', 'المستند', 'الرقم', 'البيان', 'الفرع', words.debit, words.credit, words.balance],
    ['', words.opening, '', '', '', '', '', opening],
  ];

  let balance = opening;
  let cursor: string | undefined;
  do {
    const part = { ...query, cursor, limit: ROWS_PER_PART };
    const page = listPostings(context, [query.account], part, 'asc');
    yield page.items.map(({ date, number, subject, branchId, amount, ...posting }) => {
      balance += amount;
      const record = [date, postingName(posting), String(number ?? ''), subject ?? ''];
      return [...record, branchNames.get(branchId) ?? '', ...debitAndCredit(amount), balance];
    });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  yield [['', words.closing, '', '', '', debit, credit, closing]];
}
