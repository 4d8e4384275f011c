import type { PartyInput, PartyKind } from '@mizan/domain/api/parties';
import { useLocalList, useLocalRecord, type Loading, type LoadingList } from '../../data/reads';
import { findParty, searchParties, type LocalParty } from '../../data/replica/parties';
import { useWorkspace } from '../../data/workspace';
import { useSend, useSubmit } from '../../data/writes';

export function useParties(kind: PartyKind, search: string): LoadingList<LocalParty> {
  return useLocalList(['parties', kind, search], (local, limit) =>
    searchParties(local, kind, { search, limit }),
  );
}

export function useParty(id: string | null | undefined): Loading<LocalParty | null> {
  return useLocalRecord(['party', id], async (local) => (id ? findParty(local, id) : null));
}

/** A new party can be made offline. Changing one that the server has needs the server. */
export function useSaveParty(): (id: string, input: PartyInput) => Promise<void> {
  const workspace = useWorkspace();
  const submit = useSubmit();
  const send = useSend();

  return async (id, { kind, ...details }) => {
    const known = await findParty(workspace, id);
    if (known && !known.isQueued) await send('PATCH', `/parties/${id}`, details);
    else
      await submit({
        kind: 'party',
        body: { ...details, kind, id },
        title: details.name,
        amount: null,
      });
  };
}
