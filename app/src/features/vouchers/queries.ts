import type { OpenItem } from '@mizan/domain/api/openItems';
import type {
  Voucher,
  VoucherInput,
  VoucherQuery,
  VoucherSummary,
} from '@mizan/domain/api/vouchers';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import {
  useLocalRecord,
  useServerList,
  useServerRecord,
  type Loading,
  type LoadingList,
} from '../../data/reads';
import { findParty } from '../../data/replica/parties';
import { listUnpaid } from '../../data/replica/unpaidDocuments';
import { useWorkspace } from '../../data/workspace';
import { useSubmit } from '../../data/writes';

export function useVouchers(query: VoucherQuery): LoadingList<VoucherSummary> {
  return useServerList('/vouchers', query);
}

export function useVoucher(id: string): Loading<Voucher> {
  return useServerRecord(`/vouchers/${id}`);
}

export function useUnpaid(partyId: string, editedId: string): OpenItem[] {
  const query = { partyId, editedId, timeZone: useProfile().company.timeZone };
  return useLocalRecord(['unpaid', query], (local) => listUnpaid(local, query)).data ?? [];
}

export function useSaveVoucher(): (input: VoucherInput & { id: string }) => Promise<void> {
  const device = useDevice();
  const workspace = useWorkspace();
  const submit = useSubmit();

  return async (input) => {
    const party = await findParty(workspace, input.partyId);
    const body = { ...input, at: input.at ?? device.now().toISOString() };
    await submit({ kind: 'voucher', body, title: party?.name ?? '', amount: input.amount });
  };
}
