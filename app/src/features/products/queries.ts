import type { Product, ProductInput } from '@mizan/domain/api/products';
import { useLocalList, useLocalRecord, type Loading, type LoadingList } from '../../data/reads';
import { findProducts, searchProducts, type ProductGroup } from '../../data/replica/products';
import { useSend } from '../../data/writes';

export function useProducts(search: string, group?: ProductGroup): LoadingList<Product> {
  return useLocalList(['products', search, group], ({ database }, limit) =>
    searchProducts(database, { search, limit }, group),
  );
}

export function useProduct(id: string): Loading<Product | null> {
  return useLocalRecord(
    ['product', id],
    async ({ database }) => (await findProducts(database, [id])).get(id) ?? null,
  );
}

export function useSaveProduct(id: string | undefined): (input: ProductInput) => Promise<Product> {
  const send = useSend();
  return (input) =>
    id ? send('PATCH', `/products/${id}`, input) : send('POST', '/products', input);
}

/** Answers with the product, which is archived if it had history. */
export function useDeleteProduct(id: string): () => Promise<Product> {
  const send = useSend();
  return () => send('DELETE', `/products/${id}`);
}

export function useRestoreProduct(id: string): () => Promise<Product> {
  const send = useSend();
  return () => send('POST', `/products/${id}/restore`);
}
