import { allocateOldestFirst } from './allocation';

test('1,800 over 1,150, 575 and 230 pays the oldest first', () => {
  const invoices = [
    { id: 'newest', date: '2027-03-01', number: 3, remaining: 23000 },
    { id: 'oldest', date: '2027-01-01', number: 1, remaining: 115000 },
    { id: 'middle', date: '2027-02-01', number: 2, remaining: 57500 },
  ];

  expect(allocateOldestFirst(180000, invoices)).toEqual([
    { documentId: 'oldest', amount: 115000 },
    { documentId: 'middle', amount: 57500 },
    { documentId: 'newest', amount: 7500 },
  ]);
});
