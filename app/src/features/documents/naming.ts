import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { ChipLook } from '../../ui/Chip';
import { returnChips, statusChips } from './strings';

export function isPurchase({ kind }: Pick<DocumentSummary, 'kind'>): boolean {
  return kind === 'bill' || kind === 'supplierReturn';
}

export function statusChip({ kind, status, heldForOwner }: DocumentSummary): ChipLook {
  if (kind === 'creditNote' || kind === 'supplierReturn') {
    return returnChips[status === 'paid' ? 'settled' : 'open'];
  }
  return statusChips[heldForOwner ? 'held' : status];
}
