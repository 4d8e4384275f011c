import type { Page } from '@mizan/domain/api/paging';
import type { Voucher, VoucherQuery, VoucherSummary } from '@mizan/domain/api/vouchers';
import { and, eq } from 'drizzle-orm';
import { settlementsOf } from '../../books/allocations';
import { findOpenItem } from '../../books/openItems';
import type { Context } from '../../context';
import { pageBy } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { vouchers } from '../../db/schema/vouchers';
import { inScope, requireInScope } from '../../db/scope';
import { equalsIfGiven, within } from '../../db/sql';
import { matchesNumberOrParty } from '../parties/queries';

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
  const rows = context.db
    .select()
    .from(vouchers)
    .where(
      and(
        inScope(context, vouchers, query.branchId),
        equalsIfGiven(vouchers.type, query.type),
        equalsIfGiven(vouchers.partyId, query.partyId),
        within(vouchers.date, query),
        matchesNumberOrParty(context, vouchers, query.search),
        paging.afterCursor,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toSummary);
}

function toSummary({ seq, companyId, ...voucher }: typeof vouchers.$inferSelect): VoucherSummary {
  return voucher;
}
