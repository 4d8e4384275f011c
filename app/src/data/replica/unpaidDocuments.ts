import { oldestFirst } from '@mizan/domain/allocation';
import type { OpenItem } from '@mizan/domain/api/openItems';
import { dayOf } from '@mizan/domain/days';
import { sumOf } from '@mizan/domain/money';
import { readRecords } from '../localDatabase';
import type { EntryOf } from '../outbox';
import type { LocalData } from '../workspace';

interface UnpaidQuery {
  partyId: string;
  timeZone: string;
  /** A queued voucher that is being edited, and so should not count against itself. */
  editedId?: string;
}

export interface Unpaid {
  debts: OpenItem[];
  credits: OpenItem[];
}

/** A party's unsettled records, counting the sales and vouchers that are queued on this phone. */
export async function listUnpaid(
  { database, outbox }: LocalData,
  { partyId, timeZone, editedId }: UnpaidQuery,
): Promise<Unpaid> {
  const counts = ({ body, state }: EntryOf<'invoice' | 'voucher'>): boolean =>
    body.partyId === partyId && body.id !== editedId && state !== 'refused';

  const stored = await readRecords<OpenItem>(
    database,
    'select json from open_items where party_id = ?',
    [partyId],
  );
  const sales = (await outbox.listKind('invoice'))
    .filter(counts)
    .filter(({ body }) => body.status === 'issued');
  const allocations = (await outbox.listKind('voucher'))
    .filter(counts)
    .flatMap(({ body }) => body.allocations ?? []);
  const allocatedTo = (id: string): number =>
    sumOf(allocations, (each) => (each.documentId === id ? each.amount : 0));

  const items = [...stored, ...sales.map((sale) => toOpenItem(sale, partyId, timeZone))]
    .map((item) => ({
      ...item,
      remaining: item.remaining - Math.sign(item.amount) * allocatedTo(item.id),
    }))
    .sort(oldestFirst);
  return {
    debts: items.filter(({ amount, remaining }) => amount > 0 && remaining > 0),
    credits: items.filter(({ amount, remaining }) => amount < 0 && remaining < 0),
  };
}

function toOpenItem(
  { body, amount, madeAt }: EntryOf<'invoice'>,
  partyId: string,
  timeZone: string,
): OpenItem {
  const total = amount ?? 0;
  return {
    id: body.id,
    kind: 'invoice',
    number: null,
    partyId,
    branchId: body.branchId,
    date: dayOf(new Date(madeAt), timeZone),
    dueDate: body.dueDate ?? null,
    amount: total,
    remaining: total - sumOf(body.payments ?? [], (payment) => payment.amount),
  };
}
