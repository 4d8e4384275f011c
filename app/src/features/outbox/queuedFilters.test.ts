import { passesFilters } from './queuedFilters';

const madeAt = '2027-03-12T09:00:00.000Z';
// Half past midnight on the 11th, in Riyadh.
const at = '2027-03-10T21:30:00.000Z';
const queued = (kind, body) => ({
  kind,
  title: 'مقهى أحمد',
  amount: 6900,
  madeAt,
  body: { branchId: 'main', ...body },
});

const entries = {
  'a part-paid sale': queued('invoice', {
    status: 'issued',
    partyId: 'cafe',
    soldAt: at,
    payments: [{ amount: 1000 }],
  }),
  'a cash sale': queued('invoice', { status: 'issued', payments: [{ amount: 6900 }] }),
  'a draft': queued('invoice', { status: 'draft' }),
  'a held sale': queued('invoice', { status: 'draft', sendToOwner: true }),
  'a receipt': queued('voucher', { type: 'receipt', partyId: 'cafe', at }),
  'a backdated expense': queued('expense', {
    category: 'إيجار',
    note: 'المخزن',
    date: '2027-02-28',
    at,
  }),
};

test.each([
  ['a part-paid sale', { from: '2027-03-11', to: '2027-03-11' }],
  ['a part-paid sale', { branchId: 'main', partyId: 'cafe', search: 'احمد' }],
  ['a part-paid sale', { status: 'partPaid' }],
  ['a part-paid sale', { status: 'unpaid' }],
  ['a cash sale', { status: 'paid' }],
  ['a draft', { status: 'draft', from: '2027-03-12' }],
  ['a held sale', { status: 'held' }],
  ['a receipt', { type: 'receipt', to: '2027-03-11' }],
  ['a backdated expense', { to: '2027-02-28', search: 'مخزن' }],
])('%s is listed under %j', (name, filters) => {
  expect(passesFilters(entries[name], filters, 'Asia/Riyadh')).toBe(true);
});

test.each([
  ['a part-paid sale', { to: '2027-03-10' }],
  ['a part-paid sale', { branchId: 'other' }],
  ['a part-paid sale', { search: 'مطعم' }],
  ['a part-paid sale', { status: 'paid' }],
  ['a cash sale', { status: 'unpaid' }],
  ['a cash sale', { partyId: 'cafe' }],
  ['a draft', { status: 'held' }],
  ['a held sale', { withoutDrafts: true }],
  ['a receipt', { type: 'payment' }],
  ['a receipt', { from: '2027-03-12' }],
  ['a backdated expense', { from: '2027-03-01' }],
  ['a backdated expense', { search: 'كهرباء' }],
])('%s is left out under %j', (name, filters) => {
  expect(passesFilters(entries[name], filters, 'Asia/Riyadh')).toBe(false);
});
