import type { PartyInput } from '@mizan/domain/api/parties';
import { useSend } from '../../data/writes';

export function useAddCustomer(): (
  details: Pick<PartyInput, 'name' | 'phone'>,
) => Promise<unknown> {
  const send = useSend();
  return (details) => send('POST', '/parties', { kind: 'customer', ...details });
}
