import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { OpenItem } from '@mizan/domain/api/openItems';
import type { ChipLook } from '../../ui/Chip';
import type { Format } from '../../ui/format';
import { recordKindNames, statusChips, strings } from './strings';

/** Such as فاتورة رقم ١٢. */
export function recordTitle(
  { kind, number }: Pick<OpenItem, 'kind' | 'number'>,
  format: Format,
): string {
  const name = recordKindNames[kind];
  return number === null ? name : `${name} ${strings.numbered(format.digits(number))}`;
}

export function statusChip({ status, heldForOwner }: DocumentSummary): ChipLook {
  return statusChips[heldForOwner ? 'held' : status];
}
