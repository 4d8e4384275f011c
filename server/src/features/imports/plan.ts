import type { ImportField } from '@mizan/domain/api/imports';
import type { Context } from '../../context';
import type { ImportRow } from './fields';
import { tidyText } from './files/sheet';

/** What a row would do to the company's records as they stand, or why it cannot be written. */
export type Plan =
  | { faults: { field: ImportField; code: string }[] }
  | { outcome: 'created' | 'updated' | 'unchanged'; isStockKept?: boolean; write(): void };

export type Planner = (context: Context, row: ImportRow) => Plan;

export function fault(field: ImportField, code: string): Plan {
  return { faults: [{ field, code }] };
}

/** Those of a row's values that the record does not hold already. An empty cell changes nothing. */
export function changesTo<Values extends object>(
  record: Partial<Record<keyof Values, unknown>>,
  values: Values,
): Partial<Values> | undefined {
  const changes: Partial<Values> = {};
  for (const field in values) {
    const stored = record[field];
    const asRead = typeof stored === 'string' ? tidyText(stored) : stored;
    if (values[field] !== undefined && values[field] !== asRead) changes[field] = values[field];
  }
  return Object.keys(changes).length > 0 ? changes : undefined;
}
