export const companyCases = {
  'GET /company': { role: 'owner' },
  'PATCH /company': { role: 'owner', body: () => ({ name: 'متجر الواحة' }) },
  'GET /company/export': { role: 'owner' },
  'GET /audit-log': { role: 'owner' },
  'POST /period-lock': { role: 'owner', body: () => ({ lockedThrough: '2027-02-28' }) },

  'GET /branches': { role: 'staff' },
  'POST /branches': { role: 'owner', body: () => ({ name: 'فرع الملز' }) },
  'PATCH /branches/:id': { role: 'owner', id: 'branch', body: () => ({ name: 'فرع الملز' }) },
  'POST /branches/:id/archive': { role: 'owner', id: 'emptyBranch' },
  'POST /branches/:id/restore': { role: 'owner', id: 'emptyBranch' },
  'GET /branches/:id/readiness': { role: 'staff', id: 'branch' },

  'GET /colleagues': { role: 'staff', isCompanyWide: true },
  'GET /users': { role: 'owner' },
  'GET /users/:id': { role: 'owner', id: 'colleague' },
  'POST /users': {
    role: 'owner',
    body: ({ branch }) => ({
      email: 'invited@example.com',
      displayName: 'المحاسب',
      role: 'staff',
      branchIds: [branch],
    }),
  },
  'PATCH /users/:id': {
    role: 'owner',
    id: 'employee',
    body: ({ branch }) => ({ role: 'manager', branchIds: [branch] }),
  },
  'POST /users/:id/hand-over': { role: 'owner', id: 'employee' },
  'GET /users/:id/phones': { role: 'owner', id: 'employee' },
  'POST /phones/:id/sign-out': { role: 'owner', id: 'phone' },
  'GET /users/:id/open-work': { role: 'owner', id: 'employee' },
  'POST /users/:id/reassign-work': {
    role: 'owner',
    id: 'employee',
    body: ({ colleague }) => ({ toUserId: colleague }),
  },
};
