import type { LowStock, StockMove, StockQuery } from '@mizan/domain/api/stock';
import type { StockAdjustment, StockAdjustmentInput } from '@mizan/domain/api/stockAdjustments';
import type {
  StockTransfer,
  StockTransferInput,
  StockTransferSummary,
} from '@mizan/domain/api/stockTransfers';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useAdjustStock(): (input: StockAdjustmentInput) => Promise<StockAdjustment> {
  const send = useSend();
  return (input) => send('POST', '/stock-adjustments', input);
}

export function useMoves(productId: string, query: StockQuery): LoadingList<StockMove> {
  return useServerList(`/products/${productId}/moves`, query);
}

export function useLowStock(query: StockQuery): LoadingList<LowStock> {
  return useServerList('/low-stock', query);
}

export function useTransfers(query: StockQuery): LoadingList<StockTransferSummary> {
  return useServerList('/stock-transfers', query);
}

export function useTransfer(id: string): Loading<StockTransfer> {
  return useServerRecord(`/stock-transfers/${id}`);
}

export function useTransferStock(): (input: StockTransferInput) => Promise<StockTransfer> {
  const send = useSend();
  return (input) => send('POST', '/stock-transfers', input);
}
