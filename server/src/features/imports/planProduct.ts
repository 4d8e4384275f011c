import { limits } from '@mizan/domain/limits';
import { valueOf } from '@mizan/domain/money';
import { and, eq, sql } from 'drizzle-orm';
import { stockLevelOf } from '../../books/stock';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { stockAdjustments, stockMoves, type ProductRow } from '../../db/schema/products';
import { findProductByBarcode, findProductBySku, hasEverHadStock } from '../products/queries';
import { addProduct, changeProduct } from '../products/saveProduct';
import { adjustStock } from '../stock/adjustStock';
import type { RowValues } from './fields';
import { changesTo, fault, type Plan } from './plan';

const DEFAULT_UNIT = 'حبة';
const OPENING_REASON = 'رصيد افتتاحي من ملف';

interface Target {
  branchId: string;
  hasCostColumn: boolean;
}

const moveOtherThanOpening = prepared((db) =>
  db
    .select({ seq: stockMoves.seq })
    .from(stockMoves)
    .leftJoin(stockAdjustments, eq(stockAdjustments.id, stockMoves.refId))
    .where(
      and(
        eq(stockMoves.productId, param('productId')),
        eq(stockMoves.branchId, param('branchId')),
        sql`${stockAdjustments.isOpening} is not 1`,
      ),
    ),
);

/** A product is known by its SKU or, in a row that has none, by its barcode. */
export function planProduct(context: Context, values: RowValues, target: Target): Plan {
  const barcodeOwner = values.barcode ? findProductByBarcode(context, values.barcode) : undefined;
  const sku = values.sku ?? barcodeOwner?.sku ?? values.barcode;
  if (!sku) return fault('sku', 'required');

  const product = findProductBySku(context, sku);
  if (barcodeOwner && barcodeOwner.id !== product?.id) return fault('barcode', 'barcodeTaken');
  return product
    ? planChange(context, product, values, target)
    : planNew(context, sku, values, target);
}

function planNew(
  context: Context,
  sku: string,
  values: RowValues,
  { branchId, hasCostColumn }: Target,
): Plan {
  const { qty = 0, name, price, cost = 0, unit = DEFAULT_UNIT, ...others } = values;
  if (name === undefined || price === undefined) {
    const missing = (['name', 'price'] as const).filter((field) => values[field] === undefined);
    return { faults: missing.map((field) => ({ field, code: 'required' })) };
  }
  // Stock that comes in at no cost would later be sold as pure profit.
  if (qty > 0 && hasCostColumn && values.cost === undefined) return fault('cost', 'required');

  return (
    checkOpeningStock({ ...others, cost }, qty) ?? {
      outcome: 'created',
      write() {
        const { id } = addProduct(context, { ...others, sku, name, price, cost, unit });
        addOpeningStock(context, id, branchId, qty);
      },
    }
  );
}

/** The file sets a branch's stock only until the branch trades the product, so no sale is undone. */
function planChange(
  context: Context,
  product: ProductRow,
  values: RowValues,
  { branchId }: Target,
): Plan {
  const held = stockLevelOf(context, product.id, branchId) ?? 0;
  const { qty = held, sku, ...fields } = values;
  const changes = changesTo(product, fields);
  if (changes?.isService && hasEverHadStock(context, product.id)) {
    return fault('isService', 'productHasMoves');
  }

  const isStockKept =
    qty !== held &&
    moveOtherThanOpening(context.db).get({ productId: product.id, branchId }) !== undefined;
  const added = isStockKept ? 0 : qty - held;
  const stockFault = added !== 0 && checkOpeningStock({ ...product, ...changes }, qty);
  if (stockFault) return stockFault;

  return {
    outcome: changes || added !== 0 ? 'updated' : 'unchanged',
    isStockKept,
    write() {
      if (changes) changeProduct(context, changes, product.id);
      addOpeningStock(context, product.id, branchId, added);
    },
  };
}

/** What `adjustStock` would refuse, found before anything is written. */
function checkOpeningStock(
  product: { cost: number; isService?: boolean },
  qty: number,
): Plan | undefined {
  if (qty < 0) return fault('qty', 'tooSmall');
  if (qty > 0 && product.isService) return fault('qty', 'serviceHasNoStock');
  return valueOf(qty, product.cost) > limits.amount ? fault('qty', 'totalTooLarge') : undefined;
}

function addOpeningStock(context: Context, productId: string, branchId: string, qty: number): void {
  if (qty !== 0) {
    adjustStock(context, { productId, branchId, qty, reason: OPENING_REASON, isOpening: true });
  }
}
