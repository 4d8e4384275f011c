import type { StockTransfer, StockTransferInput } from '@mizan/domain/api/stockTransfers';
import { toSearchText } from '@mizan/domain/arabicText';
import { Refusal } from '@mizan/domain/refusals';
import { dateRecord } from '../../books/dating';
import { moveBetweenBranches, requireStock } from '../../books/stock';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { stockTransferLines, stockTransfers } from '../../db/schema/stockTransfers';
import { requireCompanyBranch, requireOpenBranch } from '../../db/scope';
import { findProduct } from '../products/queries';
import { getTransfer } from './transferQueries';

const insertTransfer = preparedInsert(stockTransfers);
const insertLine = preparedInsert(stockTransferLines);

/** Anyone sends stock out of their own branch, to any other. Cost is company-wide, so nothing posts. */
export function transferStock(context: Context, input: StockTransferInput): StockTransfer {
  const { id = newId(), fromBranchId, toBranchId, note = '' } = input;
  requireOpenBranch(context, fromBranchId);
  if (requireCompanyBranch(context, toBranchId).archived) throw new Refusal('branchArchived');

  const lines = input.lines.map(({ productId, qty }, position) => {
    const { isService } = findProduct(context, productId);
    if (isService) throw new Refusal('serviceHasNoStock');
    return { transferId: id, position, productId, qty, isService };
  });
  requireStock(context, fromBranchId, lines, input.overrideStock);

  const transfer = { id, fromBranchId, toBranchId, ...dateRecord(context) };
  insertTransfer(context.db, {
    ...transfer,
    companyId: context.company.id,
    lineCount: lines.length,
    note,
    searchText: toSearchText(note),
    createdBy: context.actor.id,
  });
  for (const line of lines) {
    insertLine(context.db, line);
    moveBetweenBranches(context, transfer, line.productId, line.qty);
  }
  return getTransfer(context, id);
}
