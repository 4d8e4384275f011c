import type { Branch, BranchInput } from '@mizan/domain/api/branches';
import { useProfile } from '../../data/profile';
import { useSend } from '../../data/writes';

export function useSaveBranch(id: string | undefined): (input: BranchInput) => Promise<Branch> {
  const send = useSend();
  return (input) =>
    id ? send('PATCH', `/branches/${id}`, input) : send('POST', '/branches', input);
}

/** All of the company's, whether or not the user works there. */
export function useOpenBranches(): Branch[] {
  return useProfile().branches.filter((branch) => !branch.archived);
}

export function useSetBranchArchived(id: string): (archived: boolean) => Promise<Branch> {
  const send = useSend();
  return (archived) => send('POST', `/branches/${id}/${archived ? 'archive' : 'restore'}`);
}
