import type { DocumentQuery } from '@mizan/domain/api/documents';
import type { VoucherQuery } from '@mizan/domain/api/vouchers';
import { isFoundBy } from '@mizan/domain/arabicText';
import { dayOf, type Day } from '@mizan/domain/days';
import { statusFromPaid } from '@mizan/domain/documentStatus';
import { sumOf } from '@mizan/domain/money';
import type { EntryOf } from '../../data/outbox';

export type ListedKind = 'invoice' | 'voucher' | 'expense';

/** What a list asks of the server. */
export interface ListFilters extends Partial<DocumentQuery & VoucherQuery> {
  withoutDrafts?: boolean;
}

/** Whether the server would list the record under these filters, once it had it. */
export function passesFilters(
  entry: EntryOf<ListedKind>,
  { branchId, partyId, type, status, search, from, to, withoutDrafts }: ListFilters,
  timeZone: string,
): boolean {
  const day = dayOfEntry(entry, timeZone);
  if ((from && day < from) || (to && day > to)) return false;
  if (branchId && entry.body.branchId !== branchId) return false;
  if (entry.kind === 'expense') {
    return isFoundBy(search, entry.body.category, entry.body.note ?? '');
  }

  if (partyId && entry.body.partyId !== partyId) return false;
  if (!isFoundBy(search, entry.title)) return false;
  if (entry.kind === 'voucher') return !type || entry.body.type === type;
  if (withoutDrafts && entry.body.status === 'draft') return false;
  return !status || statusesOf(entry).includes(status);
}

function dayOfEntry({ kind, body, madeAt }: EntryOf<ListedKind>, timeZone: string): Day {
  if (kind === 'expense' && body.date) return body.date;
  const at = kind === 'invoice' ? body.soldAt : body.at;
  return dayOf(new Date(at ?? madeAt), timeZone);
}

function statusesOf({ body, amount }: EntryOf<'invoice'>): ListFilters['status'][] {
  if (body.status === 'draft') return body.sendToOwner ? ['draft', 'held'] : ['draft'];
  const paid = sumOf(body.payments ?? [], (payment) => payment.amount);
  const status = statusFromPaid('invoice', amount ?? 0, paid);
  return status === 'paid' ? [status] : [status, 'unpaid'];
}
