import type { CalendarEvent } from './events';
import type { LeaveRequest } from './leaveRequests';
import type { Task } from './tasks';

/** What is waiting for the reader. Each list holds only the first few of its count. */
export interface TeamOverview {
  leaveToDecide: LeaveRequest[];
  leaveToDecideCount: number;
  myOpenTasks: Task[];
  myOpenTaskCount: number;
  openTicketCount: number;
  nextEvents: CalendarEvent[];
}
