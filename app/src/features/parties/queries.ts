import type { OpeningBalance, OpeningBalanceInput } from '@mizan/domain/api/openingBalances';
import type { DeletedParty, PartyInput, PartyKind } from '@mizan/domain/api/parties';
import { useProfile } from '../../data/profile';
import { useLocalList, useLocalRecord, type Loading, type LoadingList } from '../../data/reads';
import { findParty, searchParties, type LocalParty } from '../../data/replica/parties';
import { listUnpaid, type Unpaid } from '../../data/replica/unpaidDocuments';
import { useUncached } from '../../data/useUncached';
import { useWorkspace } from '../../data/workspace';
import { useSend, useSubmit } from '../../data/writes';

export function useParties(
  kind: PartyKind,
  search: string,
  isArchived = false,
): LoadingList<LocalParty> {
  return useLocalList(['parties', kind, search, isArchived], (local, limit) =>
    searchParties(local, kind, { search, limit, isArchived }),
  );
}

export function useParty(id: string | null | undefined): Loading<LocalParty | null> {
  return useLocalRecord(['party', id], async (local) => (id ? findParty(local, id) : null));
}

export function useUnpaid(partyId: string, editedId?: string): Loading<Unpaid> {
  const query = { partyId, editedId, timeZone: useProfile().company.timeZone };
  return useLocalRecord(['unpaid', query], (local) => listUnpaid(local, query));
}

export function useOpeningBalance(partyId: string): Loading<OpeningBalance> {
  const path = `/parties/${partyId}/opening-balance`;
  return useUncached([path], ({ api }) => api.get(path));
}

/** A new party can be made offline. Changing one that the server has needs the server. */
export function useSaveParty(): (id: string, input: PartyInput) => Promise<void> {
  const workspace = useWorkspace();
  const submit = useSubmit();
  const send = useSend();

  return async (id, { kind, ...details }) => {
    const known = await findParty(workspace, id);
    if (known && !known.isQueued) await send('PATCH', `/parties/${id}`, details);
    else {
      await submit({
        kind: 'party',
        body: { ...details, kind, id },
        title: details.name,
        amount: null,
      });
    }
  };
}

export function useSetOpeningBalance(
  partyId: string,
): (input: OpeningBalanceInput) => Promise<unknown> {
  const send = useSend();
  return (input) => send('POST', `/parties/${partyId}/opening-balance`, input);
}

export function useDeleteParty(id: string): () => Promise<DeletedParty> {
  const send = useSend();
  return () => send('DELETE', `/parties/${id}`);
}

export function useRestoreParty(id: string): () => Promise<unknown> {
  const send = useSend();
  return () => send('POST', `/parties/${id}/restore`);
}
