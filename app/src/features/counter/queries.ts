import type { BestSellers } from '@mizan/domain/api/bestSellers';
import type { Product } from '@mizan/domain/api/products';
import { useState } from 'react';
import { useDefaultBranchId } from '../../data/profile';
import { useLocalRecord, usePrefetchedRecord, useServerRecord } from '../../data/reads';
import { findProducts } from '../../data/replica/products';

const rankingPath = (branchId: string): string => `/branches/${branchId}/best-sellers`;

/** The signal may be gone before the till is first opened. */
export function usePrefetchedBestSellers(): void {
  usePrefetchedRecord(rankingPath(useDefaultBranchId()));
}

/** The ranking is cached and the products are in the replica, so both are there offline. */
export function useBestSellers(branchId: string): Product[] {
  const latest = useServerRecord<BestSellers>(rankingPath(branchId)).data;
  // A sale keeps the first ranking that it gets, so that no product moves under a finger.
  const [ids, setIds] = useState<string[]>([]);
  if (ids.length === 0 && latest?.productIds.length) setIds(latest.productIds);

  const products = useLocalRecord(['bestSellers', ids], async ({ database }) => {
    const found = await findProducts(database, ids);
    return ids.flatMap((id) => found.get(id) ?? []).filter((product) => !product.archived);
  });
  return products.data ?? [];
}
