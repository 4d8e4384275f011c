import type { TeamOverview } from '@mizan/domain/api/team';
import { useServerRecord, type Loading } from '../../data/reads';

export function useTeamOverview(): Loading<TeamOverview> {
  return useServerRecord('/team');
}
