import type { Colleague } from '@mizan/domain/api/colleagues';
import { useServerList, type LoadingList } from '../../data/reads';

export function useColleagues(): LoadingList<Colleague> {
  return useServerList('/colleagues');
}

export function useColleague(id: string | null): Colleague | undefined {
  return useColleagues().data?.find((colleague) => colleague.id === id);
}

export function useColleagueName(): (id: string | null) => string {
  const colleagues = useColleagues().data;
  return (id) => colleagues?.find((colleague) => colleague.id === id)?.displayName ?? '';
}
