import type { MoneyMove, MoneyMoveInput, MoneyMoveQuery } from '@mizan/domain/api/moneyMoves';
import type { CashFlow, MoneyFlow } from '@mizan/domain/api/reports';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useMoneyMoves(query: MoneyMoveQuery): LoadingList<MoneyMove> {
  return useServerList('/money-moves', query);
}

export function useMoneyMove(id: string): Loading<MoneyMove> {
  return useServerRecord(`/money-moves/${id}`);
}

/** Cash, card and bank, each with its balance as `closing`. Empty until they are known. */
export function useMoneyBalances(branchId: string | undefined): MoneyFlow[] {
  return useServerRecord<CashFlow>('/reports/cash-flow', { branchId }).data?.accounts ?? [];
}

export function useMoveMoney(): (input: MoneyMoveInput) => Promise<MoneyMove> {
  const send = useSend();
  return (input) => send('POST', '/money-moves', input);
}
