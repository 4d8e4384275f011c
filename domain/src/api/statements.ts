import type { InferType } from 'yup';
import { day, exactly, id, queryFlag } from './fields';
import type { OpenItem } from './openItems';
import { listQuerySchema } from './paging';

const scope = { branchId: id, from: day, to: day };

/** For `GET /parties/:id/statement-totals`. */
export const statementScopeSchema = exactly(scope);
export type StatementScope = InferType<typeof statementScopeSchema>;

/** For `GET /parties/:id/statement`, which answers with pages of lines. */
export const statementQuerySchema = listQuerySchema
  .omit(['search'])
  .shape({ ...scope, newestFirst: queryFlag });
export type StatementQuery = InferType<typeof statementQuerySchema>;

export interface StatementLine extends OpenItem {
  /** For a reversal, the record that it undoes. */
  reverses: Pick<OpenItem, 'id' | 'kind'> | null;
  /** After this line, in the branches shown. */
  balance: number;
}

/** opening + added − deducted + otherBranches = closing. */
export interface StatementTotals {
  /** Before the period, in the branches shown. */
  opening: number;
  added: number;
  deducted: number;
  /** At the period's end, in the branches not shown. */
  otherBranches: number;
  /** The party's whole balance at the period's end. */
  closing: number;
}
