import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useOwnBranches } from '../../data/profile';
import { namedOptions } from '../options';
import { common } from '../strings';
import { Filter } from './Filter';

/** One choice for the whole app, so that a tile and the list behind it always agree. */
export function BranchFilter(): ReactNode {
  const [branchId, setBranchId] = useAtom(branchFilterAtom);
  const branches = useOwnBranches();
  if (branches.length < 2) return null;
  return (
    <Filter
      title={common.branch}
      allLabel={common.allBranches}
      options={namedOptions(branches)}
      value={branchId}
      onChange={setBranchId}
    />
  );
}
