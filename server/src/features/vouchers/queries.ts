import type { Page } from '@mizan/domain/api/paging';
import type { Voucher, VoucherQuery, VoucherSummary } from '@mizan/domain/api/vouchers';
import { and, eq, inArray } from 'drizzle-orm';
import { settlementsOf } from '../../books/allocations';
import { findOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { pageBy, pageThrough } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { vouchers } from '../../db/schema/vouchers';
import { branchesInScope, inScope, requireInScope } from '../../db/scope';
import { equalsIfGiven, within } from '../../db/sql';
import { searchRecords, type RecordSearch } from '../parties/queries';

const voucherById = prepared((db) =>
  db
    .select()
    .from(vouchers)
    .where(eq(vouchers.id, param('id'))),
);

export function getVoucher(context: Context, id: string): Voucher {
  const voucher = toSummary(requireInScope(context, voucherById(context.db).get({ id })));
  return {
    ...voucher,
    allocations: voucher.reversedOn ? [] : settlementsOf(context, voucher),
    unallocated: Math.abs(findOpenItem(context, id).remaining),
  };
}

export function listVouchers(context: Context, query: VoucherQuery): Page<VoucherSummary> {
  const paging = pageBy(vouchers, 'date', 'desc', query);
  const search = searchRecords(context, vouchers, query.search);
  const wanted = and(
    inScope(context, vouchers, query.branchId),
    // Named even when both are wanted, since every index has the type before the date.
    inArray(vouchers.type, query.type ? [query.type] : ['receipt', 'payment']),
    equalsIfGiven(vouchers.partyId, query.partyId),
    within(vouchers.date, query),
    search?.matches,
  );
  const rows = context.db
    .select()
    .from(vouchers)
    .where(pageThrough(vouchers, narrowestIndex(context, query, search), wanted, paging))
    .orderBy(...paging.order)
    .all();
  return paging.toPage(rows, toSummary);
}

function narrowestIndex(context: Context, query: VoucherQuery, search?: RecordSearch): string {
  if (search) return `vouchers_${search.by}`;
  if (query.partyId) return 'vouchers_party';
  return branchesInScope(context, query.branchId)?.length ? 'vouchers_branch' : 'vouchers_type';
}

function toSummary({ seq, companyId, ...voucher }: typeof vouchers.$inferSelect): VoucherSummary {
  return voucher;
}
