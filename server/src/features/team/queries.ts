import type { TeamOverview } from '@mizan/domain/api/team';
import type { Context } from '../../context';
import { listNextEvents } from '../events/queries';
import { countLeaveToDecide, listLeaveToDecide } from '../leave/queries';
import { countMyOpenTasks, listMyOpenTasks } from '../tasks/queries';
import { countOpenTickets } from '../tickets/queries';

export function getTeamOverview(context: Context): TeamOverview {
  return {
    leaveToDecide: listLeaveToDecide(context),
    leaveToDecideCount: countLeaveToDecide(context),
    myOpenTasks: listMyOpenTasks(context),
    myOpenTaskCount: countMyOpenTasks(context),
    openTicketCount: countOpenTickets(context),
    nextEvents: listNextEvents(context),
  };
}
