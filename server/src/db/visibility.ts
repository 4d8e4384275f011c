import { Refusal } from '@mizan/domain/refusals';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Condition } from './sql';

// For records that are seen by whom they concern, not by branch. A single record is selected with
// `isVisible: holds(condition)`, from the same condition that filters its list.

/** Lets a list read only some of the records that are visible for one reason. */
export type Narrowing = (index: string, reason: Condition) => Condition;

export function holds(condition: Condition): SQL<boolean> {
  return sql`${condition ?? 1}`.mapWith(Boolean);
}

export function requireVisible<Row extends { companyId: string }>(
  context: Context,
  found: { row: Row; isVisible: boolean } | undefined,
): Row {
  if (found?.row.companyId !== context.company.id) throw new Refusal('notFound');
  if (!found.isVisible) throw new Refusal('notAllowed');
  return found.row;
}
