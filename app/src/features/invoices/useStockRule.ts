import type { Product } from '@mizan/domain/api/products';
import { canOverrideStock } from '@mizan/domain/permissions';
import { findShortProducts, type StockLine } from '@mizan/domain/stock';
import { useProfile } from '../../data/profile';
import { findProducts, stockOf } from '../../data/replica/products';
import { useConfirm } from '../../data/useConfirm';
import { useWorkspace } from '../../data/workspace';
import { useFormat } from '../../ui/format';
import { strings } from './strings';

interface Sale {
  id: string;
  branchId: string;
  lines: StockLine[];
}

interface StockRule {
  isShort(sale: Sale): Promise<boolean>;
  askForWayOut(sale: Sale): Promise<'override' | 'sendToOwner' | 'goBack'>;
}

/** The stock rule, against what this phone knows. */
export function useStockRule(): StockRule {
  const confirm = useConfirm();
  const format = useFormat();
  const { database } = useWorkspace();
  const mayOverride = canOverrideStock(useProfile().user);

  async function shortProductsOf({ id, branchId, lines }: Sale): Promise<Product[]> {
    const products = await findProducts(
      database,
      lines.map((line) => line.productId),
      id,
    );
    const shortIds = findShortProducts(lines, (productId) => {
      const product = products.get(productId);
      return product ? stockOf(product, branchId) : 0;
    });
    return [...products.values()].filter((product) => shortIds.includes(product.id));
  }

  return {
    isShort: async (sale) => (await shortProductsOf(sale)).length > 0,

    async askForWayOut(sale) {
      const shortages = (await shortProductsOf(sale)).map((product) =>
        strings.available(product.name, format.quantity(stockOf(product, sale.branchId))),
      );
      const agreed = await confirm({
        title: strings.shortStock,
        message: [
          ...shortages,
          mayOverride ? strings.overrideWarning : strings.onlyOwnerOverrides,
        ].join('\n'),
        confirmLabel: mayOverride ? strings.override : strings.sendToOwner,
      });
      if (!agreed) return 'goBack';
      return mayOverride ? 'override' : 'sendToOwner';
    },
  };
}
