import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { OpenItem } from '@mizan/domain/api/openItems';
import type { ChipLook } from '../../ui/Chip';
import type { Format } from '../../ui/format';
import { recordKindNames, returnChips, statusChips, strings } from './strings';

/** Such as فاتورة رقم ١٢. */
export function recordTitle(
  { kind, number }: Pick<OpenItem, 'kind' | 'number'>,
  format: Format,
): string {
  const name = recordKindNames[kind];
  return number === null ? name : `${name} ${strings.numbered(format.digits(number))}`;
}

export function isPurchase({ kind }: Pick<DocumentSummary, 'kind'>): boolean {
  return kind === 'bill' || kind === 'supplierReturn';
}

export function statusChip({ kind, status, heldForOwner }: DocumentSummary): ChipLook {
  if (kind === 'creditNote' || kind === 'supplierReturn')
    return returnChips[status === 'paid' ? 'settled' : 'open'];
  return statusChips[heldForOwner ? 'held' : status];
}
