import type { Party } from '@mizan/domain/api/parties';
import type { StatementLine, StatementScope, StatementTotals } from '@mizan/domain/api/statements';
import { owedToCompany } from '@mizan/domain/balances';
import type { Day } from '@mizan/domain/days';
import { companyAsTrader, partyAsTrader } from '@mizan/domain/traders';
import type { Format } from '../../ui/format';
import { statementLineTitle } from '../../ui/recordTitle';
import { common } from '../../ui/strings';
import { currencyNames } from '../auth/strings';
import { balanceText } from '../parties/balanceChip';
import { wordsOfKind } from '../parties/strings';
import type { Issuer } from './issuer';
import { markup, type Markup } from './markup';
import { A4, type Paper } from './page';
import {
  fact,
  figureCell,
  sheetHeader,
  sum,
  table,
  traderBox,
  traderLines,
  warningLine,
} from './parts';
import { strings, titles } from './strings';

export interface PrintedStatement extends StatementScope {
  to: Day;
  party: Pick<Party, 'kind' | 'name' | 'taxNo' | 'address'>;
  /** Oldest first. */
  lines: Pick<StatementLine, 'kind' | 'number' | 'date' | 'amount' | 'balance' | 'reverses'>[];
  totals: StatementTotals;
  /** Made offline, from what the phone last saw. */
  isSavedCopy?: boolean;
}

// A file's name holds 255 bytes, and an Arabic letter takes two.
const NAME_IN_FILE = 60;

export function statementSheet(statement: PrintedStatement, issuer: Issuer): Paper {
  const { company, format, branchName } = issuer;
  const { party, from, to, branchId, totals } = statement;
  const period = from
    ? strings.fromTo(format.day(from), format.day(to))
    : strings.until(format.day(to));
  const facts = [
    fact(strings.period, period),
    fact(strings.currency, currencyNames[company.currency]),
    fact(common.branch, branchId && branchName(branchId)),
  ];
  const [debits, credits] =
    party.kind === 'customer' ? [totals.added, totals.deducted] : [totals.deducted, totals.added];
  const standing = (balance: number): string => balanceText(party.kind, balance, format);

  const body = markup`<main class="sheet">
    ${sheetHeader(titles.statement, facts, markup`<div>${traderLines(companyAsTrader(company))}</div>`)}
    ${statement.isSavedCopy && warningLine(strings.savedCopy)}
    ${traderBox(wordsOfKind[party.kind].one, partyAsTrader(party))}
    ${linesTable(statement, format)}
    <section class="columns">
      <div></div>
      <div>
        ${sum(strings.debits, format.money(debits))}
        ${sum(strings.credits, format.money(credits))}
        ${totals.otherBranches !== 0 && sum(strings.otherBranches, standing(totals.otherBranches))}
        ${sum(strings.closing, standing(totals.closing), 'grand')}
      </div>
    </section>
  </main>`;
  return {
    name: `${titles.statement.arabic} ${party.name.slice(0, NAME_IN_FILE)}`,
    page: A4,
    body,
  };
}

function linesTable(statement: PrintedStatement, format: Format): Markup {
  const { party, from, lines, totals } = statement;
  const standing = (balance: number): string => balanceText(party.kind, balance, format);

  const rows = lines.map((line) => {
    const debit = owedToCompany(party.kind, line.amount);
    return [
      format.day(line.date),
      statementLineTitle(line, format),
      debit >= 0 ? format.amount(debit) : '',
      debit < 0 ? format.amount(-debit) : '',
      standing(line.balance),
    ];
  });
  if (from) {
    rows.unshift([format.day(from), strings.broughtForward, '', '', standing(totals.opening)]);
  }

  return table(
    [common.date, strings.entry, strings.debit, strings.credit, strings.balance],
    rows.map((row) => row.map(figureCell)),
  );
}
