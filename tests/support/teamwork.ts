import { openShop } from './shop';

/** A shop with a manager and two staff in its first branch. */
export async function openTeam() {
  const owner = await openShop();
  return {
    owner,
    manager: await owner.hire('manager', { displayName: 'مدير الفرع' }),
    cashier: await owner.hire('staff', { displayName: 'أمين الصندوق' }),
    storekeeper: await owner.hire('staff', { displayName: 'أمين المستودع' }),
  };
}

export async function hireInAnotherBranch(owner, role) {
  const branch = await owner.addBranch();
  return owner.hire(role, { branchIds: [branch.id] });
}

export const hireAgent = (owner) =>
  owner.hire('staff', { displayName: 'فني الدعم', isSupportAgent: true });

export const deactivate = (owner, member) =>
  owner.patch(`/users/${member.user.id}`, { active: false });

const idsOf = (members) => members.map((member) => member.user.id);

export const assignTask = (creator, assignee, fields = {}) =>
  creator.post('/tasks', { title: 'جرد الرفوف', assigneeId: assignee.user.id, ...fields });

export const commentOnTask = (author, task, mentioned = []) =>
  author.post(`/tasks/${task.id}/comments`, { body: 'راجع الكميات', mentions: idsOf(mentioned) });

export const openTicket = (author, fields = {}) =>
  author.post('/tickets', {
    subject: 'الطابعة لا تعمل',
    priority: 'normal',
    body: 'منذ الصباح',
    ...fields,
  });

export const commentOnTicket = (author, ticket, mentioned = []) =>
  author.post(`/tickets/${ticket.id}/comments`, { body: 'جرّب الآن', mentions: idsOf(mentioned) });

export const setTicketStatus = (member, ticket, status) =>
  member.post(`/tickets/${ticket.id}/status`, { status });

export const assignTicket = (member, ticket, assignee) =>
  member.post(`/tickets/${ticket.id}/assignee`, { assigneeId: assignee.user.id });

export const requestLeave = (member, fields = {}) =>
  member.post('/leave-requests', {
    from: '2027-03-14',
    to: '2027-03-16',
    type: 'annual',
    reason: 'سفر',
    ...fields,
  });

export const decideLeave = (member, request, status = 'approved') =>
  member.post(`/leave-requests/${request.id}/decision`, { status });

export const issueHrAction = (issuer, subject, kind = 'warning') =>
  issuer.post('/hr-actions', { userId: subject.user.id, kind, note: 'بناءً على تقييم الربع الأول' });

/** Tomorrow from 10:00 to 11:00 in Riyadh, unless told otherwise. */
export const addEvent = (creator, { attendees = [], ...fields } = {}) =>
  creator.post('/events', {
    title: 'اجتماع الفرع',
    start: '2027-03-11T10:00+03:00',
    end: '2027-03-11T11:00+03:00',
    branchId: creator.branchId,
    attendeeIds: idsOf(attendees),
    ...fields,
  });

/** The types of the notifications that a member has about one record, oldest first. */
export async function toldOf(member, record) {
  const notifications = await member.notifications();
  return notifications
    .filter(({ refId }) => refId === record.id)
    .map(({ type }) => type)
    .reverse();
}

export async function listedIds(member, path, query = {}) {
  return (await member.get(path, query)).items.map(({ id }) => id);
}
