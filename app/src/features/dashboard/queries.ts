import type { Dashboard } from '@mizan/domain/api/dashboard';
import { useAtomValue } from 'jotai';
import { branchFilterAtom } from '../../data/atoms';
import { useServerRecord, type Loading } from '../../data/reads';

export function useDashboard(): Loading<Dashboard> {
  return useServerRecord('/dashboard', { branchId: useAtomValue(branchFilterAtom) });
}
