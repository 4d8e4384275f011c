import type { StockCount, StockCountInput } from '@mizan/domain/api/stockCounts';
import { toSearchText } from '@mizan/domain/arabicText';
import { Refusal } from '@mizan/domain/refusals';
import { min } from 'date-fns/min';
import { listTeam } from '../../changes/audience';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { stockCountLines, stockCounts } from '../../db/schema/stockCounts';
import { requireBranch, requireOpenBranch } from '../../db/scope';
import { findProduct } from '../products/queries';
import { countSubmitted } from './notices';
import { getCount } from './queries';

const insertCount = preparedInsert(stockCounts);
const insertLine = preparedInsert(stockCountLines);

/** Anyone in the branch counts. Stock does not change until a manager approves. */
export function submitCount(context: Context, input: StockCountInput): StockCount {
  const { db, company, actor, now } = context;
  const { id = newId(), branchId, lines } = input;
  requireOpenBranch(context, branchId);
  if (new Set(lines.map((line) => line.productId)).size < lines.length) {
    throw new Refusal('countedTwice');
  }

  insertCount(db, {
    id,
    companyId: company.id,
    branchId,
    status: 'pending',
    lineCount: lines.length,
    at: now.toISOString(),
    createdBy: actor.id,
    createdByName: actor.displayName,
    searchText: toSearchText(actor.displayName),
  });
  for (const { productId, qty, countedAt = now } of lines) {
    if (findProduct(context, productId).isService) throw new Refusal('serviceHasNoStock');
    insertLine(db, {
      countId: id,
      productId,
      counted: qty,
      countedAt: min([countedAt, now]).toISOString(),
    });
  }

  notify(context, countSubmitted(context, listTeam(context), id, requireBranch(context, branchId)));
  return getCount(context, id);
}
