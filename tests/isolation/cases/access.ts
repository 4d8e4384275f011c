import { VISITOR } from '../records';

export const accessCases = {
  'GET /health': { role: 'anyone' },
  'POST /auth/request-code': { role: 'anyone', body: () => ({ email: VISITOR }) },
  'POST /auth/verify-code': {
    role: 'anyone',
    body: ({ signInCode }) => ({ email: VISITOR, code: signInCode, deviceName: 'هاتف الصندوق' }),
    notes: ['sign_in_codes', 'wrong_guesses'],
  },
  'POST /auth/sign-out': { role: 'newcomer' },
  'POST /companies': {
    role: 'newcomer',
    body: () => ({
      name: 'متجر الواحة',
      currency: 'SAR',
      branchName: 'الرئيسي',
      ownerName: 'المالك',
    }),
  },
  'GET /changes': {
    role: 'staff',
    // Starts from nothing, and asks for every notification too.
    query: () => ({ cursor: 'new.0.0.0' }),
    isCompanyWide: true,
    notes: ['sessions'],
  },
  'GET /stream': { role: 'staff', headers: { 'Last-Event-ID': '0' } },
  'GET /notifications': { role: 'staff' },
  'GET /notifications/unread': { role: 'staff' },
  'POST /notifications/read': { role: 'staff' },
  'POST /notifications/:id/read': { role: 'staff', id: 'notification' },
};
