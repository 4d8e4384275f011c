import type { Party } from '@mizan/domain/api/parties';
import type { StatementLine, StatementScope, StatementTotals } from '@mizan/domain/api/statements';
import { owedToCompany } from '@mizan/domain/balances';
import type { Day } from '@mizan/domain/days';
import { companyAsTrader, partyAsTrader } from '@mizan/domain/traders';
import type { Format } from '../../ui/format';
import { common } from '../../ui/strings';
import { recordTitle } from '../documents/naming';
import { wordsOfKind } from '../parties/strings';
import type { Issuer } from './issuer';
import { markup, type Markup } from './markup';
import { A4, type Paper } from './page';
import { fact, figureCell, sheetHeader, sum, table, traderBox, traderLines } from './parts';
import { strings, titles } from './strings';

export interface PrintedStatement extends StatementScope {
  to: Day;
  party: Pick<Party, 'kind' | 'name' | 'taxNo' | 'address'>;
  /** Oldest first. */
  lines: Pick<StatementLine, 'kind' | 'number' | 'date' | 'amount' | 'balance'>[];
  totals: StatementTotals;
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
    fact(common.branch, branchId && branchName(branchId)),
  ];
  const [debits, credits] =
    party.kind === 'customer' ? [totals.added, totals.deducted] : [totals.deducted, totals.added];
  const standing = (balance: number): string => whoOwes(statement, balance, format.money);

  const body = markup`<main class="sheet">
    ${sheetHeader(titles.statement, facts, markup`<div>${traderLines(companyAsTrader(company))}</div>`)}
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
  const standing = (balance: number): string => whoOwes(statement, balance, format.amount);

  const rows = lines.map((line) => {
    const debit = owedToCompany(party.kind, line.amount);
    return [
      format.day(line.date),
      recordTitle(line, format),
      debit >= 0 ? format.amount(debit) : '',
      debit < 0 ? format.amount(-debit) : '',
      standing(line.balance),
    ];
  });
  if (from)
    rows.unshift([format.day(from), strings.broughtForward, '', '', standing(totals.opening)]);

  return table(
    [common.date, strings.entry, strings.debit, strings.credit, strings.balance],
    rows.map((row) => row.map(figureCell)),
  );
}

function whoOwes({ party }: PrintedStatement, balance: number, write: Format['amount']): string {
  if (balance === 0) return write(0);
  const side = owedToCompany(party.kind, balance) > 0 ? strings.owes : strings.isOwed;
  return `${write(Math.abs(balance))} ${side}`;
}
