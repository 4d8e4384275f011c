import type { Product } from '@mizan/domain/api/products';
import { ONE_UNIT } from '@mizan/domain/money';
import { stockLevelOf } from '../../server/src/books/stock';
import { getDrawer } from '../../server/src/features/drawerClosings/drawer';
import type { Catalogue } from './catalogue';
import { commands } from './commands';
import type { Demo } from './team';

const UNITS_OFF = [-2, 0, 1, 0, -1];
/** The last five evenings, oldest first. */
const HALALAS_OFF = [0, 250, 0, 0, -600];

/** One count that the manager approved, and one that still waits for review. */
export function countTheShelves(demo: Demo, { products }: Catalogue): void {
  const approvedId = countShelf(demo, products.slice(0, 5));
  demo.act(demo.manager, 0, (context) =>
    commands.decideCount(context, { status: 'approved' }, approvedId),
  );
  countShelf(demo, products.slice(8));
}

function countShelf({ act, cashier, mainBranchId: branchId }: Demo, shelf: Product[]): string {
  return act(cashier, 0, (context) => {
    const lines = shelf.map(({ id }, index) => ({
      productId: id,
      qty: (stockLevelOf(context, id, branchId) ?? 0) + (UNITS_OFF[index] ?? 0) * ONE_UNIT,
    }));
    return commands.submitCount(context, { branchId, lines }).id;
  });
}

export function closeTheDrawers({ act, cashier, mainBranchId: branchId }: Demo): void {
  for (const [index, difference] of HALALAS_OFF.entries()) {
    act(cashier, HALALAS_OFF.length - index, (context) =>
      commands.closeDrawer(context, {
        branchId,
        counted: getDrawer(context, branchId).expected + difference,
      }),
    );
  }
}
