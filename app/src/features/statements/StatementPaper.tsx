import type { Page } from '@mizan/domain/api/paging';
import type { Party } from '@mizan/domain/api/parties';
import type { StatementLine, StatementScope, StatementTotals } from '@mizan/domain/api/statements';
import { limits } from '@mizan/domain/limits';
import type { ReactNode } from 'react';
import { Unreachable } from '../../data/apiClient';
import { useToday } from '../../data/profile';
import { useWorkspace } from '../../data/workspace';
import { PaperButtons } from '../paper/PaperButtons';
import { statementSheet, type PrintedStatement } from '../paper/statementSheet';
import { useStatement, useStatementTotals } from './queries';

type Figures = Pick<PrintedStatement, 'lines' | 'totals' | 'isSavedCopy'>;

export function StatementPaper({
  party,
  scope,
}: {
  party: Party;
  scope: StatementScope;
}): ReactNode {
  const { api } = useWorkspace();
  const today = useToday();
  const shownLines = useStatement(party.id, scope);
  const shownTotals = useStatementTotals(party.id, scope).data;

  // The screen holds only the pages that were scrolled to, and paper needs them all.
  async function fetchWhole(): Promise<Figures> {
    const path = `/parties/${party.id}/statement`;
    const lines: StatementLine[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: Page<StatementLine> = await api.get(path, {
        ...scope,
        cursor,
        limit: String(limits.pageSize),
      });
      lines.push(...page.items);
      cursor = page.nextCursor;
    }
    return { lines, totals: await api.get<StatementTotals>(`${path}-totals`, scope) };
  }

  function takeSavedCopy(error: unknown): Figures {
    const { data, loadMore } = shownLines;
    if (!(error instanceof Unreachable) || !data || loadMore || !shownTotals) throw error;
    return { lines: [...data].reverse(), totals: shownTotals, isSavedCopy: true };
  }

  async function readStatement(): Promise<PrintedStatement> {
    return { ...scope, to: scope.to ?? today, party, ...(await fetchWhole().catch(takeSavedCopy)) };
  }

  return <PaperButtons layOut={async (issuer) => statementSheet(await readStatement(), issuer)} />;
}
