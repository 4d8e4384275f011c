import type { StockAdjustment, StockAdjustmentInput } from '@mizan/domain/api/stockAdjustments';
import { useSend } from '../../data/writes';

export function useAdjustStock(): (input: StockAdjustmentInput) => Promise<StockAdjustment> {
  const send = useSend();
  return (input) => send('POST', '/stock-adjustments', input);
}
