import { tidyNumber } from '@mizan/domain/addresses';
import type { Product } from '@mizan/domain/api/products';
import { toSkuKey } from '@mizan/domain/arabicText';
import { sumOf } from '@mizan/domain/money';
import { readRecords, type LocalDatabase } from '../localDatabase';
import { searchTable, type Search } from './search';

interface QueuedSale {
  productId: string;
  branchId: string;
  qty: number;
}

export type ProductGroup = 'goods' | 'services' | 'archived';

const isInGroup: Record<ProductGroup | 'current', string> = {
  current: `not json ->> 'archived'`,
  goods: `not json ->> 'archived' and not json ->> 'isService'`,
  services: `not json ->> 'archived' and json ->> 'isService'`,
  archived: `json ->> 'archived'`,
};

export async function searchProducts(
  database: LocalDatabase,
  search: Search,
  group?: ProductGroup,
): Promise<Product[]> {
  return lessQueuedSales(
    database,
    await searchTable(database, 'products', search, [isInGroup[group ?? 'current']]),
  );
}

/** `editedId` is a queued invoice that is being edited, and so should not count against itself. */
export async function findProducts(
  database: LocalDatabase,
  ids: string[],
  editedId?: string,
): Promise<Map<string, Product>> {
  const stored = await readRecords<Product>(
    database,
    'select json from products where id in (select value from json_each(?))',
    [JSON.stringify(ids)],
  );
  const products = await lessQueuedSales(database, stored, editedId);
  return new Map(products.map((product) => [product.id, product]));
}

/** By barcode or, since shops print their own labels too, by SKU. */
export async function findProductByCode(
  database: LocalDatabase,
  code: string,
): Promise<Product | undefined> {
  const findBy = async (key: string, value: string): Promise<Product | undefined> =>
    (
      await readRecords<Product>(database, `select json from products where ${key} = ?`, [value])
    )[0];
  const barcode = tidyNumber(code) ?? '';

  return (
    (await findBy(`json ->> 'barcode'`, barcode)) ??
    (await findBy(`json ->> 'barcode'`, otherReadingOf(barcode))) ??
    (await findBy(`upper(json ->> 'sku')`, toSkuKey(code)))
  );
}

// The same bars read as a 12-digit UPC on one scanner, and with a zero in front on another.
function otherReadingOf(barcode: string): string {
  if (/^\d{12}$/.test(barcode)) return `0${barcode}`;
  return /^0\d{12}$/.test(barcode) ? barcode.slice(1) : barcode;
}

/** In one branch, or in all that the user sees. */
export function stockOf(product: Product, branchId?: string): number {
  return sumOf(product.stock, (level) =>
    !branchId || level.branchId === branchId ? level.qty : 0,
  );
}

async function lessQueuedSales(
  database: LocalDatabase,
  products: Product[],
  editedId = '',
): Promise<Product[]> {
  const sales = await database.all<QueuedSale>(
    `select value ->> 'productId' as productId, body ->> 'branchId' as branchId,
       sum(value ->> 'qty') as qty
     from outbox, json_each(body, '$.lines')
     where kind = 'invoice' and body ->> 'status' = 'issued' and state <> 'refused'
       and not may_be_in_replica and record_id <> ?
       and productId in (select wanted.value from json_each(?) as wanted)
     group by productId, branchId`,
    [editedId, JSON.stringify(products.map(({ id }) => id))],
  );
  return products.map((product) =>
    product.isService
      ? product
      : sales.filter((sale) => sale.productId === product.id).reduce(subtractSale, product),
  );
}

function subtractSale(product: Product, { branchId, qty }: QueuedSale): Product {
  const elsewhere = product.stock.filter((level) => level.branchId !== branchId);
  return { ...product, stock: [...elsewhere, { branchId, qty: stockOf(product, branchId) - qty }] };
}
