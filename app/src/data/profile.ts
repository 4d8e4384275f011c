import type { Profile } from '@mizan/domain/api/auth';
import type { Branch } from '@mizan/domain/api/branches';
import { dayOf, type Day } from '@mizan/domain/days';
import { canUseBranch } from '@mizan/domain/permissions';
import { useAtomValue } from 'jotai';
import { branchFilterAtom, preferencesAtom, profileAtom } from './atoms';
import { useDevice } from './phone';

export function useProfile(): Profile {
  const profile = useAtomValue(profileAtom);
  if (!profile) throw new Error('useProfile was called with nobody signed in');
  return profile;
}

export function useToday(): Day {
  return dayOf(useDevice().now(), useProfile().company.timeZone);
}

/** The open branches that the user works in. */
export function useOwnBranches(): Branch[] {
  const { user, branches } = useProfile();
  return branches.filter((branch) => !branch.archived && canUseBranch(user, branch.id));
}

/** Where a new record starts out: in `preferredId`, if that is an open branch of the user's. */
export function useDefaultBranchId(preferredId?: string): string {
  const ownIds = useOwnBranches().map((branch) => branch.id);
  const candidates = [
    preferredId,
    useAtomValue(branchFilterAtom),
    useAtomValue(preferencesAtom).lastBranchId,
    ...ownIds,
  ];
  return candidates.find((id) => id && ownIds.includes(id)) ?? '';
}

export function useBranchName(): (branchId: string) => string {
  const { branches } = useProfile();
  return (branchId) => branches.find((branch) => branch.id === branchId)?.name ?? '';
}
