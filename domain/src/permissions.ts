import type { CalendarEvent } from './api/events';
import type { Task } from './api/tasks';
import type { Ticket, TicketStatus } from './api/tickets';

export type Role = 'owner' | 'manager' | 'staff';

export interface Member {
  id: string;
  role: Role;
  branchIds: string[];
}

type Question = (member: Member) => boolean;

const isOwner: Question = (member) => member.role === 'owner';
const isOwnerOrManager: Question = (member) => member.role !== 'staff';

export function canUseBranch(member: Member, branchId: string): boolean {
  return canSeeAllBranches(member) || member.branchIds.includes(branchId);
}

export const canSeeAllBranches: Question = isOwner;
export const canOverrideStock: Question = isOwner;
export const canChangeHeldSale: Question = isOwner;
export const canSendOthersQueue: Question = isOwner;
export const canManageUsers: Question = isOwner;
export const canSeeAuditLog: Question = isOwner;
export const canManageConnections: Question = isOwner;
export const canManageBranches: Question = isOwner;
export const canLockPeriods: Question = isOwner;
/** The trial balance, the balance sheet and the journal, which have no branches. */
export const canSeeWholeBooks: Question = isOwner;
export const canManageEInvoicing: Question = isOwner;
export const canChangeCompany: Question = isOwner;
export const canExportCompany: Question = isOwner;

export const canSeeCost: Question = isOwnerOrManager;
export const canSeeReports: Question = isOwnerOrManager;
export const canMoveMoney: Question = isOwnerOrManager;
export const canEditProducts: Question = isOwnerOrManager;
export const canAdjustStock: Question = isOwnerOrManager;
export const canPostCounts: Question = isOwnerOrManager;
/** And export the same lists. */
export const canImport: Question = isOwnerOrManager;
export const canReverse: Question = isOwnerOrManager;
export const canSetOpeningBalances: Question = isOwnerOrManager;
export const canTakeReturns: Question = isOwnerOrManager;
export const canVoid: Question = isOwnerOrManager;

/** Tasks, leave, warnings and promotions. */
export const canSeeEveryonesRecords: Question = isOwner;
export const canManagePeople: Question = isOwnerOrManager;
/** Nobody stands above the owner to decide their leave. */
export const hasSupervisor: Question = (member) => !isOwner(member);

/** Decide that person's leave, warn or promote them, and follow their tasks and tickets. */
export function canSupervise(member: Member, person: Member): boolean {
  if (member.id === person.id || !canManagePeople(member)) return false;
  if (isOwner(member)) return true;
  return person.role === 'staff' && person.branchIds.some((id) => canUseBranch(member, id));
}

export function canEditTask(member: Member, task: Task, assignee: Member): boolean {
  return member.id === task.createdBy || isOwner(member) || canSupervise(member, assignee);
}

export function canSetTaskStatus(member: Member, task: Task, assignee: Member): boolean {
  return member.id === assignee.id || canEditTask(member, task, assignee);
}

type MaybeAgent = Member & { isSupportAgent: boolean };

export function canSeeTicketQueue(member: MaybeAgent): boolean {
  return member.isSupportAgent || isOwner(member);
}

export function canHandleTicket(member: MaybeAgent, ticket: Ticket, author: Member): boolean {
  return (
    canSeeTicketQueue(member) || member.id === ticket.assigneeId || canSupervise(member, author)
  );
}

/** A ticket's author can close it or open it again. The rest is for whoever handles it. */
export function canSetTicketStatus(
  member: MaybeAgent,
  ticket: Ticket,
  author: Member,
  status: TicketStatus,
): boolean {
  if (canHandleTicket(member, ticket, author)) return true;
  return member.id === author.id && (status === 'open' || status === 'closed');
}

export function canEditEvent(member: Member, { createdBy, branchId }: CalendarEvent): boolean {
  if (member.id === createdBy || isOwner(member)) return true;
  return isOwnerOrManager(member) && branchId !== null && canUseBranch(member, branchId);
}
