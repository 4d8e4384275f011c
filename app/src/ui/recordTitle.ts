import type { OpenItem } from '@mizan/domain/api/openItems';
import type { StatementLine } from '@mizan/domain/api/statements';
import type { Format } from './format';
import { common, recordKindNames } from './strings';

/** Such as فاتورة رقم ١٢. */
export function withNumber(name: string, number: number | null, format: Format): string {
  return number === null ? name : `${name} ${common.numbered(format.digits(number))}`;
}

export function recordTitle(
  { kind, number }: Pick<OpenItem, 'kind' | 'number'>,
  format: Format,
): string {
  return withNumber(recordKindNames[kind], number, format);
}

export function statementLineTitle(
  line: Pick<StatementLine, 'kind' | 'number' | 'reverses'>,
  format: Format,
): string {
  if (!line.reverses) return recordTitle(line, format);
  return common.reversalOf(recordTitle({ ...line, kind: line.reverses.kind }, format));
}
