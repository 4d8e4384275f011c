import type {
  CreditAllocation,
  Voucher,
  VoucherQuery,
  VoucherSummary,
} from '@mizan/domain/api/vouchers';
import { Refusal } from '@mizan/domain/refusals';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { findParty } from '../../data/replica/parties';
import { listUnpaid } from '../../data/replica/unpaidDocuments';
import { useWorkspace } from '../../data/workspace';
import { useSend, useSubmit } from '../../data/writes';
import { toVoucherInput, type VoucherForm } from './voucherForm';

export function useVouchers(query: VoucherQuery): LoadingList<VoucherSummary> {
  return useServerList('/vouchers', query);
}

export function useVoucher(id: string): Loading<Voucher> {
  return useServerRecord(`/vouchers/${id}`);
}

export function useSaveVoucher(): (form: VoucherForm) => Promise<void> {
  const device = useDevice();
  const workspace = useWorkspace();
  const { timeZone } = useProfile().company;
  const submit = useSubmit();

  return async (form) => {
    const { id: editedId, partyId, amount, at = device.now().toISOString() } = form;
    const party = await findParty(workspace, partyId);
    if (!party) throw new Refusal('notFound', { partyId: 'notFound' });
    const unpaid = await listUnpaid(workspace, { partyId, editedId, timeZone });
    const body = { ...toVoucherInput(form, party.kind, unpaid), at };
    await submit({ kind: 'voucher', body, title: party.name, amount });
  };
}

export function useAllocateCredit(): (input: CreditAllocation) => Promise<void> {
  const device = useDevice();
  const send = useSend();
  return async (input) => {
    await send('POST', '/allocations', input);
    device.signalSuccess();
  };
}
