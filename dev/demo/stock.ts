import { ONE_UNIT } from '@mizan/domain/money';
import { stockLevelOf } from '../../server/src/books/stock';
import type { Catalogue } from './catalogue';
import { commands } from './commands';
import type { Demo } from './team';

const LEFT_BEHIND = 18 * ONE_UNIT;

/** Most of the dates go to the second branch, which leaves the main one low on them. */
export function sendDatesToSecondBranch(demo: Demo, { products }: Catalogue): void {
  const { mainBranchId: fromBranchId, secondBranchId: toBranchId } = demo;
  demo.act(demo.cashier, 0, (context) => {
    const lines = products
      .filter(({ sku }) => sku.startsWith('DAT-'))
      .map(({ id }) => ({
        productId: id,
        qty: (stockLevelOf(context, id, fromBranchId) ?? 0) - LEFT_BEHIND,
      }))
      .filter(({ qty }) => qty > 0);
    commands.transferStock(context, { fromBranchId, toBranchId, lines, note: 'لمهرجان التمور' });
  });
}
