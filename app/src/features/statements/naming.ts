import type { StatementLine } from '@mizan/domain/api/statements';
import type { Format } from '../../ui/format';
import { recordTitle } from '../documents/naming';
import { strings } from './strings';

export function statementLineTitle(
  line: Pick<StatementLine, 'kind' | 'number' | 'reverses'>,
  format: Format,
): string {
  if (!line.reverses) return recordTitle(line, format);
  return strings.reversalOf(recordTitle({ ...line, kind: line.reverses.kind }, format));
}
