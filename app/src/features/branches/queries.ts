import type { Branch, BranchInput } from '@mizan/domain/api/branches';
import { useSend } from '../../data/writes';

export function useSaveBranch(id: string | undefined): (input: BranchInput) => Promise<Branch> {
  const send = useSend();
  return (input) =>
    id ? send('PATCH', `/branches/${id}`, input) : send('POST', '/branches', input);
}
