const comment = ({ colleague }) => ({ body: 'راجع الكميات', mentions: [colleague] });
const ofEmployee = ({ employee }) => ({ userId: employee });
const toColleague = ({ colleague }) => ({ assigneeId: colleague });
const meeting = ({ branch, colleague }) => ({
  title: 'اجتماع الفرع',
  start: '2027-03-12T10:00+03:00',
  end: '2027-03-12T11:00+03:00',
  branchId: branch,
  attendeeIds: [colleague],
});

export const teamworkCases = {
  'GET /team': { role: 'staff' },

  'GET /tasks': { role: 'staff', filters: ({ employee }) => ({ assigneeId: employee }) },
  'GET /tasks/:id': { role: 'staff', id: 'task' },
  'POST /tasks': { role: 'staff', body: (ids) => ({ title: 'جرد الرفوف', ...toColleague(ids) }) },
  'PATCH /tasks/:id': { role: 'staff', id: 'task', body: toColleague },
  'GET /tasks/:id/comments': { role: 'staff', id: 'task' },
  'POST /tasks/:id/comments': { role: 'staff', id: 'task', body: comment },

  'GET /tickets': { role: 'staff', filters: ({ employee }) => ({ createdBy: employee }) },
  'GET /tickets/:id': { role: 'staff', id: 'ticket' },
  'POST /tickets': { role: 'staff', body: () => ({ subject: 'الطابعة لا تعمل' }) },
  'POST /tickets/:id/status': { role: 'staff', id: 'ticket', body: () => ({ status: 'closed' }) },
  'POST /tickets/:id/assignee': { role: 'manager', id: 'ticket', body: toColleague },
  'GET /tickets/:id/comments': { role: 'staff', id: 'ticket' },
  'POST /tickets/:id/comments': { role: 'staff', id: 'ticket', body: comment },

  'GET /leave-requests': { role: 'staff', filters: ofEmployee },
  'GET /leave-requests/:id': { role: 'staff', id: 'leave' },
  'POST /leave-requests': {
    role: 'staff',
    body: () => ({ from: '2027-05-02', to: '2027-05-04', type: 'annual' }),
  },
  'POST /leave-requests/:id/decision': {
    role: 'manager',
    id: 'leave',
    body: () => ({ status: 'approved' }),
  },
  'POST /leave-requests/:id/withdrawal': { role: 'staff', id: 'leave' },

  'GET /hr-actions': { role: 'staff', filters: ofEmployee },
  'GET /hr-actions/:id': { role: 'staff', id: 'warning' },
  'POST /hr-actions': {
    role: 'manager',
    body: (ids) => ({ ...ofEmployee(ids), kind: 'promotion', note: 'تقييم الربع الأول' }),
  },

  'GET /calendar': { role: 'staff', query: () => ({ monthOf: '2027-03-10' }) },
  'GET /events': { role: 'staff', filters: ({ branch }) => ({ branchId: branch }) },
  'GET /events/:id': { role: 'staff', id: 'event' },
  'POST /events': { role: 'staff', body: meeting },
  'PATCH /events/:id': { role: 'staff', id: 'event', body: meeting },
  'DELETE /events/:id': { role: 'staff', id: 'event' },
};
