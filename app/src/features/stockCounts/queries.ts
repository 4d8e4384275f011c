import type { Branch } from '@mizan/domain/api/branches';
import {
  countedQuantity,
  type CountDecision,
  type StockCount,
  type StockCountInput,
  type StockCountQuery,
  type StockCountSummary,
} from '@mizan/domain/api/stockCounts';
import { useIsFocused } from '@react-navigation/native';
import { openUnsentCount, type CountedLine, type UnsentCount } from '../../data/countedLines';
import { useOwnBranches, useProfile } from '../../data/profile';
import {
  useLocalRecord,
  useServerList,
  useServerRecord,
  type Loading,
  type LoadingList,
} from '../../data/reads';
import { findProducts } from '../../data/replica/products';
import { useWorkspace } from '../../data/workspace';
import { useSend } from '../../data/writes';
import { UserError } from '../../ui/errorText';
import { useWaitForQueue } from '../counting/useWaitForQueue';
import { strings } from './strings';

export function useCounts(query: StockCountQuery): LoadingList<StockCountSummary> {
  return useServerList('/stock-counts', query);
}

export function useCount(id: string): Loading<StockCount> {
  return useServerRecord(`/stock-counts/${id}`);
}

export function useUnsentCount(branchId: string): UnsentCount {
  return openUnsentCount(useWorkspace().database, useProfile().user.id, branchId);
}

/** Read again each time that the screen shows, since counting happens on the one above it. */
export function useHalfCountedBranches(): Branch[] {
  const { user } = useProfile();
  const branches = useOwnBranches();
  const halfCounted = useLocalRecord(['halfCounted', useIsFocused()], async ({ database }) => {
    const counts = await Promise.all(
      branches.map(({ id }) => openUnsentCount(database, user.id, id).read()),
    );
    return branches.filter((_branch, index) => counts[index]?.length);
  });
  return halfCounted.data ?? [];
}

export function useSendCount(branchId: string): () => Promise<StockCount> {
  const { database } = useWorkspace();
  const unsent = useUnsentCount(branchId);
  const waitForQueue = useWaitForQueue();
  const send = useSend();

  return async () => {
    const counted = (await unsent.read()).map(toLineInput);
    await waitForQueue();
    // What was deleted or made a service during the count has no stock to correct.
    const products = await findProducts(
      database,
      counted.map((line) => line.productId),
    );
    const lines = counted.filter((line) => products.get(line.productId)?.isService === false);

    const count = await send<StockCount>('POST', '/stock-counts', { branchId, lines });
    await unsent.clear();
    return count;
  };
}

function toLineInput({ id, name, qty, countedAt }: CountedLine): StockCountInput['lines'][number] {
  if (!countedQuantity.isValidSync(qty)) throw new UserError(strings.needsQuantity(name));
  return { productId: id, qty, countedAt };
}

export function useDecideCount(id: string): (decision: CountDecision) => Promise<StockCount> {
  const waitForQueue = useWaitForQueue();
  const send = useSend();
  return async (decision) => {
    if (decision.status === 'approved') await waitForQueue();
    return send('POST', `/stock-counts/${id}/decision`, decision);
  };
}
